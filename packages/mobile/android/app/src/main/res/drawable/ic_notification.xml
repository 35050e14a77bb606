<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-14" android:translateY="-12.5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48 40a10.5 10.5 0 0 1 5 19.7L56 76H40l3 -16.3A10.5 10.5 0 0 1 48 40Z" />
        <path
            android:pathData="M33.5 36a20.5 20.5 0 0 1 29 0"
            android:strokeAlpha="0.85"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M26 28.5a31 31 0 0 1 44 0"
            android:strokeAlpha="0.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
