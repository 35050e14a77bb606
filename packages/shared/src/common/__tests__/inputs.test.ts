import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  createTextSchema,
  createTypedNumberSchema,
  emailSchema,
  timestampInputSchema,
  typedCodeSchema,
  validateInput,
} from '..';

function getErrorCode(schema, input) {
  return validateInput(schema, input).fieldErrors?.body;
}

describe('typed numbers', () => {
  const schema = createTypedNumberSchema(z.number().nullable());

  it.each([
    ['1.65', 1.65],
    [' 1,659 ', 1.659],
    ['12 500,5', 12_500.5],
    ['50,', 50],
    ['\u200E1,65', 1.65],
    ['', null],
  ])('reads %j as %j', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['1.234,5', '1 65', '0x10', '1e3', '50 L'])('refuses %j', text => {
    expect(getErrorCode(schema, text)).toBe('invalidNumber');
  });

  it('reports a blank mandatory number as required', () => {
    expect(getErrorCode(createTypedNumberSchema(z.number()), ' ')).toBe(
      'required'
    );
  });
});

describe('typed codes', () => {
  it.each([
    'k7qd-92mx',
    'K7QD 92MX\n',
    'K7QD\u201392MX',
    '\u200BK7QD\u00A092MX',
  ])('normalizes %j', text => {
    expect(typedCodeSchema.parse(text)).toBe('K7QD92MX');
  });
});

describe('email addresses', () => {
  it.each([
    '\u202Aanna@example.com\u202C',
    'anna@example.com \u200B',
    'anna@exam\u00ADple.com',
  ])('removes the invisible characters of %j', text => {
    expect(emailSchema.parse(text)).toBe('anna@example.com');
  });
});

describe('text', () => {
  it('collapses whitespace and line breaks', () => {
    expect(createTextSchema(20).parse(' City \r\n car ')).toBe('City car');
  });

  it.each(['a\0b', 'a\uD800b'])('refuses %j', text => {
    expect(getErrorCode(createTextSchema(20), text)).toBe('invalidCharacters');
  });
});

describe('timestamps', () => {
  it.each([
    '2027-01-08T13:00:00+01:00',
    '2027-01-08T13:00:00+0100',
    '2027-01-08T06:30:00.000000-0530',
    '2027-01-08T13:00:00+01',
    '2027-01-08T13:00+01:00',
    '2027-01-08T12:00Z',
    '2027-01-08T13:00:00 01:00',
  ])('converts %s to UTC', text => {
    expect(timestampInputSchema.parse(text)).toBe('2027-01-08T12:00:00.000Z');
  });

  it.each([
    ['2027-01-08T13:00:00', 'invalidTime'],
    ['2027-01-08', 'invalidTime'],
    ['2027-01-08 13:00', 'invalidTime'],
    ['2027-02-30T13:00:00Z', 'invalidTime'],
    ['0000-01-01T00:00:00Z', 'outOfRange'],
  ])('refuses %s as %s', (text, expectedCode) => {
    expect(getErrorCode(timestampInputSchema, text)).toBe(expectedCode);
  });
});
