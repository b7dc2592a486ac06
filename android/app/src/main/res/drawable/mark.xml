<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M14 48V30l9-7v7l9-7v7l9-7v7h1.5l.8-15h5L50 48zM19 37h5v5h-5zM29 37h5v5h-5zM39 37h5v5h-5z" />
    </group>
</vector>
