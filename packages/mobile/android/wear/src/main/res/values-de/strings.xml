<resources>
    <string name="state_unknown">Unbekannt</string>
    <string name="engine_on">Motor läuft</string>
    <string name="engine_off">Motor aus</string>
    <string name="engine_unknown">Motor: unbekannt</string>
    <string name="fuel">Tank</string>
    <string name="age_just_now">gerade eben</string>
    <string name="age_unknown">noch kein Status</string>
</resources>
