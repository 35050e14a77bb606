import {
  addDriver,
  createRelativeSlot,
  createRentalOptions,
  inviteUser,
} from '@fobless/dev/src/testing/sharing';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots(
  'users and invites',
  async ({ phone, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    await phone.launchApp((await signInSeedUser('owner')).user);
    await phone.getButton(t('sharing.accept')).waitFor();
    await captureScreen('sharing-invite-card');

    await phone.tapText('Octavia');
    await phone.getText(t('sharing.activity.title')).scrollIntoViewIfNeeded();
    await captureScreen('sharing-dashboard-section');
    await phone.tapText(t('sharing.users.title'));
    await captureScreen('sharing-users');

    await phone.tapText('Eliška Nováková');
    await captureScreen('sharing-driver');
    await phone.tapButton(t('sharing.remove.revoke.action'));
    await captureScreen('sharing-revoke');
    await phone.tapButton(t('common.cancel'));
    await phone.tapButton(t('sharing.details.edit'));
    await phone.getByRole('switch', t('sharing.form.validTo.switch')).click();
    await captureScreen('sharing-edit');
    await phone.goBack();
    await phone.tapButton(t('common.discard.confirm'));
    await phone.goBack();

    await phone.tapText('petra@example.com');
    await captureScreen('sharing-open-invite');
    await phone.goBack();
    await phone.tapText('Marek Kovář');
    await captureScreen('sharing-rental-finished');
    await phone.goBack();

    await phone.tapButton(t('sharing.users.invite'));
    await phone.fillFields({ [t('sharing.form.email')]: 'petra@example.com' });
    await captureScreen('sharing-invite');
    await phone.tapButton(t('sharing.form.send'));
    await phone.getText(t('errors.fields.alreadyInvited')).waitFor();
    await phone.tapText(t('sharing.form.oneTimeRenter'));
    await phone.tapText(t('bookings.form.end'));
    await captureScreen('sharing-invite-renter');
  }
);

defineScreenshots(
  'users without data',
  async ({ page, phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar();
    await phone.launchApp(owner, car);
    await phone.tapText(t('sharing.activity.title'));
    await captureScreen('sharing-activity-empty');
    await phone.goBack();

    await phone.setSwitch('online', false);
    await phone.tapText(t('sharing.users.title'));
    await captureScreen('sharing-users-offline');
    await phone.setSwitch('online', true);
    await phone.getText(t('sharing.users.emptyTitle')).waitFor();
    await captureScreen('sharing-users-empty');

    await page.route('**/api/access?carId=*', () => undefined);
    await page.reload();
    await phone.tapText(t('sharing.users.title'));
    await captureScreen('sharing-users-loading');
  }
);

defineScreenshots(
  'a rental for the renter',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar();
    const { user } = await inviteUser(
      backend,
      owner,
      car,
      createRentalOptions(createRelativeSlot(130, 280))
    );
    await phone.launchApp(user);
    await phone.getButton(t('sharing.accept')).waitFor();
    await phone.setSwitch('notifications', false);
    await captureScreen('sharing-renter-invite');
    await phone.tapButton(t('sharing.accept'));
    await phone.getText('Octavia').waitFor();
    await captureScreen('sharing-renter-list');
    await phone.tapText('Octavia');
    await captureScreen('sharing-renter-before');
    for (const [index, name] of [
      'map',
      'trips',
      'bookings',
      'alerts',
    ].entries()) {
      await phone
        .getByRole('tab')
        .nth(index + 1)
        .click();
      await captureScreen(`sharing-renter-before-${name}`);
    }
    await phone.getByRole('tab').first().click();

    await backend.runSimulatorAction(car, 'startRental', { minutes: '80' });
    await phone.getByRole('heading', t('status.locked')).waitFor();
    await captureScreen('sharing-renter-during');
    await backend.runSimulatorAction(car, 'startRental', { minutes: '12' });
    await phone.getButton(t('sharing.emailOwner')).waitFor();
    await captureScreen('sharing-renter-ending');

    await backend.runSimulatorAction(car, 'expireRental');
    await phone.getText(t('sharing.ended.rentalEnded.title')).waitFor();
    await captureScreen('sharing-renter-after');
    await phone.tapButton(t('sharing.ended.summary'));
    await captureScreen('sharing-renter-summary');
  }
);

defineScreenshots(
  'a rental for the others',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar({ status: { locked: false } });
    const { driver } = await addDriver(backend, owner, car, {
      permissions: ['lock'],
    });
    await phone.launchApp(driver, car);
    await phone.getText('Octavia').waitFor();
    await captureScreen('sharing-driver-lock-only');
    await addDriver(
      backend,
      owner,
      car,
      createRentalOptions(createRelativeSlot(0, 90))
    );
    await phone.getText(t('sharing.denial.rentedOut')).waitFor();
    await captureScreen('sharing-driver-rented-out');

    await phone.launchApp(owner, car);
    await phone.tapText(t('sharing.users.title'));
    await phone.tapText('Marek Kovář');
    await captureScreen('sharing-rental-active');
    await phone.tapButton(t('sharing.rental.extend'));
    await captureScreen('sharing-rental-extend');
    await phone.tapButton(t('common.save'));
    await phone.dismissToast();
    await phone.tapButton(t('bookings.end.rental.action'));
    await captureScreen('sharing-rental-end');
    await phone.tapButton(t('bookings.end.confirm'));
    await phone.getText(t('sharing.rental.warnings.leftUnlocked')).waitFor();

    await phone.launchApp(owner, car);
    await phone.getText(t('sharing.rental.warnings.leftUnlocked')).waitFor();
    await captureScreen('sharing-rental-notice');
  }
);

defineScreenshots(
  'activity and transfer',
  async ({ phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      permissions: ['lock', 'hazards'],
    });
    await addDriver(backend, owner, car, {
      displayName: 'Maximiliane Przybyszewska-Hohenzollern',
    });
    await Promise.allSettled(
      ['unlock', 'siren', 'hazards'].map(type =>
        backend.callApi(driver, 'POST', `/cars/${car.id}/commands`, {
          id: crypto.randomUUID(),
          type,
        })
      )
    );
    await phone.launchApp(owner, car);
    await phone.tapText(t('sharing.activity.title'));
    await captureScreen('sharing-activity');
    await phone.goBack();

    await phone.tapText(t('cars.details.title'));
    await phone.tapText(t('sharing.transfer.title'));
    await captureScreen('sharing-transfer');
    await phone.tapText(driver.displayName);
    await captureScreen('sharing-transfer-confirm');
    await phone.tapButton(t('sharing.transfer.offer'));
    await phone.getButton(t('sharing.transfer.withdraw')).waitFor();
    await captureScreen('sharing-transfer-pending');

    await phone.launchApp(driver);
    await phone.getButton(t('sharing.accept')).waitFor();
    await captureScreen('sharing-transfer-offer');
    await phone.tapButton(t('sharing.accept'));
    await captureScreen('sharing-transfer-accept');
  }
);
