<!-- Lucide: circle-question-mark -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2 12a10 10 0 1 0 20 0a10 10 0 1 0 -20 0 M9 9.5a3 2.5 0 0 1 6 0c0 2 -2 2 -3 3.5 M12 17h0.01"
        android:strokeColor="@color/icon"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
