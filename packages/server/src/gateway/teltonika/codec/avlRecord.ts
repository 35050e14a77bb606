// One AVL (automatic vehicle location) record of codec 8, 8E or 16.
import type { ByteReader } from './bytes';

export const COORDINATE_UNITS_PER_DEGREE = 1e7;

/** IO elements come in one group for each of these value sizes. */
export const IO_VALUE_BYTES = [1, 2, 4, 8];

/** The codecs differ only in the layout of a record's IO elements. */
export interface AvlCodec {
  id: number;
  ioIdBytes: number;
  ioCountBytes: number;
  hasGenerationType?: boolean;
  hasVariableGroup?: boolean;
}

export const AVL_CODECS: Record<'8' | '8E' | '16', AvlCodec> = {
  '8': { id: 0x08, ioIdBytes: 1, ioCountBytes: 1 },
  '8E': { id: 0x8e, ioIdBytes: 2, ioCountBytes: 2, hasVariableGroup: true },
  '16': { id: 0x10, ioIdBytes: 2, ioCountBytes: 1, hasGenerationType: true },
};

/** An unsigned integer, or the bytes of a variable-length element, by IO id. */
export type IoValues = Map<number, bigint | Buffer>;

export interface AvlRecord {
  timeMs: number;
  lat: number;
  lon: number;
  satelliteCount: number;
  speedKmh: number;
  /** The IO element whose change caused the record, or 0 for a periodic one. */
  eventIoId: number;
  ioValues: IoValues;
  /** The record as sent. */
  bytes: Buffer;
}

function readIoValues(reader: ByteReader, codec: AvlCodec): IoValues {
  const ioValues: IoValues = new Map();

  function readGroup(readValue: () => bigint | Buffer): void {
    const elementCount = reader.readUnsigned(codec.ioCountBytes);
    for (let index = 0; index < elementCount; index += 1) {
      const ioId = reader.readUnsigned(codec.ioIdBytes);
      ioValues.set(ioId, readValue());
    }
  }

  reader.readBytes(codec.ioCountBytes); // The sum of the groups' counts.
  for (const valueBytes of IO_VALUE_BYTES) {
    readGroup(() => reader.readBigUnsigned(valueBytes));
  }
  if (codec.hasVariableGroup) {
    readGroup(() => reader.readBytes(reader.readUnsigned(2)));
  }
  return ioValues;
}

export function readAvlRecord(reader: ByteReader, codec: AvlCodec): AvlRecord {
  const startOffset = reader.offset;
  const timeMs = Number(reader.readBigUnsigned(8));
  reader.readBytes(1); // Priority.
  const lon = reader.readInt32() / COORDINATE_UNITS_PER_DEGREE;
  const lat = reader.readInt32() / COORDINATE_UNITS_PER_DEGREE;
  reader.readBytes(4); // Altitude and heading.
  const satelliteCount = reader.readUnsigned(1);
  const speedKmh = reader.readUnsigned(2);
  const eventIoId = reader.readUnsigned(codec.ioIdBytes);
  if (codec.hasGenerationType) {
    reader.readBytes(1);
  }
  const ioValues = readIoValues(reader, codec);
  return {
    timeMs,
    lat,
    lon,
    satelliteCount,
    speedKmh,
    eventIoId,
    ioValues,
    bytes: reader.getBytesSince(startOffset),
  };
}
