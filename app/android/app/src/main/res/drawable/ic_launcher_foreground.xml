<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path android:fillColor="#ffffff" android:pathData="M18 5 9 18h6l-1 9 9-13h-6z" />
    </group>
</vector>
