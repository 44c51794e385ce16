<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="66" android:rotation="13">
        <path
            android:fillColor="#3ECF97"
            android:pathData="M48.5,34.5h16.5a10,10 0 0 1 10,10v16.5a10,10 0 0 1 -10,10h-16.5a10,10 0 0 1 -10,-10v-16.5a10,10 0 0 1 10,-10z" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:rotation="-7">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M44,30.5h20a11,11 0 0 1 11,11v20a11,11 0 0 1 -11,11h-3.2l-5.2,6a2.1,2.1 0 0 1 -3.2,0l-5.2,-6h-3.2a11,11 0 0 1 -11,-11v-20a11,11 0 0 1 11,-11z" />
        <clip-path android:pathData="M44.5,34.5h19.0a7.5,7.5 0 0 1 7.5,7.5v19.0a7.5,7.5 0 0 1 -7.5,7.5h-19.0a7.5,7.5 0 0 1 -7.5,-7.5v-19.0a7.5,7.5 0 0 1 7.5,-7.5z" />
        <path
            android:fillColor="#C9EEDB"
            android:pathData="M44.5,34.5h19.0a7.5,7.5 0 0 1 7.5,7.5v19.0a7.5,7.5 0 0 1 -7.5,7.5h-19.0a7.5,7.5 0 0 1 -7.5,-7.5v-19.0a7.5,7.5 0 0 1 7.5,-7.5z" />
        <path
            android:fillColor="#F2B632"
            android:pathData="M58.5,43.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0z" />
        <path
            android:fillColor="#3ECF97"
            android:pathData="M52,57.5l7.6,-5.6a3,3 0 0 1 3.6,0l7.8,6v10.6h-19z" />
        <path
            android:fillColor="#0A6F4D"
            android:pathData="M37,56.5l7.8,-9a3,3 0 0 1 4.5,0l18.2,21h-30.5z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M45.5,68.5c4.5,-2.3 6.6,-3.8 5.2,-5.6c-1.2,-1.5 -6.4,-2.4 -6.2,-5c0.1,-1.6 2,-2.6 3.6,-3.7c-0.9,1.3 -1.7,2.3 -1.1,3.2c1.1,1.7 7.2,1.7 8.7,5.1c0.9,2.1 0,4.1 -1.6,6z" />
    </group>
</vector>
