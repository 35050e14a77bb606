<resources>
    <string name="shortcut_lock">Mein Auto verriegeln</string>
    <string name="shortcut_unlock">Mein Auto entriegeln</string>
    <string name="shortcut_connecting">Verbindung wird hergestellt …</string>
    <string name="shortcut_confirm_unlock">Dieses Auto entriegeln?</string>
</resources>
