<resources>
    <string name="shortcut_lock">Lock my car</string>
    <string name="shortcut_unlock">Unlock my car</string>
    <string name="shortcut_connecting">Connecting…</string>
    <string name="shortcut_confirm_unlock">Unlock this car?</string>
</resources>
