<resources>
    <style name="AppTheme" parent="Theme.EdgeToEdge">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
    </style>

    <style name="LaunchTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/navy</item>
        <item name="bootSplashLogo">@drawable/launch_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
