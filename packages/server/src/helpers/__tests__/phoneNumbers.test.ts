import { describe, expect, it } from 'vitest';
import { normalizePhoneNumber } from '../phoneNumbers';

describe('normalizePhoneNumber', () => {
  it.each([
    ['+420 601 123 456', undefined, '+420601123456'],
    ['(+420) 601-123-456', 'DE', '+420601123456'],
    ['00420 601 123 456', undefined, '+420601123456'],
    ['00420 601 123 456', 'US', '+420601123456'],
    ['\u202a+420\u00a0601\u00a0123\u00a0456\u202c', undefined, '+420601123456'],
    ['0151 / 234 567 89', 'DE', '+4915123456789'],
    ['+49 (0)151 23456789', undefined, '+4915123456789'],
    ['512 345 678', 'PL', '+48512345678'],
    ['601 123 456', undefined, null],
    ['601 123 456', 'ZZ', null],
    ['+420 601 123', undefined, null],
    ['112', 'CZ', null],
  ])('reads %j in region %s as %s', (text, region, expected) => {
    expect(normalizePhoneNumber(text, region)).toBe(expected);
  });
});
