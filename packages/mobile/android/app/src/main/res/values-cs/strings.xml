<resources>
    <string name="shortcut_lock">Zamknout moje auto</string>
    <string name="shortcut_unlock">Odemknout moje auto</string>
    <string name="shortcut_connecting">Připojování…</string>
    <string name="shortcut_confirm_unlock">Odemknout toto auto?</string>
</resources>
