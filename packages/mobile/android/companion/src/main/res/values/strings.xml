<resources>
    <string name="command_lock">Lock</string>
    <string name="command_unlock">Unlock</string>
    <string name="progress_lock">Locking…</string>
    <string name="progress_unlock">Unlocking…</string>
    <string name="state_locked">Locked</string>
    <string name="state_unlocked">Unlocked</string>
    <string name="error_signed_out">Sign in to Fobless on your phone, or reconnect in its settings.</string>
    <string name="error_no_car">No car yet. Add one in Fobless on your phone.</string>
    <string name="error_not_allowed">You don’t have access to this car’s locks right now.</string>
    <string name="error_rate_limited">Too many commands. Try again in a minute.</string>
    <string name="error_offline">No connection.</string>
    <string name="error_server_failure">The server isn’t responding.</string>
    <string name="error_command_failed">The car couldn’t do that. Check it in Fobless.</string>
    <string name="error_command_timeout">Car not reachable; try again.</string>
    <string name="error_command_unconfirmed">No confirmation from the car. The command may have run, or may still run. Check the car.</string>
</resources>
