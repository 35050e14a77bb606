import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  createTestUser,
  generateTestEmail,
  getError,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  connectAlertingCar,
  createTestContact,
} from '../../../__tests__/support/alerts';
import {
  registerTestPhone,
  waitForDeliveries,
} from '../../../__tests__/support/push';

setUpTestServer(() => ({
  environment: { ASSISTANCE_EMAIL: 'desk@example.com' },
}));

function listAlertMails(email) {
  return server.outbox
    .listMessages('mail', email)
    .filter(mail => mail.title.startsWith('Octavia:'));
}

function requestMuting(user, mutedAlertTypes) {
  return user.api.put('/me/notification-settings').send({ mutedAlertTypes });
}

describe('a crash', () => {
  it('reaches the owner, the feed and the emergency contact', async () => {
    const { owner, car, reportEvent, listAlerts } = await connectAlertingCar();
    const phone = await registerTestPhone(owner);
    const contact = await createTestContact(owner, car);

    const { id } = await reportEvent('crash');
    await waitForDeliveries(car);

    expect(phone.listPushes()).toEqual([
      {
        id,
        title: 'Octavia: Crash detected',
        body: "Try to reach the driver. If you can't, call 112.\n8 Jan, 12:00 UTC · Position: 50.08000, 14.42000",
        channel: 'crash',
        target: { screen: 'alert', carId: car.id, alertId: id },
      },
    ]);
    expect(await listAlerts()).toMatchObject([
      {
        lat: 50.08,
        lon: 14.42,
        emergency: { contactCount: 1, notifiedContactCount: 1 },
      },
    ]);
    expect(listAlertMails(contact.email)).toHaveLength(1);
  });

  it('mails a contact the car, the local time, the coordinates and a map link', async () => {
    const owner = await createTestUser({ displayName: 'Anna' });
    const { car, reportEvent } = await connectAlertingCar(
      await pairTestCar({ owner, timeZone: 'Europe/Prague' })
    );
    const contact = await createTestContact(owner, car);

    await reportEvent('crash');
    await waitForDeliveries(car);

    expect(listAlertMails(contact.email)[0].text.split('\n\n')).toEqual([
      "Try to reach the driver. If you can't, call 112.",
      'Position: 50.08000, 14.42000',
      'Time: 8 Jan, 13:00 CET',
      'Car: Škoda Octavia (4AX 2291)',
      `Owner: Anna (${owner.email})`,
      'Open map:\nhttps://www.openstreetmap.org/?mlat=50.08000&mlon=14.42000&zoom=17',
      "The car's owner has listed you as an emergency contact.",
      'This message is automatic. Fobless does not call the emergency services.',
    ]);
  });

  it("starts an SMS with the event and the coordinates, in the contact's language", async () => {
    const { owner, car, reportEvent } = await connectAlertingCar();
    await createTestContact(owner, car, {
      phone: '+420601123456',
      locale: 'cs',
    });

    await reportEvent('crash');
    await waitForDeliveries(car);

    const [{ text }] = server.outbox.listMessages('sms', '+420601123456');
    expect(text.split('\n')[0]).toBe(
      'Zjištěna nehoda. Poloha: 50.08000, 14.42000'
    );
  });

  it('sends one email to an address in two contacts, and counts both as notified', async () => {
    const { owner, car, reportEvent, listAlerts } = await connectAlertingCar();
    const email = generateTestEmail();
    await createTestContact(owner, car, { email });
    await createTestContact(owner, car, { email: email.toUpperCase() });

    await reportEvent('crash');
    await waitForDeliveries(car);

    expect(listAlertMails(email)).toHaveLength(1);
    expect(await listAlerts()).toMatchObject([
      { emergency: { notifiedContactCount: 2 } },
    ]);
  });

  it('reports that the assistance desk was reached', async () => {
    const { car, reportEvent, listAlerts } = await connectAlertingCar();

    await reportEvent('crash');
    await waitForDeliveries(car);

    expect(await listAlerts()).toMatchObject([
      { emergency: { assistanceDeskState: 'sent' } },
    ]);
  });

  it.each([
    ['lacks viewLocation', { permissions: ['lock'] }],
    ['has no booking', { requiresBooking: true }],
  ])(
    'is pushed without the position to a driver who %s',
    async (_reason, access) => {
      const { car, reportEvent } = await connectAlertingCar();
      const phone = await registerTestPhone(
        await createTestDriver(car, access)
      );

      await reportEvent('crash');

      expect((await phone.waitForPush()).body).not.toContain('50.08');
    }
  );

  it("is pushed in the user's language", async () => {
    const { car, reportEvent } = await connectAlertingCar();
    const phone = await registerTestPhone(
      await createTestDriver(car, { locale: 'pl' })
    );

    await reportEvent('crash');

    expect((await phone.waitForPush()).title).toBe('Octavia: Wykryto wypadek');
  });

  it('lists each delivery for the owner', async () => {
    const owner = await createTestUser({ displayName: 'Anna' });
    const { car, reportEvent } = await connectAlertingCar(
      await pairTestCar({ owner })
    );
    await registerTestPhone(owner);
    await createTestContact(owner, car, { phone: '+420601000001' });
    const { id } = await reportEvent('crash');
    await waitForDeliveries(car);

    const { body } = await owner.api.get(`/alerts/${id}/deliveries`);

    expect(body.items).toMatchObject([
      { recipientType: 'assistanceDesk', channel: 'mail', state: 'sent' },
      {
        recipientType: 'contact',
        recipientName: 'Mum',
        address: '+420601000001',
      },
      { recipientType: 'user', recipientName: 'Anna', channel: 'mail' },
      { recipientType: 'user', channel: 'push', address: null },
    ]);
  });

  it('cannot be muted', async () => {
    const response = await requestMuting(await createTestUser(), ['crash']);

    expect(getError(response)).toMatchObject({
      status: 400,
      fields: { 'mutedAlertTypes.0': 'invalid' },
    });
  });
});

describe('a break-in', () => {
  it('is mailed to the owner and not to contacts', async () => {
    const { owner, car, reportEvent } = await connectAlertingCar();
    const contact = await createTestContact(owner, car);

    await reportEvent('breakIn');
    await waitForDeliveries(car);

    expect(listAlertMails(owner.email)).toMatchObject([
      { title: 'Octavia: Break-in detected' },
    ]);
    expect(listAlertMails(contact.email)).toEqual([]);
  });

  it('is mailed to an unconfirmed address without the plate and the position', async () => {
    const owner = await createTestUser({ isEmailConfirmed: false });
    const { car, reportEvent } = await connectAlertingCar(
      await pairTestCar({ owner })
    );

    await reportEvent('breakIn');
    await waitForDeliveries(car);

    expect(listAlertMails(owner.email)[0].text.split('\n\n')).toEqual([
      "Don't confront anyone. If it is a theft, call the police.",
      'Time: 8 Jan, 12:00 UTC',
    ]);
  });

  it.each([
    ['has effective access', 1, {}, []],
    ['has no booking', 0, { requiresBooking: true }, []],
    ['muted break-ins', 0, {}, ['breakIn']],
    ['muted another type', 1, {}, ['tow']],
  ])(
    'gives a driver who %s a push count of %i',
    async (_case, expectedCount, access, mutedTypes) => {
      const { car, reportEvent } = await connectAlertingCar();
      const driver = await createTestDriver(car, access);
      const phone = await registerTestPhone(driver);
      await requestMuting(driver, mutedTypes).expect(200);

      await reportEvent('breakIn');
      await waitForDeliveries(car);

      expect(phone.listPushes()).toHaveLength(expectedCount);
    }
  );
});
