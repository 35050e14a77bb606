import {
  addDriver,
  createBooking,
  createRentalOptions,
} from '@fobless/dev/src/testing/sharing';
import { defineScreenshots } from '../support/screenshots';

function createSlot(start, end) {
  return {
    startAt: `2027-01-${start}:00+01:00`,
    endAt: `2027-01-${end}:00+01:00`,
  };
}

/** Arranges a Friday morning whose week has a booking in each state. */
async function arrangeBusyWeek(phone, backend) {
  await phone.setTime('2027-01-08T06:00:00+01:00');
  const { owner, car } = await backend.pairCar();
  const { driver } = await addDriver(backend, owner, car);
  const { driver: requester } = await addDriver(backend, owner, car, {
    displayName: 'Eliška Nováková',
    permissions: ['lock', 'start'],
    requiresBooking: true,
  });
  await addDriver(
    backend,
    owner,
    car,
    createRentalOptions(createSlot('08T14:00', '08T16:30'))
  );
  const [cancelledBooking] = await Promise.all(
    [
      [driver, '08T13:00', '08T14:00'],
      [owner, '08T08:00', '08T08:20'],
      [driver, '08T09:00', '08T11:00'],
      [requester, '08T11:30', '08T13:00'],
      [owner, '09T16:00', '11T18:00'],
    ].map(([user, start, end]) =>
      createBooking(backend, user, { carId: car.id, ...createSlot(start, end) })
    )
  );
  await backend.callApi(driver, 'PATCH', `/bookings/${cancelledBooking.id}`, {
    state: 'cancelled',
  });
  await phone.setTime('2027-01-08T09:56:00+01:00');
  return { owner, driver, requester, car };
}

defineScreenshots(
  'bookings for the owner',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await arrangeBusyWeek(phone, backend);
    await phone.launchApp(owner, car);
    await phone.tapText(t('bookings.tab'));
    await captureScreen('bookings-calendar');

    await phone.tapButton(/^Eliška/);
    await captureScreen('bookings-request');
    await phone.tapButton(t('bookings.move'));
    await captureScreen('bookings-move');
    await phone.tapButton(new RegExp(`^${t('bookings.form.start')}:`));
    await captureScreen('bookings-picker');

    await phone.launchApp(owner, car);
    await phone.tapText(t('bookings.tab'));
    // A booking covers the second half of this hour.
    await phone
      .getButton(t('bookings.bookFrom', { time: '11:00' }))
      .click({ position: { x: 10, y: 10 } });
    await phone.getButton(t('bookings.conflict.use')).waitFor();
    await captureScreen('bookings-conflict');
    await phone.tapText(t('sharing.roles.driver'));
    await captureScreen('bookings-choose-driver');
    await phone.getByRole('radio', 'Tomáš Novák').click();
    await phone.tapButton(t('bookings.conflict.use'));
    await captureScreen('bookings-new');
    await phone.tapButton(t('bookings.form.book'));
    await phone.dismissToast();

    await phone.tapText('10');
    await phone.getText('14:00').scrollIntoViewIfNeeded();
    await captureScreen('bookings-several-days');
    await phone.setSwitch('online', false);
    await phone.tapText('9');
    await captureScreen('bookings-offline');
    await phone.tapButton(t('bookings.nextWeek'));
    await captureScreen('bookings-error');
  }
);

defineScreenshots(
  'bookings for drivers',
  async ({ page, phone, backend, captureScreen }) => {
    const { t } = phone;
    const { driver, requester, car } = await arrangeBusyWeek(phone, backend);
    await phone.launchApp(requester, car);
    await phone.getButton(t('bookings.bookCar')).waitFor();
    await captureScreen('bookings-driver-without-booking');
    await phone.tapText(t('sharing.yourAccess'));
    await captureScreen('bookings-driver-access');
    await phone.goBack();
    await phone.tapButton(t('bookings.bookCar'));
    await captureScreen('bookings-new-request');

    await phone.launchApp(driver, car);
    await phone.tapText(t('bookings.youHaveCar'));
    await phone.getButton(t('bookings.end.booking.action')).waitFor();
    await captureScreen('bookings-active');

    await page.route('**/api/bookings?*', () => undefined);
    await phone.launchApp(driver, car);
    await phone.tapText(t('bookings.tab'));
    await captureScreen('bookings-loading');
  }
);
