<!-- Lucide: wifi-off -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 20h0.01 M8.5 16.429a5 5 0 0 1 7 0 M5 12.859a10 10 0 0 1 5.17 -2.69 M19 12.859a10 10 0 0 0 -2.007 -1.523 M2 8.82a15 15 0 0 1 4.177 -2.643 M22 8.82a15 15 0 0 0 -11.288 -3.764 M2 2l20 20"
        android:strokeColor="@color/icon"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
