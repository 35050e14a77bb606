import { describe, expect, it } from 'vitest';
import { findBookingConflict, getBookingRefusal, getBookingState } from '../..';

function getDate(timeOfDay) {
  return new Date(`2027-01-08T${timeOfDay}Z`);
}

function createSlot(start, end) {
  return {
    startAt: getDate(start).toISOString(),
    endAt: getDate(end).toISOString(),
  };
}

function createBooking(start, end, fields = {}) {
  return {
    id: start,
    userId: 'holder',
    state: 'confirmed',
    isRental: false,
    ...createSlot(start, end),
    ...fields,
  };
}

describe('getBookingState', () => {
  it.each([
    ['confirmed', '09:59', 'confirmed'],
    ['confirmed', '10:00', 'active'],
    ['confirmed', '12:00', 'finished'],
    ['active', '12:00', 'finished'],
    ['requested', '11:00', 'requested'],
    ['cancelled', '11:00', 'cancelled'],
  ])('turns %s at %s into %s', (state, timeOfDay, expectedState) => {
    const booking = createBooking('10:00', '12:00', { state });

    expect(getBookingState(booking, getDate(timeOfDay))).toBe(expectedState);
  });
});

describe('findBookingConflict', () => {
  const bookings = [
    createBooking('13:00', '14:00'),
    createBooking('10:00', '12:00'),
    createBooking('14:00', '18:00', { state: 'cancelled' }),
  ];

  it('allows a slot that touches a booking at each end', () => {
    const slot = createSlot('12:00', '13:00');

    expect(findBookingConflict(slot, bookings, getDate('09:00'))).toBeNull();
  });

  it('skips a gap that is too short for the next free slot', () => {
    const slot = createSlot('11:00', '13:00');

    expect(findBookingConflict(slot, bookings, getDate('09:00'))).toEqual({
      booking: createBooking('10:00', '12:00'),
      nextFreeSlot: createSlot('14:00', '16:00'),
    });
  });

  it('offers no slot in the past', () => {
    const slot = createSlot('11:00', '12:00');

    const conflict = findBookingConflict(slot, bookings, getDate('19:04:30'));

    expect(conflict.nextFreeSlot).toEqual(createSlot('19:05', '20:05'));
  });
});

describe('getBookingRefusal', () => {
  const accessesByActor = {
    owner: { userId: 'owner', role: 'owner' },
    holder: { userId: 'holder', role: 'driver' },
    bookingOnlyHolder: {
      userId: 'holder',
      role: 'driver',
      requiresBooking: true,
    },
    renter: { userId: 'holder', role: 'renter' },
    otherDriver: { userId: 'other', role: 'driver' },
  };

  it.each([
    ['owner', '09:00', { state: 'requested' }, ['approve', 'cancel', 'move']],
    ['owner', '12:00', { state: 'requested' }, []],
    ['owner', '09:00', { state: 'cancelled' }, []],
    ['owner', '12:00', {}, []],
    ['owner', '12:00', { isRental: true }, ['extend']],
    ['holder', '09:00', {}, ['cancel', 'move']],
    ['holder', '11:00', {}, ['cancel', 'end', 'move']],
    ['bookingOnlyHolder', '09:00', {}, ['cancel']],
    ['renter', '11:00', { isRental: true }, ['cancel', 'end']],
    ['otherDriver', '11:00', {}, []],
  ])(
    'allows %s at %s on %j to %j',
    (actor, timeOfDay, fields, expectedActions) => {
      const access = accessesByActor[actor];
      const booking = createBooking('10:00', '12:00', fields);

      const actions = ['approve', 'cancel', 'end', 'move', 'extend'].filter(
        action =>
          !getBookingRefusal(access, booking, action, getDate(timeOfDay))
      );

      expect(actions).toEqual(expectedActions);
    }
  );
});
