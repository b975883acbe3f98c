<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the launch screen. -->
        <item name="android:windowBackground">@color/screen_ground</item>
        <item name="android:windowLightStatusBar">true</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- The text cursor, and the date and time pickers. -->
        <item name="colorAccent">@color/accent_text</item>
    </style>
</resources>
