import { driveShortTrip, driveTrip } from '@fobless/dev/src/testing/trips';
import { HOUR_MS } from '@fobless/shared';
import { expect, test } from '../support/fixtures';

test('check 11: a trip of 100 km on 6.5 L shows 6.5 L/100 km', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  await driveTrip(backend, owner, car, { distanceKm: 100, fuelLitres: 6.5 });
  await phone.launchApp(owner, car);

  await phone.getByRole('tab', /Trips/).click();
  await phone.tapButton(/^Unknown/);

  await expect(phone.getByRole('group', /^Consumption/)).toContainText(
    '6.5 L/100 km'
  );
});

test('a connection made offline names the driver after the app restarts', async ({
  page,
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  // The connection made at enrolment must be too old to name the driver.
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  await phone.launchApp(owner, car);
  await phone.tapButton('Settings');
  await phone.getByRole('switch', 'Recognise me as driver').click();
  await phone.tapText('Not set up');
  await phone.tapText('Fobless unit');
  await phone.getText(/connected just now/).waitFor();
  await phone.setSwitch('nearCar', false);
  await phone.setSwitch('online', false);
  await page.clock.setSystemTime(Date.now());

  await phone.setSwitch('nearCar', true);
  const trip = await driveShortTrip(backend, owner, car);
  await phone.setSwitch('nearCar', false);
  await page.reload();
  await phone.setSwitch('online', true);
  await phone.getByRole('tab', /Trips/).click();

  expect(trip.driverName).toBeNull();
  await expect(phone.getButton(/^Anna Nováková/)).toBeVisible();
});
