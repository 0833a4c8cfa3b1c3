<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg, scaled to the 72 dp that a launcher's mask leaves visible. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.667"
        android:scaleY="0.667">
        <path
            android:pathData="M38,77 H69.5 A11.5,11.5 0 0 0 69.5,54 H38.5 A11.5,11.5 0 0 1 38.5,31 H70"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M24.5,77 a6.5,6.5 0 1 0 13,0 a6.5,6.5 0 1 0 -13,0 Z M70.5,31 a6.5,6.5 0 1 0 13,0 a6.5,6.5 0 1 0 -13,0 Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M46,54 a8,8 0 1 0 16,0 a8,8 0 1 0 -16,0 Z" />
    </group>
</vector>
