import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  advanceAccess,
  evaluateAccess,
  getEffectiveEndTime,
  getNextEffectiveTime,
} from '../..';

function getTime(hour) {
  return new Date(Date.UTC(2027, 0, 8, hour)).toISOString();
}

function createBooking(accessId, startHour, endHour) {
  return {
    accessId,
    isRental: accessId === 'renter',
    startAt: getTime(startHour),
    endAt: getTime(endHour),
  };
}

function evaluateDriverAt(hour, fields, bookings) {
  const access = {
    id: 'driver',
    role: 'driver',
    state: 'active',
    validFrom: null,
    validTo: null,
    requiresBooking: false,
    ...fields,
  };
  return evaluateAccess(access, bookings, new Date(getTime(hour)));
}

describe('evaluateAccess', () => {
  it("schedules a rental and the window's ends as changes", () => {
    const access = evaluateDriverAt(
      8,
      { validFrom: getTime(9), validTo: getTime(20) },
      [createBooking('renter', 14, 16)]
    );

    expect(access.upcomingChanges).toEqual([
      { at: getTime(9), denial: null },
      { at: getTime(14), denial: 'carRented' },
      { at: getTime(16), denial: null },
      { at: getTime(20), denial: 'accessExpired' },
    ]);
  });

  it("leaves the owner's access effective during a rental", () => {
    const access = evaluateDriverAt(15, { role: 'owner' }, [
      createBooking('renter', 14, 16),
    ]);

    expect(access).toMatchObject({ denial: null, upcomingChanges: [] });
  });
});

describe('the effective times of a driver with back-to-back bookings', () => {
  const bookings = [
    createBooking('driver', 10, 12),
    createBooking('driver', 12, 13),
  ];

  it.each([
    [9, getTime(10), null],
    [11, null, getTime(13)],
    [13, null, null],
  ])('at hour %i are from %s until %s', (hour, nextTime, endTime) => {
    const access = evaluateDriverAt(hour, { requiresBooking: true }, bookings);

    expect(getNextEffectiveTime(access)).toBe(nextTime);
    expect(getEffectiveEndTime(access)).toBe(endTime);
  });
});

describe('advanceAccess', () => {
  it('equals a new evaluation at any later time', () => {
    const bookings = [
      createBooking('driver', 4, 8),
      createBooking('renter', 8, 14),
      createBooking('driver', 16, 20),
    ];
    const accessFields = fc.record({
      requiresBooking: fc.boolean(),
      validFrom: fc.option(fc.nat(11).map(getTime)),
      validTo: fc.option(fc.integer({ min: 12, max: 23 }).map(getTime)),
    });

    fc.assert(
      fc.property(
        accessFields,
        fc.nat(23),
        fc.nat(23),
        (fields, hour, elapsedHours) => {
          const laterHour = hour + elapsedHours;
          const cachedAccess = evaluateDriverAt(hour, fields, bookings);

          expect(
            advanceAccess(cachedAccess, new Date(getTime(laterHour)))
          ).toEqual(evaluateDriverAt(laterHour, fields, bookings));
        }
      )
    );
  });
});
