<resources>
    <string name="app_name" translatable="false">Fobless</string>
    <string name="state_unknown">Unknown</string>
    <string name="engine_on">Engine on</string>
    <string name="engine_off">Engine off</string>
    <string name="engine_unknown">Engine unknown</string>
    <string name="fuel">Fuel</string>
    <string name="age_just_now">just now</string>
    <string name="age_unknown">no status yet</string>
</resources>
