import { describe, expect, it } from 'vitest';
import {
  createTestUser,
  getError,
  getTestTime,
  setUpTestServer,
} from '../../__tests__/support';
import {
  driveTestTrip,
  editTestTrip,
  listTestTrips,
  requestTripEdit,
} from '../../__tests__/support/trips';
import { createSharedTrip } from './sharedTrip';

setUpTestServer();

describe('PATCH /trips/:id', () => {
  it('keeps each change with who and when, newest first', async () => {
    const { owner, driver, tripId } = await createSharedTrip();
    await editTestTrip(owner, tripId, { purpose: 'business' });

    const trip = await editTestTrip(owner, tripId, {
      purpose: 'business',
      driverUserId: driver.id,
    });

    const author = { editorName: 'Anna', editedAt: '2027-01-08T12:00:00.000Z' };
    expect(trip.edits).toEqual([
      { ...author, field: 'driver', oldValue: null, newValue: 'Tomáš' },
      { ...author, field: 'purpose', oldValue: 'unset', newValue: 'business' },
    ]);
  });

  it('lets a driver claim and describe an Unknown trip', async () => {
    const { driver, tripId } = await createSharedTrip();

    const trip = await editTestTrip(driver, tripId, {
      driverUserId: driver.id,
      note: 'Client visit',
    });

    expect(trip).toMatchObject({
      driverName: 'Tomáš',
      note: 'Client visit',
      canEdit: true,
    });
  });

  it.each([
    [
      "take another person's trip",
      'owner',
      ({ driver }) => ({ driverUserId: driver.id }),
    ],
    ["describe another person's trip", 'owner', () => ({ purpose: 'private' })],
    ['give up their own trip', 'driver', () => ({ driverUserId: null })],
  ])(
    'returns 403 to a driver who tries to %s',
    async (_description, tripDriver, getChanges) => {
      const fixture = await createSharedTrip();
      const { owner, driver, tripId } = fixture;
      await editTestTrip(owner, tripId, {
        driverUserId: fixture[tripDriver].id,
      });

      const response = await requestTripEdit(
        driver,
        tripId,
        getChanges(fixture)
      );

      expect(getError(response)).toEqual({
        status: 403,
        code: 'ownerRequired',
      });
    }
  );

  it('returns 400 for a driver who never had access', async () => {
    const { owner, tripId } = await createSharedTrip();

    const response = await requestTripEdit(owner, tripId, {
      driverUserId: (await createTestUser()).id,
    });

    expect(getError(response)).toMatchObject({
      status: 400,
      fields: { driverUserId: 'invalid' },
    });
  });
});

describe('PATCH /trips', () => {
  async function setPurposeOfBothTrips(editor) {
    const fixture = await createSharedTrip();
    const { owner, car, driver, tripId } = fixture;
    await editTestTrip(owner, tripId, { driverUserId: driver.id });
    const otherId = await driveTestTrip(car, {
      startAt: getTestTime('07:00'),
      startKm: 900,
    });
    await fixture[editor].api
      .patch('/trips')
      .send({ carId: car.id, tripIds: [tripId, otherId], purpose: 'business' });
    return (await listTestTrips(owner, car)).map(trip => trip.purpose);
  }

  it('sets the purpose of every trip', async () => {
    expect(await setPurposeOfBothTrips('owner')).toEqual([
      'business',
      'business',
    ]);
  });

  it('changes no trip if the user may not edit one of them', async () => {
    expect(await setPurposeOfBothTrips('driver')).toEqual(['unset', 'unset']);
  });
});
