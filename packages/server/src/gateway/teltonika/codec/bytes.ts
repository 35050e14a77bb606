// Big-endian integers, as the whole protocol uses them.
import { ProtocolError } from './ProtocolError';

/** `byteCount` is 1 to 8. */
export function encodeUnsigned(
  value: number | bigint,
  byteCount: number
): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64BE(BigInt(value));
  return bytes.subarray(-byteCount);
}

/** Reads fields in order. A read past the end throws a `ProtocolError`. */
export class ByteReader {
  offset = 0;

  constructor(private readonly bytes: Buffer) {}

  readBytes(byteCount: number): Buffer {
    const startOffset = this.offset;
    this.offset += byteCount;
    if (this.offset > this.bytes.length) {
      throw new ProtocolError(
        `Expected ${byteCount} bytes at offset ${startOffset} of ${this.bytes.length}`
      );
    }
    return this.getBytesSince(startOffset);
  }

  /** `byteCount` is 1 to 6. */
  readUnsigned(byteCount: number): number {
    return this.readBytes(byteCount).readUIntBE(0, byteCount);
  }

  readBigUnsigned(byteCount: number): bigint {
    return byteCount === 8
      ? this.readBytes(8).readBigUInt64BE()
      : BigInt(this.readUnsigned(byteCount));
  }

  readInt32(): number {
    return this.readBytes(4).readInt32BE();
  }

  getBytesSince(startOffset: number): Buffer {
    return this.bytes.subarray(startOffset, this.offset);
  }
}
