<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:pathData="M13,21 L24,36 L35,21" android:strokeColor="#FFFFFF"
            android:strokeWidth="4.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M18.5,13 L24,20.5 L29.5,13" android:strokeColor="#99FFFFFF"
            android:strokeWidth="4.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
