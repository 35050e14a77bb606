import { addDriver, createBooking } from '@fobless/dev/src/testing/sharing';
import { driveShortTrip, driveTrip } from '@fobless/dev/src/testing/trips';
import { HOUR_MS, MINUTE_MS } from '@fobless/shared';
import { defineScreenshots } from '../support/screenshots';

function openTab(phone, key) {
  return phone.getByRole('tab', new RegExp(phone.t(key))).click();
}

function openUnknownTrip(phone) {
  return phone.getText(phone.t('trips.driver.unknown')).click();
}

async function scrollDown(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

async function launchSeedCar({ phone, signInSeedUser }, role) {
  const { user, cars } = await signInSeedUser(role);
  await phone.launchApp(
    user,
    cars.find(car => car.name === 'Octavia')
  );
}

defineScreenshots(
  'trips',
  async ({ page, phone, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    await launchSeedCar({ phone, signInSeedUser }, 'owner');
    await phone
      .getText(new RegExp(t('trips.range', { distance: '' })))
      .waitFor();
    await captureScreen('dashboard-range');
    await openTab(phone, 'trips.title');
    await phone.getByRole('radio', t('trips.figures.distance')).waitFor();
    await captureScreen('trips');

    await phone.getByRole('radio', t('trips.units.consumption')).click();
    await phone.getByRole('radio', /–/).nth(4).click();
    await captureScreen('trips-consumption');
    await phone.getByRole('radio', t('trips.figures.distance')).click();
    for (const interval of ['month', 'year']) {
      await phone.getByRole('radio', t(`trips.intervals.${interval}`)).click();
      await captureScreen(`trips-${interval}`);
    }
    await phone
      .getByRole('radio', /^\d{4}:/)
      .first()
      .click();
    await captureScreen('trips-empty-period');
    await phone.tapButton(t('trips.statistics.showAll'));

    await phone.tapButton(t('trips.export.title'));
    await captureScreen('logbook-export');
    await phone.goBack();

    await scrollDown(page, 700);
    await captureScreen('trips-scrolled');
    await phone
      .getButton(new RegExp(t('trips.purpose.set')))
      .first()
      .click();
    await captureScreen('trip-purpose');
  }
);

defineScreenshots(
  'trips states',
  async ({ page, phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar({
      details: { fuelPricePerLitre: null },
    });
    const heldRoutes = [];
    const tripRequests = /\/api\/.*(trips|statistics)\?/;
    await page.route(tripRequests, route => heldRoutes.push(route));
    await phone.launchApp(owner, car);
    await openTab(phone, 'trips.title');
    await captureScreen('trips-loading');

    await page.route(tripRequests, route => route.abort());
    await Promise.all(heldRoutes.map(route => route.abort()));
    await phone.getText(t('common.loadFailed')).waitFor();
    await captureScreen('trips-error');

    await page.unroute(tripRequests);
    await phone.tapButton(t('common.tryAgain'));
    await phone.getText(t('trips.empty.title')).waitFor();
    await captureScreen('trips-empty');

    await driveTrip(backend, owner, car);
    await backend.runSimulatorAction(car, 'connectPhone', {
      email: owner.email,
    });
    await backend.sendRecord(car, { status: { engineOn: true } });
    await backend.sendRecord(car, {
      status: { odometerKm: car.status.odometerKm + 101.2 },
      recordedAt: new Date(Date.now() + MINUTE_MS),
    });
    await phone.getText(t('trips.current.title')).waitFor();
    await captureScreen('trips-in-progress');

    await phone.setSwitch('online', false);
    await captureScreen('trips-offline');
  }
);

defineScreenshots(
  'trip details',
  async ({ page, phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car);
    await backend.setClockOffset(-2 * HOUR_MS);
    await createBooking(backend, driver, {
      carId: car.id,
      startAt: new Date(Date.now() - 2 * HOUR_MS),
      endAt: new Date(Date.now() + HOUR_MS),
    });
    await backend.setClockOffset(0);
    const previousTrip = await driveTrip(backend, owner, car);
    await backend.callApi(owner, 'PATCH', `/trips/${previousTrip.id}`, {
      driverUserId: owner.id,
      destination: 'Vinohrady',
    });
    await driveTrip(backend, owner, car);
    const heldRoutes = [];
    await page.route(/\/drivers/, route => heldRoutes.push(route));
    await phone.launchApp(owner, car);
    await openTab(phone, 'trips.title');
    await openUnknownTrip(phone);
    await phone.getText(t('trips.edit.action')).waitFor();
    await captureScreen('trip-suggestions');

    await phone.tapText(t('trips.driver.change'));
    await captureScreen('trip-driver-loading');
    await page.route(/\/drivers/, route => route.continue());
    await Promise.all(heldRoutes.map(route => route.continue()));
    await phone.getByRole('radio', /Tomáš/).waitFor();
    await captureScreen('trip-driver');
    await phone.getByRole('radio', /Tomáš/).click();
    await phone.getByRole('radio', t('trips.purposes.business')).click();
    await phone.tapText(t('trips.edit.action'));
    await captureScreen('trip-edit');
    await phone.tapButton(/Vinohrady/);
    await phone.fillFields({
      [t('trips.fields.destination')]: 'Tylova 57, Plzeň',
      [t('trips.fields.note')]: 'Site survey for the new warehouse roof',
    });
    await phone.tapButton(t('common.save'));
    await phone.getText(t('trips.history.title')).waitFor();
    await captureScreen('trip-details');
    await scrollDown(page, 2000);
    await captureScreen('trip-history');
  }
);

defineScreenshots(
  'trips of a driver',
  async ({ phone, backend, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    await launchSeedCar({ phone, signInSeedUser }, 'bookingOnlyDriver');
    await openTab(phone, 'trips.title');
    await captureScreen('trips-limited-access');

    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car);
    await driveShortTrip(backend, owner, car);
    await phone.launchApp(driver, car);
    await openTab(phone, 'trips.title');
    await openUnknownTrip(phone);
    await phone.getButton(t('trips.claim.action')).waitFor();
    await captureScreen('trip-unclaimed');
    await phone.tapButton(t('trips.claim.action'));
    await captureScreen('trip-claim');
  }
);

defineScreenshots('usage', async ({ phone, signInSeedUser, captureScreen }) => {
  const { t } = phone;
  await launchSeedCar({ phone, signInSeedUser }, 'owner');
  await openTab(phone, 'bookings.tab');
  await phone.getByRole('radio', t('bookings.segments.usage')).click();
  await phone.tapButton(t('trips.usage.previousMonth'));
  await phone.getText(t('trips.usage.method')).waitFor();
  await captureScreen('usage');

  await phone.tapButton(new RegExp(t('trips.driver.assign'), 'i'));
  await captureScreen('assign-trips');
  await phone.tapText(t('trips.driver.assign'));
  await captureScreen('assign-trips-driver');
  await phone.getByRole('radio', t('trips.driver.unknown')).click();
  await phone.goBack();

  for (let monthCount = 0; monthCount < 3; monthCount++) {
    await phone.tapButton(t('trips.usage.previousMonth'));
  }
  await captureScreen('usage-empty');
  await phone.setSwitch('online', false);
  await phone.tapButton(t('trips.usage.previousMonth'));
  await captureScreen('usage-offline');
});

defineScreenshots(
  'driver recognition',
  async ({ phone, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    await phone.launchApp((await signInSeedUser('owner')).user);
    await phone.tapButton(t('settings.title'));
    await phone.getByRole('switch', t('trips.recognition.toggle')).click();
    await phone.setSwitch('bluetoothScan', false);
    await phone.tapButton(/^Octavia/);
    await captureScreen('recognition-scan-failed');
    await phone.setSwitch('bluetoothScan', true);
    await phone.tapButton(t('common.tryAgain'));
    await captureScreen('recognition-scan');
    await phone.tapButton(/Fobless unit/);
    const toast = phone.getText(t('trips.enrol.saved'));
    await toast.waitFor();
    await toast.waitFor({ state: 'hidden' });
    await captureScreen('recognition');

    await phone.setSwitch('bluetooth', false);
    await captureScreen('recognition-bluetooth-off');
    await phone.setSwitch('bluetoothPermission', false);
    await phone.tapButton(/Octavia/);
    await captureScreen('recognition-denied');
    await phone.goBack();
    await phone.goBack();
    await captureScreen('settings-recognition-denied');
  }
);

defineScreenshots(
  'trips with long texts',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    // Names with the same letters get the same colour.
    const owner = await backend.createUser({
      displayName: 'Maximiliane Wolkenstein-Brzęczyszczykiewicz',
    });
    const { car } = await backend.pairCar({
      owner,
      details: { currency: 'HUF', fuelPricePerLitre: 629.9 },
    });
    const { driver } = await addDriver(backend, owner, car, {
      displayName: 'Wolkenstein-Brzęczyszczykiewicz Maximiliane',
    });
    for (const { id: driverUserId } of [driver, owner]) {
      const trip = await driveTrip(backend, owner, car, {
        distanceKm: 234.5,
        fuelLitres: 16.25,
      });
      await backend.callApi(owner, 'PATCH', `/trips/${trip.id}`, {
        driverUserId,
        origin: 'Logistics centre, gate 4, Průmyslová 1472/11, Praha-Hostivař',
        destination: 'Regional office, Náměstí Svobody 21, Brno',
      });
      // Leaves an odometer gap before the next trip.
      await backend.sendRecord(car, {
        status: { odometerKm: trip.endKm + 1.5 },
      });
    }
    await phone.launchApp(owner, car);

    await openTab(phone, 'bookings.tab');
    await phone.getByRole('radio', t('bookings.segments.usage')).click();
    await captureScreen('usage-long-texts');
    await openTab(phone, 'trips.title');
    await phone.getText(t('trips.purpose.set')).scrollIntoViewIfNeeded();
    await captureScreen('trips-long-texts');
    await phone.tapButton(/^Maximiliane/);
    await captureScreen('trip-long-texts');
    await phone.getText(t('trips.edit.action')).scrollIntoViewIfNeeded();
    await captureScreen('trip-odometer-gap');
  }
);
