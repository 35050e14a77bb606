// How every simulated tracker is wired, and so which command texts it knows.
import { randomInt } from 'node:crypto';
import type { TrackerOptions } from '@fobless/server/gateway/teltonika/schemas';
import type { CommandType } from '@fobless/shared';

const CAN_REPLY = 'CAN-CONTROL cmd executed successfully.';

interface SimulatedCommand {
  commandType: CommandType;
  reply: string;
}

export const COMMANDS_BY_TEXT: Record<string, SimulatedCommand> = {
  lvcanclosealldoors: { commandType: 'lock', reply: CAN_REPLY },
  lvcanopenalldoors: { commandType: 'unlock', reply: CAN_REPLY },
  lvcanturninglights: { commandType: 'hazards', reply: CAN_REPLY },
  lvcanblockengine: { commandType: 'immobilize', reply: CAN_REPLY },
  lvcanunblockengine: { commandType: 'release', reply: CAN_REPLY },
  'setdigout 1? 30 0': {
    commandType: 'siren',
    reply: 'DOUT1:1 Timeout:30s DOUT2:IGNORED',
  },
  'setdigout ?1 0 900': {
    commandType: 'heater',
    reply: 'DOUT1:IGNORED DOUT2:1 Timeout:900s',
  },
};

export function generateTrackerOptions(): TrackerOptions {
  const imei = `35${randomInt(1e12, 1e13)}`;
  return { imei, sirenOutput: 1, heaterOutput: 2 };
}
