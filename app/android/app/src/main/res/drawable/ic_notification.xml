<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:translateX="-4" android:translateY="-4">
        <path android:fillColor="#ffffff" android:pathData="M18 5 9 18h6l-1 9 9-13h-6z" />
    </group>
</vector>
