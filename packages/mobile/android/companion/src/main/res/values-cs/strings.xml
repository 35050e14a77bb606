<resources>
    <string name="command_lock">Zamknout</string>
    <string name="command_unlock">Odemknout</string>
    <string name="progress_lock">Zamykání…</string>
    <string name="progress_unlock">Odemykání…</string>
    <string name="state_locked">Zamčeno</string>
    <string name="state_unlocked">Odemčeno</string>
    <string name="error_signed_out">Přihlaste se do Fobless v telefonu nebo v nastavení aplikace obnovte připojení.</string>
    <string name="error_no_car">Zatím nemáte žádné auto. Přidejte ho v aplikaci Fobless v telefonu.</string>
    <string name="error_not_allowed">K zámkům tohoto auta teď nemáte přístup.</string>
    <string name="error_rate_limited">Příliš mnoho příkazů. Zkuste to znovu za minutu.</string>
    <string name="error_offline">Bez připojení.</string>
    <string name="error_server_failure">Server neodpovídá.</string>
    <string name="error_command_failed">Auto příkaz neprovedlo. Zkontrolujte ho v aplikaci Fobless.</string>
    <string name="error_command_timeout">Auto není dostupné; zkuste to znovu.</string>
    <string name="error_command_unconfirmed">Auto příkaz nepotvrdilo. Možná se provedl nebo se ještě provede. Zkontrolujte auto.</string>
</resources>
