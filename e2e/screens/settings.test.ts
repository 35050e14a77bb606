import { defineScreenshots } from '../support/screenshots';

defineScreenshots('settings', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const user = await backend.createUser({ deviceName: 'iPhone 17' });
  await backend.callApi(null, 'POST', '/auth/login', {
    email: user.email,
    password: user.password,
    deviceName: 'iPad Air',
  });
  await phone.launchApp(user);

  await phone.tapButton(t('settings.title'));
  await captureScreen('settings');
  await phone.tapText(t('settings.language'));
  await captureScreen('settings-language');
  await phone.page.getByRole('radio', { checked: true }).click();

  await phone.tapText(user.email);
  await captureScreen('account');
  for (const [rowText, name] of [
    [user.email, 'edit-profile'],
    [t('settings.password.change'), 'change-password'],
    [t('settings.devices.title'), 'devices'],
  ]) {
    await phone.tapText(rowText);
    await captureScreen(name);
    await phone.goBack();
  }

  await phone.tapButton(t('settings.deleteAccount.action'));
  await captureScreen('delete-account');
  await phone.tapButton(t('settings.deleteAccount.confirm'));
  await phone.getText(t('auth.sessionEnded.accountDeleted')).waitFor();
  await captureScreen('sign-in-account-deleted');
});

defineScreenshots('missing name', async ({ phone, backend, captureScreen }) => {
  const { owner } = await backend.pairCar();
  const [displayName] = owner.email.split('@');
  await backend.callApi(owner, 'PATCH', '/me', { displayName });
  await phone.launchApp(owner);
  await phone.getText(phone.t('settings.missingName.title')).waitFor();
  await captureScreen('car-list-missing-name');
});
