<?xml version="1.0" encoding="utf-8"?>
<!-- The logo fills 55% of the 72 dp that a launcher shows of this 108 dp layer. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_logo"
    android:inset="31.5%" />
