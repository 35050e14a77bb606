import {
  encodeHandshake,
  encodeRecordFrame,
} from '@fobless/dev/src/simulator/teltonika/trackerCodec';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AVL_CODECS } from '../codec/avlRecord';
import { computeCrc } from '../codec/crc';
import { encodeFrame, StreamDecoder } from '../codec/framing';
import { encodeTextFrame } from '../codec/packets';
import { ProtocolError } from '../codec/ProtocolError';
import { decodeChunks } from './testRecords';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

// Time, priority, longitude, latitude, altitude, heading, satellites and speed.
const RECORD_HEADER_HEX =
  '000001a3185c5000 01 fa0a1f00 1dd99a00 0100 005a 09 0032';

function parseHex(text) {
  return Buffer.from(text.replaceAll(' ', ''), 'hex');
}

function decodeHexData(text) {
  return decodeChunks(encodeFrame(parseHex(text)))[0];
}

describe('computeCrc', () => {
  it('gives the check value of CRC-16/ARC', () => {
    expect(computeCrc(Buffer.from('123456789'))).toBe(0xbb3d);
  });
});

describe('decodePacket', () => {
  it.each([
    ['08', 'ef 02 01 ef01 01 423138 00 00'],
    ['8e', '00ef 0002 0001 00ef01 0001 00423138 0000 0000 0000'],
    ['10', '00ef 05 02 01 00ef01 01 00423138 00 00'],
  ])('decodes a record of codec 0x%s', (codecId, ioHex) => {
    const packet = decodeHexData(
      `${codecId} 01 ${RECORD_HEADER_HEX} ${ioHex} 01`
    );

    expect(packet.records).toMatchObject([
      {
        timeMs: 1_800_000_000_000,
        lat: 50.08,
        lon: -10,
        satelliteCount: 9,
        speedKmh: 50,
        eventIoId: 239,
        ioValues: new Map([
          [239, 1n],
          [66, 12_600n],
        ]),
      },
    ]);
  });

  it('decodes a variable-length element of codec 8E', () => {
    const packet = decodeHexData(
      `8e 01 ${RECORD_HEADER_HEX} 0181 0001 0000 0000 0000 0000 0001 0181 0003 112233 01`
    );

    expect(packet.records[0].ioValues.get(385)).toEqual(parseHex('112233'));
  });

  it('decodes a reply of codec 12', () => {
    expect(decodeHexData('0c 01 06 00000002 4f4b 01')).toEqual({
      type: 'reply',
      text: 'OK',
    });
  });

  it.each([
    ['no data', ''],
    ['an unknown codec', '0d 01 06 00000000 01'],
    ['a truncated record', `08 01 ${RECORD_HEADER_HEX} 01`],
    ['two different counts', `08 01 ${RECORD_HEADER_HEX} 000000000000 02`],
  ])('marks a frame with %s as invalid', (_description, dataHex) => {
    expect(decodeHexData(dataHex).type).toBe('invalid');
  });
});

describe('encodeTextFrame', () => {
  it('encodes a command in codec 12', () => {
    expect(encodeTextFrame('command', 'getio')).toEqual(
      parseHex('00000000 0000000d 0c 01 05 00000005 676574696f 01 000000cb')
    );
  });
});

describe('StreamDecoder', () => {
  const recordArbitrary = fc.record({
    timeMs: fc.maxSafeNat(),
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
    satelliteCount: fc.nat(0xff),
    speedKmh: fc.nat(0xffff),
    eventIoId: fc.nat(0xff),
    ioValues: fc.dictionary(
      fc.nat(0xff).map(String),
      fc.bigInt(0n, 2n ** 64n - 1n)
    ),
  });
  const frameArbitrary = fc.oneof(
    fc
      .tuple(
        fc.array(recordArbitrary, { minLength: 1, maxLength: 3 }),
        fc.constantFrom(...Object.values(AVL_CODECS))
      )
      .map(([records, codec]) => encodeRecordFrame(records, codec)),
    fc.string().map(text => encodeTextFrame('reply', text))
  );
  const mutatedFrameArbitrary = fc
    .tuple(
      frameArbitrary,
      fc.array(fc.tuple(fc.nat(), fc.nat(0xff)), { minLength: 1 })
    )
    .map(([frame, mutations]) => {
      const mutatedFrame = Buffer.from(frame);
      for (const [offset, byte] of mutations) {
        mutatedFrame[offset % frame.length] = byte;
      }
      return mutatedFrame;
    });
  const nextFrame = encodeTextFrame('reply', 'next');

  function splitStream(stream, offsets) {
    const starts = [0, ...offsets.map(offset => offset % stream.length)].sort(
      (first, second) => first - second
    );
    return starts.map((start, index) =>
      stream.subarray(start, starts[index + 1])
    );
  }

  it('reads an IMEI that arrives one byte at a time', () => {
    const decoder = new StreamDecoder();

    const results = [...encodeHandshake('352093081452251')].map(byte => {
      decoder.appendChunk(Buffer.of(byte));
      return decoder.takeImei();
    });

    expect(results).toEqual([...Array(16).fill(null), '352093081452251']);
  });

  it('gives the same packets for any split of a stream with keep-alive bytes', () => {
    const property = fc.property(
      fc.array(frameArbitrary, { minLength: 1, maxLength: 4 }),
      fc.nat(2),
      fc.array(fc.nat(), { maxLength: 60, size: 'max' }),
      (frames, keepAliveCount, offsets) => {
        const stream = Buffer.concat(
          frames.flatMap(frame => [Buffer.alloc(keepAliveCount, 0xff), frame])
        );

        expect(decodeChunks(...splitStream(stream, offsets))).toEqual(
          frames.map(frame => decodeChunks(frame)[0])
        );
      }
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads the next frame after mutated data with a valid CRC', () => {
    const property = fc.property(mutatedFrameArbitrary, frame => {
      const packets = decodeChunks(
        encodeFrame(frame.subarray(8, -4)),
        nextFrame
      );

      expect(packets[1]).toEqual({ type: 'reply', text: 'next' });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('recovers or throws a ProtocolError after any mutated frame', () => {
    // Completes a frame whose length was mutated to the maximum.
    const keepAliveBytes = Buffer.alloc(8192, 0xff);

    function isStreamFinished(frame) {
      try {
        return (
          decodeChunks(frame, keepAliveBytes, nextFrame).at(-1).text === 'next'
        );
      } catch (error) {
        return error instanceof ProtocolError;
      }
    }

    fc.assert(
      fc.property(mutatedFrameArbitrary, isStreamFinished),
      PROPERTY_OPTIONS
    );
  });
});
