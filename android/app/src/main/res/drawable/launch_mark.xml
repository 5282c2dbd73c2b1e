<!-- assets/app-mark.svg at 96 dp, centred in the splash screen's 288 dp icon area. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/mark_background"
            android:pathData="M16,0h32a16,16 0 0,1 16,16v32a16,16 0 0,1 -16,16h-32a16,16 0 0,1 -16,-16v-32a16,16 0 0,1 16,-16z" />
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
