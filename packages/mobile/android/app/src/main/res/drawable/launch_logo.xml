<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1 -22 22H22A22 22 0 0 1 0 74V22A22 22 0 0 1 22 0z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#0846B8"
                    android:endX="96"
                    android:endY="96"
                    android:startColor="#2F86FF"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>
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
