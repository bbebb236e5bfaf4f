<resources>
    <color name="window_background">#0A0F1F</color>
</resources>
