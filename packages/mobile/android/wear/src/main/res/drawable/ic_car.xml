<!-- Lucide: car -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M19 17h2c0.6 0 1 -0.4 1 -1v-3c0 -0.9 -0.7 -1.7 -1.5 -1.9C18.7 10.6 16 10 16 10s-1.3 -1.4 -2.2 -2.3c-0.5 -0.4 -1.1 -0.7 -1.8 -0.7H5c-0.6 0 -1.1 0.4 -1.4 0.9l-1.4 2.9A3.7 3.7 0 0 0 2 12v4c0 0.6 0.4 1 1 1h2 M5 17a2 2 0 1 0 4 0a2 2 0 1 0 -4 0 M9 17h6 M15 17a2 2 0 1 0 4 0a2 2 0 1 0 -4 0"
        android:strokeColor="@color/icon"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
