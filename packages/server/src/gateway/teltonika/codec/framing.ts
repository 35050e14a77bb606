// The byte stream of a session: one handshake, then frames and keep-alive bytes.
// A frame is four zero bytes, the data's length, the data, and the data's CRC.
import { encodeUnsigned } from './bytes';
import { computeCrc } from './crc';
import { ProtocolError } from './ProtocolError';

export const IMEI_PATTERN = /^\d{15}$/;
export const HANDSHAKE_ACCEPTED = Buffer.of(1);
export const HANDSHAKE_REJECTED = Buffer.of(0);

const IMEI_BYTES = 15;
const IMEI_HEADER_BYTES = 2;
const FRAME_HEADER_BYTES = 8;
const CRC_BYTES = 4;
const KEEP_ALIVE_BYTE = 0xff;
// The documented maximum is 1,280 bytes. The margin is for firmware that exceeds it.
const MAX_FRAME_DATA_BYTES = 8192;

export interface Frame {
  data: Buffer;
  isCrcValid: boolean;
}

export function encodeFrame(data: Buffer): Buffer {
  return Buffer.concat([
    Buffer.alloc(4),
    encodeUnsigned(data.length, 4),
    data,
    encodeUnsigned(computeCrc(data), CRC_BYTES),
  ]);
}

/**
 * Reassembles messages from chunks that TCP has split or joined. A `take`
 * method returns null until its message is complete. It throws a
 * `ProtocolError` when the stream cannot be followed any further.
 */
export class StreamDecoder {
  private buffer = Buffer.alloc(0);

  get hasBufferedBytes(): boolean {
    return this.buffer.length > 0;
  }

  appendChunk(chunk: Buffer): void {
    this.buffer = Buffer.concat([this.buffer, chunk]);
  }

  peekBytes(byteCount: number): Buffer | null {
    return this.buffer.length < byteCount
      ? null
      : this.buffer.subarray(0, byteCount);
  }

  takeBytes(byteCount: number): Buffer | null {
    const bytes = this.peekBytes(byteCount);
    if (bytes) {
      this.buffer = this.buffer.subarray(byteCount);
    }
    return bytes;
  }

  takeImei(): string | null {
    const header = this.peekBytes(IMEI_HEADER_BYTES);
    if (!header) {
      return null;
    }
    const imeiLength = header.readUInt16BE();
    if (imeiLength !== IMEI_BYTES) {
      throw new ProtocolError(
        `IMEI length (${imeiLength}) must be ${IMEI_BYTES}`
      );
    }
    const handshake = this.takeBytes(IMEI_HEADER_BYTES + IMEI_BYTES);
    if (!handshake) {
      return null;
    }
    const imei = handshake.toString('latin1', IMEI_HEADER_BYTES);
    if (!IMEI_PATTERN.test(imei)) {
      throw new ProtocolError('IMEI must have only digits');
    }
    return imei;
  }

  takeFrame(): Frame | null {
    this.skipKeepAliveBytes();
    const header = this.peekBytes(FRAME_HEADER_BYTES);
    if (!header) {
      return null;
    }
    if (header.readUInt32BE() !== 0) {
      throw new ProtocolError('Frame must start with four zero bytes');
    }
    const dataLength = header.readUInt32BE(4);
    if (dataLength > MAX_FRAME_DATA_BYTES) {
      throw new ProtocolError(
        `Frame data length (${dataLength}) exceeds ${MAX_FRAME_DATA_BYTES}`
      );
    }
    const crcOffset = FRAME_HEADER_BYTES + dataLength;
    const frame = this.takeBytes(crcOffset + CRC_BYTES);
    if (!frame) {
      return null;
    }
    const data = frame.subarray(FRAME_HEADER_BYTES, crcOffset);
    return {
      data,
      isCrcValid: frame.readUInt32BE(crcOffset) === computeCrc(data),
    };
  }

  private skipKeepAliveBytes(): void {
    const frameOffset = this.buffer.findIndex(byte => byte !== KEEP_ALIVE_BYTE);
    this.takeBytes(frameOffset === -1 ? this.buffer.length : frameOffset);
  }
}
