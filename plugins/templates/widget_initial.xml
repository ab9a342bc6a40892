<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until JavaScript draws the widget. The patched provider sets the tap on this id. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="#0D0D0D"
    android:gravity="center"
    android:padding="12dp"
    android:text="@string/widget_invitation"
    android:textColor="#F5F0E8"
    android:textSize="14sp" />
