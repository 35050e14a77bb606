<resources>
    <!-- Notifee defines app_name too, and would override it in the companion library. -->
    <string name="app_name" translatable="false">Fobless</string>
    <string name="shortcut_lock">Lock my car</string>
    <string name="shortcut_unlock">Unlock my car</string>
    <string name="shortcut_connecting">Connecting…</string>
    <string name="shortcut_confirm_unlock">Unlock this car?</string>
</resources>
