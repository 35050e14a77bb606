import { MINUTE_MS } from '@fobless/shared';
import { defineScreenshots } from '../support/screenshots';

const SLOW_UNIT_TIMING = { ackDelayMs: 0, resultDelayMs: 2500 };

defineScreenshots(
  'car list and details',
  async ({ phone, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    await phone.launchApp((await signInSeedUser('owner')).user);
    await phone.getText('Octavia').waitFor();
    await captureScreen('car-list');

    await phone.tapText('Octavia');
    await captureScreen('dashboard');
    await phone.getText(t('status.odometer')).scrollIntoViewIfNeeded();
    await captureScreen('dashboard-status');
    await phone.getText(t('cars.details.title')).scrollIntoViewIfNeeded();
    await captureScreen('dashboard-scrolled');

    await phone.tapText(t('cars.details.title'));
    await captureScreen('car-details');
    await phone.tapButton(t('cars.details.edit'));
    await captureScreen('edit-car');
    await phone.tapButton(new RegExp(`^${t('cars.fields.currency')}:`));
    await captureScreen('edit-car-currency');
    await phone.tapText('PLN');
    await phone.tapButton(new RegExp(`^${t('cars.fields.timeZone')}:`));
    await phone.fillFields({ [t('cars.timeZoneSearch.label')]: 'Brno' });
    await captureScreen('edit-car-time-zone-no-match');
    await phone.fillFields({ [t('cars.timeZoneSearch.label')]: 'wa' });
    await captureScreen('edit-car-time-zone');
    await phone.tapText(t('cars.cities.Warsaw'));
    await captureScreen('edit-car-costs');
    await phone.fillFields({ [t('cars.fields.name')]: 'Family car' });
    await phone.goBack();
    await captureScreen('edit-car-discard');
  }
);

defineScreenshots(
  'car list without data',
  async ({ page, phone, backend, captureScreen }) => {
    const heldRoutes = [];
    await page.route('**/api/cars?*', route => heldRoutes.push(route));
    await phone.launchApp(await backend.createUser());
    await phone.getByRole('progressbar').waitFor();
    await captureScreen('car-list-loading');

    await page.route('**/api/cars?*', route => route.abort());
    await Promise.all(heldRoutes.map(route => route.abort()));
    await phone.getText(phone.t('common.loadFailed')).waitFor();
    await captureScreen('car-list-error');
  }
);

defineScreenshots(
  'dashboard states',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar({
      status: {
        locked: false,
        lightsOn: true,
        doors: { fl: false, fr: true, rl: false, rr: false, trunk: false },
      },
    });
    await phone.launchApp(owner, car);
    await phone.getText(t('dashboard.banners.unlockedParked')).waitFor();
    await captureScreen('dashboard-unlocked');

    await phone.tapButton(t('commands.types.lock.label'));
    await phone.getText(t('commands.explanation.doorOpen')).waitFor();
    await captureScreen('command-failed');
    await phone.tapButton(t('common.close'));

    const doors = { fl: true, fr: true, rl: true, rr: true, trunk: true };
    await backend.sendRecord(car, {
      status: {
        engineOn: true,
        hazardsOn: true,
        immobilized: true,
        fuelPct: 9,
        doors,
      },
    });
    await phone.getText(t('dashboard.banners.runningWithoutDriver')).waitFor();
    await captureScreen('dashboard-all-warnings');
  }
);

defineScreenshots(
  'offline and stale',
  async ({ phone, backend, captureScreen }) => {
    await backend.setClockOffset(-27 * MINUTE_MS);
    const { owner, car } = await backend.pairCar({
      tier: 'basic',
      details: { name: 'The old family estate from grandfather', color: 'red' },
    });
    await phone.launchApp(owner, car);
    await phone.setSwitch('online', false);
    await captureScreen('dashboard-offline-stale');
    await phone.tapButton(car.name);
    await captureScreen('car-list-offline-stale');
  }
);

defineScreenshots('commands', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const { owner, car } = await backend.pairCar({
    timing: SLOW_UNIT_TIMING,
  });
  await phone.launchApp(owner, car);

  await phone.tapButton(t('commands.types.unlock.label'));
  await phone.getText(t('commands.confirmedByCar')).waitFor();
  await captureScreen('command-done');

  await phone.tapButton(t('commands.climate'));
  await captureScreen('command-climate');
  await phone.tapText(t('commands.types.heater.label'));
  await captureScreen('command-confirm-heater');
  await phone.tapButton(t('commands.types.heater.confirm'));
  await phone.tapButton(t('common.close'));
  await phone.getText(t('commands.types.heater.done')).waitFor();
  await captureScreen('command-toast');
  await phone.dismissToast();

  await backend.runSimulatorAction(car, 'offline');
  await phone.tapButton(t('commands.types.siren.label'));
  await captureScreen('command-confirm-siren');
  await phone.tapButton(t('commands.types.siren.confirm'));
  await captureScreen('command-queued');
  await backend.setClockOffset(MINUTE_MS);
  await phone.getText(t('commands.outcome.timeout')).waitFor();
  await captureScreen('command-timeout');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('commands.types.immobilize.label'));
  await captureScreen('command-confirm-immobilize');
  const commandCreated = phone.page.waitForResponse('**/commands');
  await phone.tapButton(t('commands.types.immobilize.confirm'));
  await commandCreated;
  await backend.setClockOffset(2 * MINUTE_MS);
  await phone.getText(t('commands.explanation.immobilizePending')).waitFor();
  await phone.tapButton(t('common.close'));
  await phone
    .getText(t('dashboard.banners.immobilizePending'))
    .scrollIntoViewIfNeeded();
  await captureScreen('dashboard-immobilize-pending');
  await phone
    .getText(t('dashboard.immobilizerStates.pending'))
    .scrollIntoViewIfNeeded();
  await captureScreen('dashboard-immobilize-pending-row');
});

defineScreenshots('start permit', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const { owner, car } = await backend.pairCar({
    details: { isStartPermitRequired: true },
    timing: SLOW_UNIT_TIMING,
  });
  await phone.launchApp(owner, car);
  await phone.getText(t('dashboard.permitRequired')).scrollIntoViewIfNeeded();
  await captureScreen('dashboard-permit-required');

  await phone.tapButton(t('commands.types.startPermit.label'));
  await captureScreen('command-progress');
  await phone.getText(t('commands.types.startPermit.effect')).waitFor();
  await phone.tapButton(t('common.close'));
  await captureScreen('dashboard-permit-valid');
});

defineScreenshots(
  'deleting a car',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar();
    await phone.launchApp(owner, car);
    await phone.tapText(t('cars.details.title'));
    await phone.tapButton(t('cars.delete.action'));
    await captureScreen('delete-car');
    await phone.tapButton(t('cars.delete.confirm'));
    await phone.getText(t('cars.deleted.title')).waitFor();
    await captureScreen('car-deleted');
  }
);
