<?xml version="1.0" encoding="utf-8"?>
<!-- Gradle merges this manifest into release builds only. Debug builds need INTERNET for Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
