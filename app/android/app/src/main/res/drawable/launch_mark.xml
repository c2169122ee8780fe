<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp" android:height="96dp"
    android:viewportWidth="32" android:viewportHeight="32">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#1967d2" android:pathData="M0,16a16,16 0,1 1,32 0a16,16 0,1 1,-32 0z" />
        <path android:fillColor="#ffffff" android:pathData="M18 5 9 18h6l-1 9 9-13h-6z" />
    </group>
</vector>
