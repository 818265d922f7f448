<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.27" android:scaleY="0.27" android:translateX="-4.2" android:translateY="-3.6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M57.89,30.66 a2.5,2.5 0 0 1 4.22,0 l38,60 A2.5,2.5 0 0 1 98,94.5 H79 C69,82 63,68 60,52 C57,68 51,82 41,94.5 H22 a2.5,2.5 0 0 1 -2.11,-3.84 Z M91,21 l2.6,7.4 L101,31 l-7.4,2.6 L91,41 l-2.6,-7.4 L81,31 l7.4,-2.6 Z" />
    </group>
</vector>
