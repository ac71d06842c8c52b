<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="30"
    android:viewportHeight="30">
    <group android:translateX="-7" android:translateY="-7">
        <path
            android:pathData="M26.5,27.5c-4.4,-3.9 -6.7,-7.3 -6.7,-10.6a6.7,6.7 0,0 1,13.4 0c0,3.3 -2.3,6.7 -6.7,10.6ZM12,32.5h15"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M24.3,17a2.2,2.2 0,1 0,4.4 0a2.2,2.2 0,1 0,-4.4 0ZM9.2,32.5a2.8,2.8 0,1 0,5.6 0a2.8,2.8 0,1 0,-5.6 0Z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
