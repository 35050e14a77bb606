import { describe, expect, it } from 'vitest';
import { addAddressBreaks } from '../addressBreaks';

describe('addAddressBreaks', () => {
  it.each([
    ['anna.novakova@example.com', 'anna|.novakova|@example.com'],
    ['Sent to anna_n+car@example.com.', 'Sent to anna|_n|+car|@example.com.'],
    ['https://cars.example.com/portal', 'https://|cars|.example.com|/portal'],
    ['6.5 L for €10.73', '6.5 L for €10.73'],
  ])('lets "%s" wrap as "%s"', (text, expectedText) => {
    expect(addAddressBreaks(text).replaceAll('\u200B', '|')).toBe(expectedText);
  });
});
