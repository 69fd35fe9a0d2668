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
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="30" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M474,226 a38,38 0 1 0 76,0 a38,38 0 1 0 -76,0 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M288,360 h448 a76,76 0 0 1 76,76 v268 a76,76 0 0 1 -76,76 h-448 a76,76 0 0 1 -76,-76 v-268 a76,76 0 0 1 76,-76 Z M370.8,595.2 L454.8,679.2 A30,30 0 0 0 498.2,678.2 L658.2,502.2 A30,30 0 0 0 613.8,461.8 L474.9,614.5 L413.2,552.8 A30,30 0 0 0 370.8,595.2 Z" />
    </group>
</vector>
