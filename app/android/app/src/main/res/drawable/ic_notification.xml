<!-- Android draws a notification's icon in one colour, so the launcher's would be a blank disc. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M14,2L5,14h6l-1,8l9,-12h-6z" />
</vector>
