<!-- The shapes of assets/app-mark.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M22.5,44C35,43 42,35 45.5,21"
            android:strokeColor="#FFFDF8"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M12,44a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z"
            android:strokeColor="#FFFDF8"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#B5D6B4"
            android:pathData="M39,19a7,7 0 1,0 14,0a7,7 0 1,0 -14,0z" />
    </group>
</vector>
