<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colors the text cursor and the date picker. -->
        <item name="colorAccent">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
