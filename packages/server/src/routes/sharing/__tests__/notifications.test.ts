import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestDriver,
  createTestUser,
  getTestTime,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  registerTestPhone,
  waitForDeliveries,
} from '../../../__tests__/support/push';
import {
  createTestBooking,
  createTestInvite,
  createTestRenter,
  getRentalFields,
  requestBookingUpdate,
  runSharingJobsAt,
} from '../../../__tests__/support/sharing';

setUpTestServer();

async function pairPragueCar() {
  const owner = await createTestUser({ displayName: 'Anna' });
  return pairTestCar({ owner, timeZone: 'Europe/Prague' });
}

async function listPushTitles(phone, car) {
  await waitForDeliveries(car);
  return phone.listPushes().map(({ title }) => title);
}

async function listInviteMails(invite, car) {
  await waitForDeliveries(car);
  return server.outbox
    .listMessages('mail', invite.inviteEmail)
    .filter(({ text }) => text.includes('/link/invite'));
}

describe('an invite', () => {
  it("is mailed with the server's address", async () => {
    const { owner, car } = await pairPragueCar();

    const invite = await createTestInvite(owner, car);

    const [mail] = await listInviteMails(invite, car);
    expect(mail.text).toContain('Server address: http://localhost:3000');
  });

  it('is mailed again on a resend', async () => {
    const { owner, car } = await pairPragueCar();
    const invite = await createTestInvite(owner, car);

    await owner.api.post(`/access/${invite.id}/resend`).expect(200);

    expect(await listInviteMails(invite, car)).toHaveLength(2);
  });

  it("tells a renter the times in the car's zone, and that the owner sees the position", async () => {
    const { owner, car } = await pairPragueCar();

    const invite = await createTestInvite(
      owner,
      car,
      getRentalFields('13:00', '15:30')
    );

    const [mail] = await listInviteMails(invite, car);
    expect(mail.text).toMatch(/14:00\s?–\s?16:30.+can see the car's position/);
  });

  it.each([
    ['en', 'Anna invited you to drive Octavia'],
    ['de', 'Anna lädt dich ein, Octavia zu fahren'],
    ['pl', 'Anna zaprasza Cię do korzystania z auta Octavia'],
    ['cs', 'Anna vás zve k řízení auta Octavia'],
  ])("is pushed in the invitee's language, %s", async (locale, title) => {
    const { owner, car } = await pairPragueCar();
    const invitee = await createTestUser({ locale });
    const phone = await registerTestPhone(invitee);

    await createTestInvite(owner, car, { inviteEmail: invitee.email });

    expect(await phone.waitForPush()).toMatchObject({ title });
  });

  it('is not pushed to an unconfirmed account', async () => {
    const { owner, car } = await pairPragueCar();
    const invitee = await createTestUser({ isEmailConfirmed: false });
    const phone = await registerTestPhone(invitee);

    await createTestInvite(owner, car, { inviteEmail: invitee.email });

    expect(await listPushTitles(phone, car)).toEqual([]);
  });
});

describe('a booking request', () => {
  it('is pushed to the owner', async () => {
    const { owner, car } = await pairPragueCar();
    const driver = await createTestDriver(car, { requiresBooking: true });
    const phone = await registerTestPhone(owner);

    const booking = await createTestBooking(driver, car, '14:00', '16:00');

    expect(await phone.waitForPush()).toMatchObject({
      title: 'Octavia: Booking request',
      target: { screen: 'booking', carId: car.id, bookingId: booking.id },
    });
  });

  it.each([
    ['confirmed', 'Octavia: Booking approved'],
    ['cancelled', 'Octavia: Booking declined'],
  ])('that the owner sets to %s tells the driver', async (state, title) => {
    const { owner, car } = await pairPragueCar();
    const driver = await createTestDriver(car, { requiresBooking: true });
    const phone = await registerTestPhone(driver);
    const booking = await createTestBooking(driver, car, '14:00', '16:00');

    await requestBookingUpdate(owner, booking.id, { state });

    expect(await listPushTitles(phone, car)).toEqual([title]);
  });
});

describe('reminders', () => {
  it.each([
    [['14:59:59'], []],
    [
      ['15:00', '15:45'],
      ['Octavia: 60 min left', 'Octavia: 15 min left'],
    ],
    [['15:50'], ['Octavia: 10 min left']],
    [['16:00'], []],
  ])(
    'for an end at 16:00, with the job run at %j, are %j',
    async (timesOfDay, titles) => {
      const { owner, car } = await pairPragueCar();
      const renter = await createTestRenter(owner, car, '14:00', '16:00');
      const phone = await registerTestPhone(renter);

      for (const timeOfDay of timesOfDay) {
        await runSharingJobsAt(timeOfDay);
        await waitForDeliveries(car);
      }

      expect(await listPushTitles(phone, car)).toEqual(titles);
    }
  );

  it.each([
    [true, ['Octavia: 60 min left']],
    [false, []],
  ])(
    'for a driver with requiresBooking %s are %j',
    async (requiresBooking, titles) => {
      const { owner, car } = await pairPragueCar();
      const driver = await createTestDriver(car, { requiresBooking });
      await createTestBooking(owner, car, '14:00', '16:00', {
        userId: driver.id,
      });
      const phone = await registerTestPhone(driver);

      await runSharingJobsAt('15:00');

      expect(await listPushTitles(phone, car)).toEqual(titles);
    }
  );

  it("are not sent when the driver's next booking starts at the end", async () => {
    const { owner, car } = await pairPragueCar();
    const driver = await createTestDriver(car, { requiresBooking: true });
    const fields = { userId: driver.id };
    await createTestBooking(owner, car, '14:00', '16:00', fields);
    await createTestBooking(owner, car, '16:00', '18:00', fields);
    const phone = await registerTestPhone(driver);

    await runSharingJobsAt('15:45');

    expect(await listPushTitles(phone, car)).toEqual([]);
  });

  it('move with an extension', async () => {
    const { owner, car } = await pairPragueCar();
    const renter = await createTestRenter(owner, car, '14:00', '16:00');
    await requestBookingUpdate(owner, renter.bookingId, {
      endAt: getTestTime('18:00'),
    });
    const phone = await registerTestPhone(renter);

    await runSharingJobsAt('15:45');
    await runSharingJobsAt('17:00');

    expect(await listPushTitles(phone, car)).toEqual(['Octavia: 60 min left']);
  });
});

describe('the end of a rental', () => {
  it.each([
    [{ locked: false }, ['Octavia: Rental ended with the car unlocked']],
    [
      { engineOn: true, speedKmh: 50 },
      ['Octavia: Rental ended with the engine running'],
    ],
    [{ locked: true, engineOn: false }, []],
    [{}, []],
  ])('with the status %j tells the owner %j', async (status, titles) => {
    const { owner, unit, car } = await pairPragueCar();
    await createTestRenter(owner, car, '14:00', '16:00');
    const phone = await registerTestPhone(owner);
    await (await connectTestUnit(unit)).storeRecord(status);

    await runSharingJobsAt('16:00');

    expect(await listPushTitles(phone, car)).toEqual(titles);
  });

  it('is pushed to the renter if the owner ends it early', async () => {
    const { owner, car } = await pairPragueCar();
    const renter = await createTestRenter(owner, car, '11:00', '16:00');
    const phone = await registerTestPhone(renter);

    await requestBookingUpdate(owner, renter.bookingId, { state: 'finished' });

    expect(await listPushTitles(phone, car)).toEqual([
      'Octavia: Booking changed',
    ]);
  });
});

describe('a transfer', () => {
  it('is offered to the driver by push', async () => {
    const { owner, car } = await pairPragueCar();
    const driver = await createTestDriver(car);
    const phone = await registerTestPhone(driver);

    await owner.api
      .post(`/cars/${car.id}/transfer`)
      .send({ userId: driver.id });

    expect((await phone.waitForPush()).body).toBe(
      'Anna wants to make you the owner.'
    );
  });

  it('is reported to the former owner', async () => {
    const { owner, car } = await pairPragueCar();
    const driver = await createTestDriver(car, { displayName: 'Tomáš' });
    const phone = await registerTestPhone(owner);
    await owner.api
      .post(`/cars/${car.id}/transfer`)
      .send({ userId: driver.id });

    await driver.api.post(`/cars/${car.id}/transfer/accept`).expect(200);

    expect((await phone.waitForPush()).body).toBe('Tomáš is now the owner.');
  });
});
