<resources>
    <string name="command_lock">Zamknij</string>
    <string name="command_unlock">Otwórz</string>
    <string name="progress_lock">Zamykanie…</string>
    <string name="progress_unlock">Otwieranie…</string>
    <string name="state_locked">Zamknięte</string>
    <string name="state_unlocked">Otwarte</string>
    <string name="error_signed_out">Zaloguj się w Fobless na telefonie lub połącz ponownie w ustawieniach aplikacji.</string>
    <string name="error_no_car">Nie masz jeszcze auta. Dodaj je w Fobless na telefonie.</string>
    <string name="error_not_allowed">Nie masz teraz dostępu do zamków tego auta.</string>
    <string name="error_rate_limited">Zbyt wiele poleceń. Spróbuj ponownie za minutę.</string>
    <string name="error_offline">Brak połączenia.</string>
    <string name="error_server_failure">Serwer nie odpowiada.</string>
    <string name="error_command_failed">Auto nie wykonało polecenia. Sprawdź je w Fobless.</string>
    <string name="error_command_timeout">Brak łączności z autem; spróbuj ponownie.</string>
    <string name="error_command_unconfirmed">Brak potwierdzenia z auta. Polecenie mogło lub nadal może zostać wykonane. Sprawdź auto.</string>
</resources>
