import {
  addDriver,
  createBooking,
  createRelativeSlot,
  createRentalOptions,
} from '@fobless/dev/src/testing/sharing';
import { HOUR_MS } from '@fobless/shared';
import { expect, test } from '../support/fixtures';

test('check 6: a driver invited with the lock permission can only lock and unlock', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  const driver = await backend.createUser({ displayName: 'Tomáš Novák' });
  await phone.launchApp(owner, car);
  await phone.tapText('Users & permissions');
  await phone.tapButton('Invite someone');
  await phone.fillFields({ Email: driver.email });
  for (const name of ['Start the car', 'See location', 'Use hazard lights']) {
    await phone.getByRole('switch', name).uncheck();
  }
  await phone.tapButton('Send invite');
  await phone.getText('Sent just now').waitFor();

  await phone.launchApp(driver);
  await phone.tapButton('Accept');
  await phone.tapText('Octavia');

  await expect(phone.getButton('Lock')).toBeEnabled();
  await expect(phone.getButton('Unlock')).toBeEnabled();
  for (const name of ['Hazards', 'Start permit', 'Climate', 'Siren']) {
    await expect(phone.getButton(name)).toBeDisabled();
  }
  await expect(phone.getButton('Immobilize')).toHaveCount(0);
});

test("check 7: Unlock after a renter's validTo is refused, and the car leaves the list", async ({
  page,
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  const { driver: renter } = await addDriver(
    backend,
    owner,
    car,
    createRentalOptions(createRelativeSlot(0, 60))
  );
  // Only a phone with a slow clock and without events still offers Unlock after the end.
  await page.routeWebSocket('**/events', () => undefined);
  const carListResponse = page.waitForResponse(/\/cars\?/);
  await phone.launchApp(renter, car);
  await carListResponse;
  await backend.setClockOffset(2 * HOUR_MS);

  await phone.tapButton('Unlock');

  await expect(
    phone.getText('Your access to this car has ended.')
  ).toBeVisible();
  await phone.tapButton('Close');
  await expect(phone.getText('Your rental has ended')).toBeVisible();
  await expect(phone.getButton(/4AX 2291/)).toHaveCount(0);
});

test('check 8: a booking from 11:00 to 13:00 conflicts with one from 10:00 to 12:00, and is not saved', async ({
  page,
  phone,
  backend,
}) => {
  await phone.setTime('2027-01-08T09:41:00+01:00');
  const { owner, car } = await backend.pairCar();
  const { driver } = await addDriver(backend, owner, car);
  // Without events the form cannot know of the other booking, so the server has to refuse.
  await page.routeWebSocket('**/events', () => undefined);
  await phone.launchApp(owner, car);
  const calendarResponse = page.waitForResponse(/\/bookings\?(?!.*&to=)/);
  await phone.tapText('Bookings');
  await phone.tapButton('Book from 11:00');
  await calendarResponse;
  await createBooking(backend, driver, {
    carId: car.id,
    startAt: '2027-01-08T10:00:00+01:00',
    endAt: '2027-01-08T12:00:00+01:00',
  });

  await phone.tapButton('End: Today, 12:00');
  await phone.getByRole('radio', 'Hour 13').click();
  await phone.tapButton('Book');

  await expect(phone.getByRole('alert')).toHaveText(
    /Tomáš Novák has the car\s*10:00–\u206012:00\s+Next free: 12:00–\u206014:00/
  );
  const { items } = await backend.callApi(
    owner,
    'GET',
    `/bookings?carId=${car.id}`
  );
  expect(items).toHaveLength(1);
});

test('check 10: only the owner of an immobilized car sees Release', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar({
    status: { immobilized: true },
  });
  const { driver } = await addDriver(backend, owner, car);

  await phone.launchApp(driver, car);
  await expect(phone.getText('The owner has blocked starting')).toBeVisible();
  await expect(phone.getButton('Release')).toHaveCount(0);

  await phone.launchApp(owner, car);
  await expect(phone.getButton('Release')).toBeEnabled();
});

test('a booking from 01:30 to 03:30 on the day the clocks go forward is drawn one hour long', async ({
  phone,
  backend,
}) => {
  await phone.setTime('2027-03-28T00:10:00+01:00');
  const { owner, car } = await backend.pairCar();
  await createBooking(backend, owner, {
    carId: car.id,
    startAt: '2027-03-28T01:30:00+01:00',
    endAt: '2027-03-28T03:30:00+02:00',
  });
  await phone.launchApp(owner, car);

  await phone.tapText('Bookings');

  const block = await phone
    .getButton(/^Anna Nováková · 0?1:30–\u20600?3:30/)
    .boundingBox();
  const hourRow = await phone.getButton(/^Book from 0?1:00/).boundingBox();
  expect(block.height).toBe(hourRow.height);
  expect(block.y).toBe(hourRow.y + hourRow.height / 2);
  await expect(phone.getButton(/^Book from/)).toHaveCount(23);
});

test('a rental ends on time on a phone without a connection', async ({
  page,
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  const slot = createRelativeSlot(0, 60);
  const { driver: renter } = await addDriver(
    backend,
    owner,
    car,
    createRentalOptions(slot)
  );
  await phone.launchApp(renter, car);
  await phone.getByRole('heading', 'Locked').waitFor();
  await phone.setSwitch('online', false);

  await page.clock.setSystemTime(slot.endAt);

  await expect(phone.getText('Your rental has ended')).toBeVisible();
  await expect(phone.getText(owner.email)).toBeVisible();
});
