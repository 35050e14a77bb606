import { defineScreenshots } from '../support/screenshots';

defineScreenshots('add-ons', async ({ phone, backend, captureScreen }) => {
  const { t, page } = phone;
  async function openAddOns(options) {
    const { owner, car } = await backend.pairCar({ addOns: [], ...options });
    await phone.launchApp(owner, car);
    await phone.tapText(t('addOns.title'));
  }

  await openAddOns({ details: { color: 'blue' } });
  await captureScreen('add-ons');
  await phone.tapButton(t('addOns.buy.climate'));
  await phone.getText(t('addOns.active')).waitFor();
  await captureScreen('add-ons-purchased');

  await openAddOns();
  await page.route('**/add-ons', route => route.abort());
  await phone.tapButton(t('addOns.buy.climate'));
  await captureScreen('add-ons-activation-failed');

  await openAddOns({ tier: 'standard' });
  await captureScreen('add-ons-tier-too-low');
  await phone.setSwitch('online', false);
  await captureScreen('add-ons-offline');

  await phone.setSwitch('online', true);
  await phone.setSwitch('billing', false);
  await openAddOns({ addOns: ['climate'], details: { color: 'red' } });
  await phone.getText(t('addOns.contact.footnote')).scrollIntoViewIfNeeded();
  await captureScreen('add-ons-contact');
});
