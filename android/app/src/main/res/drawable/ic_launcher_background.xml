<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:startColor="#1F2E63"
        android:endColor="@color/navy" />
</shape>
