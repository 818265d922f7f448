<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.55" android:scaleY="0.55" android:translateX="21" android:translateY="19.5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M60,32 L98,92 H22 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#F8BE36"
            android:pathData="M60,52 c3,16 9,30 19,42.5 H41 C51,82 57,68 60,52 Z M91,21 l2.6,7.4 L101,31 l-7.4,2.6 L91,41 l-2.6,-7.4 L81,31 l7.4,-2.6 Z" />
    </group>
</vector>
