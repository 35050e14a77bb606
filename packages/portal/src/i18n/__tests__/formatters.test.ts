import { describe, expect, it } from 'vitest';
import { createI18n } from '../createI18n';
import { createFormatters } from '../formatters';

function createTestFormatters({
  languageTag = 'en-GB',
  timeZone = 'Europe/Prague',
} = {}) {
  return createFormatters(
    languageTag,
    timeZone,
    createI18n(languageTag.slice(0, 2)).t
  );
}

describe('formatters', () => {
  it("shows a time in the car's time zone", () => {
    expect(createTestFormatters().formatDateTime('2026-12-31T23:30:00Z')).toBe(
      '1 Jan 2027, 00:30'
    );
  });

  it('does not shift a month for a car west of UTC', () => {
    const { formatDateRange } = createTestFormatters({
      timeZone: 'America/Los_Angeles',
    });

    expect(
      formatDateRange({ firstDate: '2026-12-01', lastDate: '2026-12-31' })
    ).toBe('December 2026');
  });

  it('shows unknown fuel as a dash', () => {
    expect(createTestFormatters().formatFuel(null)).toBe('–');
  });

  it('writes Czech consumption with a decimal comma', () => {
    expect(
      createTestFormatters({ languageTag: 'cs-CZ' }).formatConsumption(6.5)
    ).toBe('6,5\u00A0l/100\u00A0km');
  });

  it('keeps two decimals in a currency that is usually written without', () => {
    expect(createTestFormatters().formatMoney(1250.5, 'ISK')).toBe(
      'ISK\u00A01,250.50'
    );
  });

  it('carries rounded minutes into the hour', () => {
    expect(createTestFormatters().formatDuration(3_590_000)).toBe(
      '1\u00A0h\u00A00\u00A0min'
    );
  });
});
