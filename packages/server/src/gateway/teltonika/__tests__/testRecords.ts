import { encodeRecordFrame } from '@fobless/dev/src/simulator/teltonika/trackerCodec';
import { StreamDecoder } from '../codec/framing';
import { decodePacket } from '../codec/packets';

export const LOCKED = { 132: 1n << 28n };
export const UNLOCKED = { 132: 0 };
export const ENGINE_BLOCKED = { 132: 1n << 8n };
export const IGNITION_ON = { 239: 1 };
export const IGNITION_OFF = { 239: 0 };

/** `time` is a time of day in UTC, on the day of the test clock. */
export function createTestRecord(
  ioValues = {},
  { time = '12:00', ...fields } = {}
) {
  return {
    timeMs: Date.parse(`2027-01-08T${time}Z`),
    lat: 50.08,
    lon: 14.42,
    satelliteCount: 9,
    speedKmh: 0,
    eventIoId: 0,
    ioValues,
    ...fields,
  };
}

/** Returns the packets of a stream that arrives as `chunks`. */
export function decodeChunks(...chunks) {
  const decoder = new StreamDecoder();
  const packets = [];
  for (const chunk of chunks) {
    decoder.appendChunk(chunk);
    for (let frame = decoder.takeFrame(); frame; frame = decoder.takeFrame()) {
      packets.push(decodePacket(frame));
    }
  }
  return packets;
}

/** Returns `records` as the server decodes them. */
export function createAvlRecords(records) {
  return decodeChunks(encodeRecordFrame(records))[0].records;
}
