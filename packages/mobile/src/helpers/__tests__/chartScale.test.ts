import { getBarScale, getLineScale } from '../chartScale';

describe('getBarScale', () => {
  it.each([
    { values: [120, 385], max: 400 },
    { values: [400], max: 400 },
    { values: [401], max: 500 },
    { values: [1900], max: 2000 },
    { values: [2.8], max: 4 },
    { values: [0, 0], max: 2 },
  ])('spans 0 to $max for $values', ({ values, max }) => {
    expect(getBarScale(values)).toEqual({ min: 0, max });
  });
});

describe('getLineScale', () => {
  it.each([
    { values: [6.2, 7.4], min: 6, max: 8 },
    { values: [5.9, 8.1], min: 5, max: 9 },
    { values: [7], min: 7, max: 9 },
    { values: [], min: 0, max: 2 },
  ])('spans $min to $max for $values', ({ values, min, max }) => {
    expect(getLineScale(values)).toEqual({ min, max });
  });
});
