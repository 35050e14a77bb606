import { describe, expect, it } from 'vitest';
import {
  COMMAND_TYPES,
  getCommandRefusal,
  isCommandOffered,
  PERMISSIONS,
} from '../..';

function createCar({ unit, access, status, isImmobilizePending = false }) {
  return {
    unit: {
      tier: 'exclusive',
      addOns: ['climate', 'siren'],
      supportedCommands: null,
      ...unit,
    },
    access: {
      role: 'owner',
      permissions: PERMISSIONS,
      denial: null,
      ...access,
    },
    status: { locked: true, immobilized: false, ...status },
    isImmobilizePending,
  };
}

describe('isCommandOffered', () => {
  it.each([
    [
      { unit: { tier: 'basic' } },
      [
        'startPermit',
        'immobilize',
        'release',
        'remoteStart',
        'heater',
        'siren',
      ],
    ],
    [{ unit: { tier: 'standard' } }, ['remoteStart', 'heater']],
    [{ unit: { addOns: ['climate'] } }, ['siren']],
    [{ unit: { addOns: ['siren'] } }, ['remoteStart', 'heater']],
    [
      { access: { role: 'driver', permissions: [] } },
      ['immobilize', 'release'],
    ],
    [
      { access: { role: 'driver', denial: 'bookingRequired' } },
      ['immobilize', 'release'],
    ],
  ])('with %j hides %j', (overrides, expectedHidden) => {
    const car = createCar(overrides);

    expect(COMMAND_TYPES.filter(type => !isCommandOffered(car, type))).toEqual(
      expectedHidden
    );
  });
});

describe('getCommandRefusal', () => {
  it.each([
    ['lock', ['lock', 'unlock']],
    ['hazards', ['hazards']],
    ['start', ['startPermit']],
    ['climate', ['remoteStart', 'heater']],
    ['siren', ['siren']],
    ['viewLocation', []],
  ])('with the permission %s allows %j', (permission, expectedAllowed) => {
    const car = createCar({
      access: { role: 'driver', permissions: [permission] },
    });

    expect(COMMAND_TYPES.filter(type => !getCommandRefusal(car, type))).toEqual(
      expectedAllowed
    );
  });

  it.each([
    [
      'unlock',
      { access: { role: 'driver', denial: 'carRented' } },
      'carRented',
    ],
    ['startPermit', { status: { immobilized: true } }, 'carImmobilized'],
    ['startPermit', { isImmobilizePending: true }, 'carImmobilized'],
    ['remoteStart', { status: { immobilized: true } }, 'carImmobilized'],
    ['remoteStart', { status: { locked: false } }, 'carNotLocked'],
    ['remoteStart', { status: { locked: null } }, 'carNotLocked'],
  ])('refuses %s with %j as %s', (type, overrides, expectedRefusal) => {
    expect(getCommandRefusal(createCar(overrides), type)).toBe(expectedRefusal);
  });
});
