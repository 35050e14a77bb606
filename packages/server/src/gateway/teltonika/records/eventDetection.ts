// Turns event flags, which can stay set over many records, into one event each.
import type { UnitEventType } from '@fobless/shared';
import type { AvlRecord, IoValues } from '../codec/avlRecord';
import { IO_IDS, readFlag, readNumber } from './ioElements';

const PERIODIC_EVENT_IO_ID = 0;
// The values 2 to 5 mark the samples of a crash trace.
const CRASH_VALUES = [1, 6];

export type EventFlag = 'crash' | 'factoryAlarm' | 'unplugged' | 'towing';

interface FlagRule {
  flag: EventFlag;
  eventType: UnitEventType;
  /** A record that this element caused is a new event, even if the flag was set before. */
  triggerIoId?: number;
}

const FLAG_RULES: FlagRule[] = [
  { flag: 'crash', eventType: 'crash', triggerIoId: IO_IDS.crash },
  { flag: 'factoryAlarm', eventType: 'breakIn' },
  { flag: 'unplugged', eventType: 'breakIn', triggerIoId: IO_IDS.unplugged },
  { flag: 'towing', eventType: 'tow', triggerIoId: IO_IDS.towing },
];

interface DetectedEvents {
  eventTypes: UnitEventType[];
  /** The flags that are set after the record. */
  activeEventFlags: EventFlag[];
}

function readEventFlag(
  ioValues: IoValues,
  flag: EventFlag
): boolean | undefined {
  if (flag !== 'crash') {
    return readFlag(ioValues, flag);
  }
  const value = readNumber(ioValues, IO_IDS.crash);
  return value === undefined ? undefined : CRASH_VALUES.includes(value);
}

export function detectEvents(
  previousFlags: EventFlag[],
  { ioValues, eventIoId }: AvlRecord
): DetectedEvents {
  // A periodic record carries every element that is still being reported.
  const retainedFlags = eventIoId === PERIODIC_EVENT_IO_ID ? [] : previousFlags;
  const activeRules = FLAG_RULES.filter(
    ({ flag }) => readEventFlag(ioValues, flag) ?? retainedFlags.includes(flag)
  );
  const raisedRules = activeRules.filter(
    ({ flag, triggerIoId }) =>
      !previousFlags.includes(flag) || triggerIoId === eventIoId
  );
  return {
    eventTypes: [...new Set(raisedRules.map(rule => rule.eventType))],
    activeEventFlags: activeRules.map(rule => rule.flag),
  };
}
