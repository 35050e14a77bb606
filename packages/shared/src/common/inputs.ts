// Field schemas that accept values as people type them and return the clean form.
import { z } from 'zod';
import { reportAs } from './fieldErrors';

// RFC 5321 limits an address to 254 characters.
const MAX_EMAIL_LENGTH = 254;
const MAX_TYPED_CODE_LENGTH = 64;
const MAX_TYPED_NUMBER_LENGTH = 32;
const MAX_TIMESTAMP_MS = Date.UTC(10_000, 0, 1);

// PostgreSQL cannot store NUL or an unpaired surrogate.
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;
const MULTILINE_PATTERN = /^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u;

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response: ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

/**
 * Adds the seconds and the offset's colon and minutes, which ISO 8601 lets a
 * writer omit. In a query, an offset's unescaped `+` arrives as a space.
 */
function expandTimestamp(text: string): string {
  return text
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(' ', '+')
    .replace(/([+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** A time in a request: ISO 8601 with any offset. The output is in UTC. */
export const timestampInputSchema = z
  .string()
  .overwrite(expandTimestamp)
  .check(
    z.iso.datetime({ offset: true, abort: true, ...reportAs('invalidTime') })
  )
  .refine(text => {
    const timeMs = Date.parse(text);
    return timeMs >= 0 && timeMs < MAX_TIMESTAMP_MS;
  }, reportAs('outOfRange'))
  .transform(text => new Date(text).toISOString());

/** Pasted text often has direction marks, zero-width spaces or soft hyphens. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email(reportAs('invalidEmail')));

/** One line of text, trimmed, with each run of whitespace as one space. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim().normalize())
    .max(maxLength)
    .regex(SINGLE_LINE_PATTERN, reportAs('invalidCharacters'));
}

export function createMultilineTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength, { abort: true })
    .regex(MULTILINE_PATTERN, reportAs('invalidCharacters'));
}

/** Returns a serial, code or plate in upper case, without spaces and dashes. */
export function normalizeCode(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

/** A serial or code in any letter case, with or without spaces and dashes. */
export const typedCodeSchema = createTextSchema(MAX_TYPED_CODE_LENGTH)
  .overwrite(normalizeCode)
  .min(1);

/**
 * Reads a number with a decimal point or a decimal comma. A single separator
 * is always the decimal one, because fuel prices have three decimals.
 * Returns null for blank text and NaN for anything else that is not a number.
 */
function parseTypedNumber(text: string): number | null {
  const digits = removeInvisibleCharacters(text)
    .trim()
    .replace(/\s(?=\d{3}(\D|$))/g, '');
  if (digits === '') {
    return null;
  }
  const isDecimal = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits);
  return isDecimal ? Number(digits.replace(',', '.')) : NaN;
}

/** Accepts a JSON number or typed text, then checks it with `numberSchema`. */
export function createTypedNumberSchema<Output extends number | null>(
  numberSchema: z.ZodType<Output>
): z.ZodType<Output, number | string | null> {
  return z
    .union([z.number(), z.string().max(MAX_TYPED_NUMBER_LENGTH), z.null()])
    .transform((value): unknown =>
      typeof value === 'string' ? parseTypedNumber(value) : value
    )
    .refine(value => !Number.isNaN(value), reportAs('invalidNumber'))
    .pipe(numberSchema);
}
