<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M44,75v4.5M64,75v4.5M39,79.5h30"
            android:strokeColor="#F3EFE0"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M41,33h26a7,7 0 0 1 7,7v28a7,7 0 0 1 -7,7h-26a7,7 0 0 1 -7,-7v-28a7,7 0 0 1 7,-7z"
            android:fillColor="#F3EFE0" />
        <path
            android:pathData="M47.5,29h13a3,3 0 0 1 3,3v2a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#222222"
            android:strokeColor="#222222"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M47.5,29h13a3,3 0 0 1 3,3v2a2,2 0 0 1 -2,2h-15a2,2 0 0 1 -2,-2v-2a3,3 0 0 1 3,-3z"
            android:fillColor="#25C088" />
        <path
            android:pathData="M42,42h24M42,47h14"
            android:strokeColor="#222222"
            android:strokeWidth="2.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M37,55.5c5.5,-3.6 11.5,-3 17,-0.6s11.5,3 17,-0.6V68a4,4 0 0 1 -4,4h-26a4,4 0 0 1 -4,-4z"
            android:fillColor="#25C088" />
        <path
            android:pathData="M48,64l4.2,4l7.8,-7.4"
            android:strokeColor="#222222"
            android:strokeWidth="3.2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
