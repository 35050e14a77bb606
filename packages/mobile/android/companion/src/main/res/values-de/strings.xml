<resources>
    <string name="command_lock">Verriegeln</string>
    <string name="command_unlock">Entriegeln</string>
    <string name="progress_lock">Wird verriegelt …</string>
    <string name="progress_unlock">Wird entriegelt …</string>
    <string name="state_locked">Verriegelt</string>
    <string name="state_unlocked">Entriegelt</string>
    <string name="error_signed_out">Melde dich auf dem Handy bei Fobless an oder verbinde dort in den Einstellungen neu.</string>
    <string name="error_no_car">Noch kein Auto. Füge auf dem Handy in Fobless eines hinzu.</string>
    <string name="error_not_allowed">Du darfst dieses Auto gerade nicht ver- oder entriegeln.</string>
    <string name="error_rate_limited">Zu viele Befehle. Versuche es in einer Minute erneut.</string>
    <string name="error_offline">Keine Verbindung.</string>
    <string name="error_server_failure">Der Server antwortet nicht.</string>
    <string name="error_command_failed">Das Auto konnte das nicht ausführen. Prüfe es in Fobless.</string>
    <string name="error_command_timeout">Auto nicht erreichbar; versuche es erneut.</string>
    <string name="error_command_unconfirmed">Keine Bestätigung vom Auto. Der Befehl wurde oder wird vielleicht trotzdem ausgeführt. Prüfe das Auto.</string>
</resources>
