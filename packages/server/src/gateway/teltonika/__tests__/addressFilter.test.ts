import { describe, expect, it } from 'vitest';
import { createAddressFilter } from '../addressFilter';

describe('createAddressFilter', () => {
  it.each([
    ['10.20.3.4', true],
    ['10.21.3.4', false],
    ['::ffff:10.20.3.4', true],
    ['::ffff:10.21.3.4', false],
    ['fd00::1', true],
    ['fe00::1', false],
  ])('tests %s as %s', (address, expected) => {
    const isAddressAllowed = createAddressFilter(['10.20.0.0/16', 'fd00::/8']);

    expect(isAddressAllowed(address)).toBe(expected);
  });
});
