<resources>
    <string name="state_unknown">Brak danych</string>
    <string name="engine_on">Silnik pracuje</string>
    <string name="engine_off">Silnik wył.</string>
    <string name="engine_unknown">Silnik: brak danych</string>
    <string name="fuel">Paliwo</string>
    <string name="age_just_now">przed chwilą</string>
    <string name="age_unknown">brak odczytu</string>
</resources>
