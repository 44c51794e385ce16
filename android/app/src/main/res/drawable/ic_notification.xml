<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-27" android:translateY="-28">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M44,30.5h20a11,11 0 0 1 11,11v20a11,11 0 0 1 -11,11h-3.2l-5.2,6a2.1,2.1 0 0 1 -3.2,0l-5.2,-6h-3.2a11,11 0 0 1 -11,-11v-20a11,11 0 0 1 11,-11zM44.5,34.5h19a7.5,7.5 0 0 1 7.5,7.5v15.9l-7.8,-6a3,3 0 0 0 -3.6,0l-3.9,2.9l-6.4,-7.3a3,3 0 0 0 -4.5,0l-7.8,9v-14.5a7.5,7.5 0 0 1 7.5,-7.5zM58.5,43.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0z" />
    </group>
</vector>
