import { addContact, raiseTestAlert } from '@fobless/dev/src/testing/alerts';
import { defineScreenshots } from '../support/screenshots';

/** Stages a state that the development server never has, by changing its JSON responses. */
async function changeResponses(page, urlPattern, changeBody) {
  await page.route(urlPattern, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: changeBody(await response.json()) });
  });
}

function changeServerInfo(page, changes) {
  return changeResponses(page, '**/server-info', info => ({
    ...info,
    ...changes,
  }));
}

defineScreenshots(
  'alert feed',
  async ({ phone, signInSeedUser, captureScreen }) => {
    const { t } = phone;
    const { user, cars } = await signInSeedUser('owner');
    await phone.launchApp(
      user,
      cars.find(({ name }) => name === 'Octavia')
    );
    await phone.tapText(t('alerts.title'));
    await phone.getText(t('alerts.earlier')).waitFor();
    await captureScreen('alerts-earlier');

    await phone.tapText(t('alerts.types.tow.title'));
    await phone.getButton(t('map.showCar')).waitFor();
    await captureScreen('alert-acknowledged');
    await phone.tapButton(t('alerts.deliveries.title'));
    await captureScreen('alert-deliveries-empty');
    await phone.goBack();

    await phone.tapText(t('dashboard.tab'));
    await phone.tapButton(t('settings.title'));
    await phone.getText(t('alerts.settings.footnote')).scrollIntoViewIfNeeded();
    await captureScreen('alerts-settings');
  }
);

defineScreenshots(
  'a crash',
  async ({ page, phone, backend, locale, captureScreen }) => {
    const { t } = phone;
    // A push is in the account's language.
    const owner = await backend.createUser({ locale: locale.slice(0, 2) });
    const paired = await backend.pairCar({ owner });
    await addContact(backend, paired, {
      phone: '+420601123456',
      email: 'jana@example.com',
    });
    await addContact(backend, paired, {
      label: 'Petr',
      email: 'petr@example.com',
    });
    const { id } = await raiseTestAlert(backend, paired, 'lowBattery');
    await backend.callApi(paired.owner, 'POST', `/alerts/${id}/ack`);
    const registration = page.waitForResponse('**/push-registration');
    await phone.launchApp(paired.owner, paired.car);
    await registration;

    await raiseTestAlert(backend, paired, 'breakIn');
    await page.getByLabel('Notification').waitFor();
    await captureScreen('alert-notification');
    await page.getByLabel('Notification').click();
    await phone.getButton(t('map.showCar')).waitFor();
    await captureScreen('alert-break-in');
    await phone.tapButton(t('alerts.acknowledge'));

    await phone.setSwitch('notifications', false);
    await raiseTestAlert(backend, paired, 'unlockedParked');
    await backend.sendRecord(paired.car, {
      status: { lat: 0, lon: 0 },
      eventType: 'crash',
    });
    await page.reload();
    await phone.getButton(t('alerts.call')).waitFor();
    await captureScreen('crash');

    await phone.tapButton(t('alerts.showOnMap'));
    await phone.getButton(t('map.showCar')).waitFor();

    await changeResponses(page, '**/deliveries?*', body => ({
      ...body,
      items: body.items.map(delivery =>
        delivery.channel === 'sms'
          ? { ...delivery, state: 'pending', failure: 'timeout', sentAt: null }
          : delivery
      ),
    }));
    await phone.tapButton(t('alerts.deliveries.title'));
    await phone.getText('Petr').waitFor();
    await captureScreen('alert-deliveries');
    await phone.goBack();
    await captureScreen('crash-map');

    await phone.tapButton(t('map.backToAlerts'));
    await phone.getText(t('alerts.needsAttention')).waitFor();
    await captureScreen('alerts');
  }
);

defineScreenshots(
  'alerts without push',
  async ({ page, phone, backend, captureScreen }) => {
    const { t } = phone;
    const { owner, car } = await backend.pairCar();
    await changeServerInfo(page, {
      isApnsConfigured: false,
      pushAllowedHosts: ['ntfy.example.com'],
    });
    await phone.launchApp(owner, car);
    await phone.tapText(t('alerts.title'));
    await phone.getText(t('alerts.empty.title')).waitFor();
    await captureScreen('alerts-empty-no-push');

    await phone.setSwitch('pushDistributor', false);
    await page.route('**/api/alerts?*', route => route.abort());
    await page.reload();
    await phone.tapText(t('alerts.title'));
    await phone.getText(t('common.loadFailed')).waitFor();
    await captureScreen('alerts-error-no-distributor');
    await phone.tapButton(t('alerts.push.setUp'));
    await captureScreen('alerts-distributor');
  }
);

defineScreenshots(
  'emergency contacts',
  async ({ page, phone, backend, captureScreen }) => {
    const { t } = phone;
    const paired = await backend.pairCar();
    await phone.launchApp(paired.owner, paired.car);
    await phone.tapText(t('contacts.title'));
    await captureScreen('contacts-empty');

    await addContact(backend, paired, {
      phone: '+420601123456',
      email: 'jana@example.com',
    });
    await addContact(backend, paired, {
      label: 'Petr (brother)',
      phone: '+420602987654',
      email: null,
    });
    await phone.getText('Petr (brother)').waitFor();
    await captureScreen('contacts');

    await phone.tapButton(`${t('contacts.test.action')}: Mum`);
    await captureScreen('contact-test');
    await changeResponses(page, '**/test', ({ attempts: [first, second] }) => ({
      attempts: [first, { ...second, failure: 'unavailable' }],
    }));
    await phone.tapButton(t('contacts.test.confirm'));
    await phone.getText(t('contacts.test.outcomes.partial')).waitFor();
    await captureScreen('contact-test-result');
    await phone.tapButton(t('common.close'));

    await phone.tapText('Mum');
    await captureScreen('contact-edit');
    await phone.tapButton(t('contacts.delete.action'));
    await captureScreen('contact-delete');

    await changeServerInfo(page, {
      isSmsConfigured: false,
      isAssistanceDeskConfigured: true,
    });
    await page.reload();
    await phone.tapText(t('contacts.title'));
    await captureScreen('contacts-no-sms');
    await phone.tapButton(t('contacts.add'));
    await phone.tapButton(t('common.save'));
    await captureScreen('contact-new-no-sms');
  }
);
