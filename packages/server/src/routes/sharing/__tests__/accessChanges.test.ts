import { describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  connectTestUnit,
  createTestCommand,
  createTestDriver,
  createTestUser,
  getError,
  getTestTime,
  pairTestCar,
  requestCommand,
  server,
  setUpTestServer,
  waitForCommandState,
} from '../../../__tests__/support';
import {
  createTestBooking,
  createTestInvite,
  getTestSlot,
  listItems,
  requestBooking,
  runSharingJobsAt,
} from '../../../__tests__/support/sharing';

setUpTestServer();

async function setUpDriver(driverFields) {
  const { owner, unit, car } = await pairTestCar();
  return {
    owner,
    unit,
    car,
    driver: await createTestDriver(car, driverFields),
  };
}

function waitForInvalidation(events, resourceType) {
  return expect
    .poll(() => events.messages)
    .toContainEqual({ type: 'invalidate', resourceType });
}

describe('GET /access', () => {
  it.each([
    ['current', [{ role: 'owner', state: 'active' }]],
    ['ended', [{ displayName: 'Tomáš', state: 'expired' }]],
  ])('lists the %s accesses of a car', async (period, expectedAccesses) => {
    const { owner, car } = await setUpDriver({
      displayName: 'Tomáš',
      validTo: getTestTime('12:00'),
    });

    const accesses = await listItems(owner, '/access', {
      carId: car.id,
      period,
    });

    expect(accesses).toMatchObject(expectedAccesses);
  });
});

describe('PATCH /access/:id', () => {
  it('withdraws a permission at once', async () => {
    const { owner, car, driver } = await setUpDriver();

    await owner.api
      .patch(`/access/${driver.accessId}`)
      .send({ permissions: ['hazards'] })
      .expect(200);

    expect(getError(await requestCommand(driver, car, 'unlock')).code).toBe(
      'permissionMissing'
    );
  });

  it('rejects an end before the stored start', async () => {
    const { owner, driver } = await setUpDriver({
      validFrom: getTestTime('15:00'),
    });

    const response = await owner.api
      .patch(`/access/${driver.accessId}`)
      .send({ validTo: getTestTime('14:00') });

    expect(getError(response).fields).toEqual({ validTo: 'endBeforeStart' });
  });

  it('cancels the bookings that the new window excludes', async () => {
    const { owner, car, driver } = await setUpDriver();
    await createTestBooking(driver, car, '13:00', '14:00');
    await createTestBooking(driver, car, '16:00', '17:00');

    await owner.api
      .patch(`/access/${driver.accessId}`)
      .send({ validTo: getTestTime('15:00') })
      .expect(200);

    expect(
      await listItems(owner, '/bookings', { carId: car.id })
    ).toMatchObject([{ state: 'confirmed' }, { state: 'cancelled' }]);
  });

  it.each([
    ['validFrom', '15:00', '18:00'],
    ['validTo', '13:00', '15:00'],
  ])(
    'shortens a booking that crosses the new %s',
    async (field, expectedStart, expectedEnd) => {
      const { owner, car, driver } = await setUpDriver();
      await createTestBooking(driver, car, '13:00', '18:00');

      await owner.api
        .patch(`/access/${driver.accessId}`)
        .send({ [field]: getTestTime('15:00') })
        .expect(200);

      expect(
        await listItems(owner, '/bookings', { carId: car.id })
      ).toMatchObject([
        { state: 'confirmed', ...getTestSlot(expectedStart, expectedEnd) },
      ]);
    }
  );

  it('refuses a driver who edits their own access', async () => {
    const { driver } = await setUpDriver({ permissions: [] });

    const response = await driver.api
      .patch(`/access/${driver.accessId}`)
      .send({ permissions: ['lock'] });

    expect(getError(response).code).toBe('ownerRequired');
  });
});

describe('DELETE /access/:id', () => {
  it("cancels the driver's future bookings and keeps the finished ones", async () => {
    const { owner, car, driver } = await setUpDriver();
    await createTestBooking(driver, car, '13:00', '14:00');
    await createTestBooking(driver, car, '16:00', '17:00');
    server.clock.setTime(getTestTime('15:00'));

    await owner.api.delete(`/access/${driver.accessId}`).expect(204);

    expect(
      await listItems(owner, '/bookings', { carId: car.id })
    ).toMatchObject([{ state: 'finished' }, { state: 'cancelled' }]);
  });

  it('leaves an expired access expired', async () => {
    const { owner, driver } = await setUpDriver({
      validTo: getTestTime('11:00'),
    });

    await owner.api.delete(`/access/${driver.accessId}`).expect(204);

    const { body } = await owner.api.get(`/access/${driver.accessId}`);
    expect(body.state).toBe('expired');
  });

  it("refuses the owner's own access", async () => {
    const { owner, car } = await pairTestCar();

    const response = await owner.api.delete(`/access/${car.access.id}`);

    expect(getError(response)).toEqual({ status: 403, code: 'roleForbidden' });
  });
});

describe.each([
  {
    cause: 'the owner revokes it',
    errorCode: 'accessRevoked',
    endAccess: ({ owner, driver }) =>
      owner.api.delete(`/access/${driver.accessId}`).expect(204),
  },
  {
    cause: 'the driver leaves',
    errorCode: 'accessRevoked',
    endAccess: ({ driver }) =>
      driver.api.delete(`/access/${driver.accessId}`).expect(204),
  },
  {
    cause: 'validTo passes',
    errorCode: 'accessExpired',
    endAccess: () => runSharingJobsAt('12:00:30'),
  },
])('an access that ends because $cause', ({ errorCode, endAccess }) => {
  const driverFields = { validTo: getTestTime('12:00:30') };

  it('takes the car off the list', async () => {
    const { owner, driver } = await setUpDriver(driverFields);

    await endAccess({ owner, driver });

    expect(await listItems(driver, '/cars')).toEqual([]);
  });

  it('fails a queued command without sending it', async () => {
    const { owner, unit, car, driver } = await setUpDriver(driverFields);
    const command = await createTestCommand(driver, car, 'unlock');

    await endAccess({ owner, driver });
    await connectTestUnit(unit);

    expect(await waitForCommandState(owner, command, 'failed')).toMatchObject({
      error: errorCode,
      sentAt: null,
    });
  });

  it('stops the status events of an open socket', async () => {
    const { owner, unit, driver } = await setUpDriver(driverFields);
    const events = await connectTestEvents(driver);

    await endAccess({ owner, driver });
    await waitForInvalidation(events, 'cars');
    await (await connectTestUnit(unit)).storeRecord({ locked: true });

    // Events keep their order, so a status would arrive before this one.
    await driver.api.patch('/me').send({}).expect(200);
    await waitForInvalidation(events, 'user');
    expect(events.listMessages('status')).toEqual([]);
  });
});

describe('open sockets', () => {
  it('refetch invites when one arrives', async () => {
    const { owner, car } = await pairTestCar();
    const invitee = await createTestUser();
    const events = await connectTestEvents(invitee);

    await createTestInvite(owner, car, { inviteEmail: invitee.email });

    await waitForInvalidation(events, 'access');
  });

  it('refetch invites when their car is deleted', async () => {
    const { owner, car } = await pairTestCar();
    const invitee = await createTestUser();
    await createTestInvite(owner, car, { inviteEmail: invitee.email });
    const events = await connectTestEvents(invitee);

    await owner.api.delete(`/cars/${car.id}`).expect(200);

    await waitForInvalidation(events, 'access');
  });

  it('refetch invites when the email is confirmed', async () => {
    const user = await createTestUser({ isEmailConfirmed: false });
    const events = await connectTestEvents(user);

    await user.api
      .post('/me/email-confirmation/verify')
      .send({ code: server.outbox.getMailedCode(user.email) });

    await waitForInvalidation(events, 'access');
  });

  it('refetch bookings when someone else books', async () => {
    const { owner, car, driver } = await setUpDriver();
    const events = await connectTestEvents(owner);

    await createTestBooking(driver, car, '13:00', '14:00');

    await waitForInvalidation(events, 'bookings');
  });

  it('refetch accesses when a driver deletes their account', async () => {
    const { owner, driver } = await setUpDriver();
    const events = await connectTestEvents(owner);

    await driver.api.delete('/me').expect(204);

    await waitForInvalidation(events, 'access');
  });
});

describe('DELETE /me', () => {
  it("frees the driver's slots", async () => {
    const { owner, car, driver } = await setUpDriver();
    await createTestBooking(driver, car, '13:00', '14:00');

    await driver.api.delete('/me').expect(204);

    await requestBooking(owner, car, '13:00', '14:00').expect(201);
  });
});
