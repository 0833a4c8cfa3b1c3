<resources>
    <!-- colorAccent tints the date dialog, the text cursor and the selection handles. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
    </style>

    <!-- The system's splash screen from Android 12, and its AndroidX backport before that. -->
    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/brand</item>
    </style>
</resources>
