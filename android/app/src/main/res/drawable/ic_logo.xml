<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's circle-check-big (ISC license). Also the notifications' small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M21.801,10 A10,10 0 1 1 17,3.335 M9,11 l3,3 L22,4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
