import { describe, expect, it } from 'vitest';
import { translateCommand } from '../commands/commandTranslation';

const OUTPUTS = { sirenOutput: 1, heaterOutput: 2 };

describe('translateCommand', () => {
  it.each([
    ['lock', 'lvcanclosealldoors'],
    ['unlock', 'lvcanopenalldoors'],
    ['hazards', 'lvcanturninglights'],
    ['immobilize', 'lvcanblockengine'],
    ['release', 'lvcanunblockengine'],
    ['siren', 'setdigout 1? 30 0'],
    ['heater', 'setdigout ?1 0 900'],
  ])('translates %s to %s', (commandType, expectedText) => {
    expect(translateCommand(commandType, OUTPUTS).text).toBe(expectedText);
  });

  it('lists three outputs if a relay is on the third', () => {
    expect(
      translateCommand('siren', { ...OUTPUTS, heaterOutput: 3 }).text
    ).toBe('setdigout 1?? 30 0 0');
  });

  it.each([
    ['lock', 'CAN-CONTROL cmd executed successfully.', null],
    ['lock', 'CAN line flags are empty!', 'adapterFailed'],
    ['lock', 'CAN-CONTROL Not connected!', 'adapterFailed'],
    ['hazards', 'LVCAN not detected', 'adapterFailed'],
    ['hazards', 'CAN-CONTROL cmd executed successfully.', 'done'],
    ['heater', 'DOUT1:IGNORED DOUT2:1 Timeout:900s', 'done'],
    ['heater', 'DOUT2:Already set to 1', 'done'],
    ['heater', 'DOUTS are set to:01 TMOs are: 0 900', 'done'],
    ['heater', 'DOUTS are set to:10 TMOs are: 30 0', null],
    ['heater', 'DOUT2:IGNORED', 'relayFailed'],
  ])('reads the %s reply "%s" as %s', (commandType, reply, expectedResult) => {
    expect(translateCommand(commandType, OUTPUTS).parseReply(reply)).toBe(
      expectedResult
    );
  });
});
