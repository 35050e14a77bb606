const REFLECTED_POLYNOMIAL = 0xa001;

/** CRC-16/ARC: initial value 0 and no final XOR. */
export function computeCrc(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >>> 1) ^ REFLECTED_POLYNOMIAL : crc >>> 1;
    }
  }
  return crc;
}
