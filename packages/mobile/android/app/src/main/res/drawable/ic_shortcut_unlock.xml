<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/surface" />
    <foreground>
        <inset android:drawable="@drawable/ic_lock_open" android:inset="33%" />
    </foreground>
</adaptive-icon>
