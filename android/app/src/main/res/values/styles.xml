<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <!-- Inputs draw their own box. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- The cursor, and the date and time dialogs. -->
        <item name="colorAccent">@color/accent_text</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@mipmap/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/on_tile</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
