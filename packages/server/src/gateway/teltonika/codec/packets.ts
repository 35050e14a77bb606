// A frame's data: the codec id, an item count, the items, and the count again.
import { AVL_CODECS, readAvlRecord } from './avlRecord';
import type { AvlRecord } from './avlRecord';
import { ByteReader, encodeUnsigned } from './bytes';
import { encodeFrame } from './framing';
import type { Frame } from './framing';
import { ProtocolError } from './ProtocolError';

const TEXT_CODEC_ID = 12;
const TEXT_TYPE_IDS = { command: 5, reply: 6 };

type TextType = keyof typeof TEXT_TYPE_IDS;

export type Packet =
  | { type: 'records'; records: AvlRecord[] }
  | { type: TextType; text: string }
  | { type: 'invalid'; reason: string };

function readText(reader: ByteReader): Packet {
  const typeId = reader.readUnsigned(1);
  const text = reader.readBytes(reader.readUnsigned(4)).toString('latin1');
  switch (typeId) {
    case TEXT_TYPE_IDS.command:
      return { type: 'command', text };
    case TEXT_TYPE_IDS.reply:
      return { type: 'reply', text };
    default:
      throw new ProtocolError(`Text type ${typeId} is not supported`);
  }
}

function readRecords(
  reader: ByteReader,
  codecId: number,
  recordCount: number
): Packet {
  const codec = Object.values(AVL_CODECS).find(({ id }) => id === codecId);
  if (!codec) {
    throw new ProtocolError(`Codec ${codecId} is not supported`);
  }
  const records = Array.from({ length: recordCount }, () =>
    readAvlRecord(reader, codec)
  );
  return { type: 'records', records };
}

function readPacket(data: Buffer): Packet {
  const reader = new ByteReader(data);
  const codecId = reader.readUnsigned(1);
  const itemCount = reader.readUnsigned(1);
  const packet =
    codecId === TEXT_CODEC_ID
      ? readText(reader)
      : readRecords(reader, codecId, itemCount);
  if (reader.readUnsigned(1) !== itemCount || reader.offset !== data.length) {
    throw new ProtocolError(`Data must end with its item count (${itemCount})`);
  }
  return packet;
}

/** Bad data gives an `invalid` packet and no error, because the next frame is still readable. */
export function decodePacket({ data, isCrcValid }: Frame): Packet {
  if (!isCrcValid) {
    return { type: 'invalid', reason: 'CRC does not match the data' };
  }
  try {
    return readPacket(data);
  } catch (error) {
    if (error instanceof ProtocolError) {
      return { type: 'invalid', reason: error.message };
    }
    throw error;
  }
}

export function encodeTextFrame(type: TextType, text: string): Buffer {
  const itemCount = 1;
  return encodeFrame(
    Buffer.concat([
      Buffer.of(TEXT_CODEC_ID, itemCount, TEXT_TYPE_IDS[type]),
      encodeUnsigned(text.length, 4),
      Buffer.from(text, 'latin1'),
      Buffer.of(itemCount),
    ])
  );
}

/** The acknowledgement is a bare count, without a frame. */
export function encodeRecordAck(recordCount: number): Buffer {
  return encodeUnsigned(recordCount, 4);
}
