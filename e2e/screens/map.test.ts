import { raiseTestAlert } from '@fobless/dev/src/testing/alerts';
import { addDriver } from '@fobless/dev/src/testing/sharing';
import { defineScreenshots } from '../support/screenshots';

async function dragPointer({ mouse }, from, to) {
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 8 });
  await mouse.up();
}

defineScreenshots(
  'finding the car',
  async ({ page, phone, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    const { user, cars } = await signInSeedUser('owner');
    const car = cars.find(({ name }) => name === 'Octavia');
    await phone.launchApp(user, car);
    await phone.tapText(t('map.title'));
    await phone.getButton(t('map.walk.start')).waitFor();
    await captureScreen('map');

    await phone.tapButton(t('map.walk.start'));
    await captureScreen('map-walk');

    await dragPointer(page, { x: 100, y: 200 }, { x: 190, y: 240 });
    await captureScreen('map-panned');
    await phone.tapButton(t('map.recentre'));

    await page.evaluate(
      ({ lat, lon }) =>
        window.simulatedPhone.geolocation.setPosition({
          lat: lat - 0.0001,
          lon,
        }),
      car.status
    );
    await captureScreen('map-arrived');
    await phone.tapButton(t('map.walk.end'));

    await phone.setSwitch('location', false);
    await captureScreen('map-location-denied');

    await phone.setSwitch('location', true);
    await phone.setSwitch('mapsKey', false);
    await page.reload();
    await phone.tapText(t('map.title'));
    await phone.tapButton(t('map.walk.start'));
    await captureScreen('map-without-key');

    await phone.setSwitch('mapsKey', true);
    await phone.setSwitch('online', false);
    await phone.tapButton(t('map.walk.end'));
    await captureScreen('map-offline');

    const heading = phone.getByRole('heading', car.name);
    await heading.scrollIntoViewIfNeeded();
    const { x, y } = await heading.boundingBox();
    await dragPointer(page, { x, y: y - 12 }, { x, y: y + 250 });
    await captureScreen('map-sheet-collapsed');
  }
);

defineScreenshots(
  'map without a position',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar({
      status: { lat: 0, lon: 0 },
    });
    await phone.launchApp(owner, car);
    await phone.tapText(t('map.title'));
    await captureScreen('map-no-position');

    await raiseTestAlert(backend, { owner, car }, 'tow');
    await phone.page.getByLabel('Notification').click();
    await phone.getText(t('alerts.position.none')).waitFor();
    await captureScreen('map-alert-no-position');

    const termsByScreenName = {
      'map-not-permitted': { permissions: ['lock'] },
      'map-not-effective': { requiresBooking: true },
    };
    for (const [screenName, terms] of Object.entries(termsByScreenName)) {
      const { driver } = await addDriver(backend, owner, car, terms);
      await phone.launchApp(driver, car);
      await phone.tapText(t('map.title'));
      await captureScreen(screenName);
    }
  }
);
