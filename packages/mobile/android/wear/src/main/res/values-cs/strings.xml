<resources>
    <string name="state_unknown">Neznámé</string>
    <string name="engine_on">Motor běží</string>
    <string name="engine_off">Motor vypnutý</string>
    <string name="engine_unknown">Stav motoru neznámý</string>
    <string name="fuel">Palivo</string>
    <string name="age_just_now">právě teď</string>
    <string name="age_unknown">zatím bez údajů</string>
</resources>
