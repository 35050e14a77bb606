import { listDayHours, listTimelineBlocks } from '../dayTimeline';

const REGULAR_DAY = {
  startAt: '2027-01-08T00:00+01:00',
  endAt: '2027-01-09T00:00+01:00',
};
const SPRING_DST_DAY = {
  startAt: '2027-03-28T00:00+01:00',
  endAt: '2027-03-29T00:00+02:00',
};
const AUTUMN_DST_DAY = {
  startAt: '2027-10-31T00:00+02:00',
  endAt: '2027-11-01T00:00+01:00',
};

function createJanuaryBooking(start, end, state = 'confirmed') {
  return {
    state,
    startAt: `2027-01-${start}+01:00`,
    endAt: `2027-01-${end}+01:00`,
  };
}

describe('listDayHours', () => {
  it.each([
    [24, REGULAR_DAY],
    [23, SPRING_DST_DAY],
    [25, AUTUMN_DST_DAY],
  ])('returns %i hours for %j', (hourCount, day) => {
    expect(listDayHours(day)).toHaveLength(hourCount);
  });
});

describe('listTimelineBlocks', () => {
  it('makes 01:30 to 03:30 one hour long when the clocks go forward', () => {
    const booking = {
      state: 'confirmed',
      startAt: '2027-03-28T01:30+01:00',
      endAt: '2027-03-28T03:30+02:00',
    };

    expect(listTimelineBlocks(SPRING_DST_DAY, [booking])).toMatchObject([
      { offset: 1.5, length: 1 },
    ]);
  });

  it.each([
    ['first', '08T16:00', '10T18:00', { offset: 16, length: 8 }],
    ['middle', '07T16:00', '09T18:00', { offset: 0, length: 24 }],
    ['last', '06T16:00', '08T18:00', { offset: 0, length: 18 }],
  ])(
    'clips a booking of three days to its %s day',
    (_name, start, end, expectedBlock) => {
      const booking = createJanuaryBooking(start, end);

      expect(listTimelineBlocks(REGULAR_DAY, [booking])).toMatchObject([
        expectedBlock,
      ]);
    }
  );

  it('leaves out a booking that ends as the day starts', () => {
    const booking = createJanuaryBooking('07T22:00', '08T00:00');

    expect(listTimelineBlocks(REGULAR_DAY, [booking])).toEqual([]);
  });

  it('starts a block below a very short booking without moving its end', () => {
    const bookings = [
      createJanuaryBooking('08T10:00', '08T10:05'),
      createJanuaryBooking('08T10:05', '08T12:00'),
    ];

    expect(listTimelineBlocks(REGULAR_DAY, bookings)).toMatchObject([
      { offset: 10, length: 0.5 },
      { offset: 10.5, length: 1.5 },
    ]);
  });

  it('hides a cancelled booking whose slot is booked again', () => {
    const bookings = [
      createJanuaryBooking('08T09:00', '08T11:00'),
      createJanuaryBooking('08T10:00', '08T12:00', 'cancelled'),
    ];

    expect(listTimelineBlocks(REGULAR_DAY, bookings)).toMatchObject([
      { offset: 9, length: 2 },
    ]);
  });
});
