<resources>
    <string name="shortcut_lock">Zamknij moje auto</string>
    <string name="shortcut_unlock">Otwórz moje auto</string>
    <string name="shortcut_connecting">Łączenie…</string>
    <string name="shortcut_confirm_unlock">Otworzyć to auto?</string>
</resources>
