<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:pathData="M372,372 L512,226 L652,372"
            android:strokeColor="#A9C4FF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="30" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M474,226 a38,38 0 1 0 76,0 a38,38 0 1 0 -76,0 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M288,360 h448 a76,76 0 0 1 76,76 v268 a76,76 0 0 1 -76,76 h-448 a76,76 0 0 1 -76,-76 v-268 a76,76 0 0 1 76,-76 Z" />
        <path
            android:pathData="M392,574 L476,658 L636,482"
            android:strokeColor="#1E58D6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="60" />
    </group>
</vector>
