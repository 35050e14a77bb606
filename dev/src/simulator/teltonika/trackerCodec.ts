// The tracker's side of the wire format.
import {
  AVL_CODECS,
  COORDINATE_UNITS_PER_DEGREE,
  IO_VALUE_BYTES,
} from '@fobless/server/gateway/teltonika/codec/avlRecord';
import type {
  AvlCodec,
  AvlRecord,
} from '@fobless/server/gateway/teltonika/codec/avlRecord';
import { encodeUnsigned } from '@fobless/server/gateway/teltonika/codec/bytes';
import {
  encodeFrame,
  HANDSHAKE_ACCEPTED,
  StreamDecoder,
} from '@fobless/server/gateway/teltonika/codec/framing';
import { decodePacket } from '@fobless/server/gateway/teltonika/codec/packets';
import type { Packet } from '@fobless/server/gateway/teltonika/codec/packets';

const RECORD_ACK_BYTES = 4;

export interface TrackerRecord extends Omit<AvlRecord, 'ioValues' | 'bytes'> {
  /** By IO id. Each value is sent in the smallest size that holds it. */
  ioValues: Record<number, number | bigint>;
}

export type ServerMessage =
  | { type: 'handshake'; isAccepted: boolean }
  | { type: 'recordAck'; recordCount: number }
  | Packet;

export function encodeHandshake(imei: string): Buffer {
  return Buffer.concat([encodeUnsigned(imei.length, 2), Buffer.from(imei)]);
}

function encodeCoordinate(degrees: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(Math.round(degrees * COORDINATE_UNITS_PER_DEGREE));
  return bytes;
}

function getValueBytes(value: number | bigint): number | undefined {
  return IO_VALUE_BYTES.find(byteCount => value < 256 ** byteCount);
}

function encodeIoValues({ ioValues }: TrackerRecord, codec: AvlCodec): Buffer {
  const elements = Object.entries(ioValues);
  const groups = IO_VALUE_BYTES.flatMap(valueBytes => {
    const group = elements.filter(
      ([, value]) => getValueBytes(value) === valueBytes
    );
    return [
      encodeUnsigned(group.length, codec.ioCountBytes),
      ...group.flatMap(([ioId, value]) => [
        encodeUnsigned(Number(ioId), codec.ioIdBytes),
        encodeUnsigned(value, valueBytes),
      ]),
    ];
  });
  return Buffer.concat([
    encodeUnsigned(elements.length, codec.ioCountBytes),
    ...groups,
    Buffer.alloc(codec.hasVariableGroup ? codec.ioCountBytes : 0),
  ]);
}

function encodeRecord(record: TrackerRecord, codec: AvlCodec): Buffer {
  return Buffer.concat([
    encodeUnsigned(record.timeMs, 8),
    Buffer.alloc(1), // Priority.
    encodeCoordinate(record.lon),
    encodeCoordinate(record.lat),
    Buffer.alloc(4), // Altitude and heading.
    encodeUnsigned(record.satelliteCount, 1),
    encodeUnsigned(record.speedKmh, 2),
    encodeUnsigned(record.eventIoId, codec.ioIdBytes),
    Buffer.alloc(codec.hasGenerationType ? 1 : 0),
    encodeIoValues(record, codec),
  ]);
}

export function encodeRecordFrame(
  records: TrackerRecord[],
  codec = AVL_CODECS['8E']
): Buffer {
  return encodeFrame(
    Buffer.concat([
      Buffer.of(codec.id, records.length),
      ...records.map(record => encodeRecord(record, codec)),
      Buffer.of(records.length),
    ])
  );
}

/** Returns the listener for a new socket's `data` events. */
export function createServerMessageReader(
  handleMessage: (message: ServerMessage) => void
): (chunk: Buffer) => void {
  const decoder = new StreamDecoder();
  let isHandshakeAnswered = false;

  function takeMessage(): ServerMessage | null {
    if (!isHandshakeAnswered) {
      isHandshakeAnswered = true;
      const isAccepted = decoder.takeBytes(1)?.equals(HANDSHAKE_ACCEPTED);
      return { type: 'handshake', isAccepted: isAccepted === true };
    }
    // An ack is a count above zero, and a frame starts with four zero bytes.
    const recordCount = decoder.peekBytes(RECORD_ACK_BYTES)?.readUInt32BE();
    if (recordCount) {
      decoder.takeBytes(RECORD_ACK_BYTES);
      return { type: 'recordAck', recordCount };
    }
    const frame = decoder.takeFrame();
    return frame && decodePacket(frame);
  }

  return chunk => {
    decoder.appendChunk(chunk);
    for (let message = takeMessage(); message; message = takeMessage()) {
      handleMessage(message);
    }
  };
}
