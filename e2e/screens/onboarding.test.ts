import { defineScreenshots } from '../support/screenshots';

defineScreenshots('signing in', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const owner = await backend.createUser({ isEmailConfirmed: false });
  await backend.pairCar({ owner });
  await phone.launchApp();
  await phone.getButton(t('auth.signIn.submit')).waitFor();
  await captureScreen('sign-in');

  await phone.fillFields({
    [t('auth.fields.email')]: owner.email,
    [t('auth.fields.password')]: 'wrong password',
  });
  await phone.tapButton(t('auth.signIn.submit'));
  await phone.getText(t('errors.credentialsInvalid')).waitFor();
  await captureScreen('sign-in-error');

  await phone.tapButton(new RegExp(`^${t('auth.server.field')}`));
  await captureScreen('server-address');
  await phone.goBack();

  await phone.tapButton(t('auth.register.title'));
  await captureScreen('register');
  await phone.goBack();

  await phone.tapButton(t('auth.signIn.forgotPassword'));
  await captureScreen('forgot-password');
  await phone.tapButton(t('auth.forgotPassword.submit'));
  await phone.getText(t('auth.resetPassword.title')).waitFor();
  await captureScreen('reset-password');
  await phone.goBack();
  await phone.goBack();

  await phone.tapButton(t('auth.signIn.magicLink'));
  await phone.getText(t('auth.magicLink.sentTitle')).waitFor();
  await captureScreen('magic-link');
  await phone.openLink(
    `fobless://link/sign-in?code=${await backend.getMailedCode(owner.email)}`
  );
  await phone.getText(t('auth.code.plateMessage')).waitFor();
  await captureScreen('magic-link-plate');
});

defineScreenshots('pairing', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const unit = await backend.createUnit();
  await phone.launchApp(await backend.createUser({ isEmailConfirmed: false }));
  await phone.getText(t('cars.empty.title')).waitFor();
  await captureScreen('car-list-empty');

  await phone.tapButton(t('settings.confirmEmail.action'));
  await captureScreen('confirm-email');
  await phone.goBack();

  await phone.tapButton(t('cars.pairing.title'));
  await captureScreen('pair-unit');
  await phone.fillFields({
    [t('cars.pairing.serial')]: unit.serial,
    [t('cars.pairing.code')]: 'K7QD-92MX-4TPA',
  });
  await phone.tapButton(t('common.continue'));
  await phone
    .getText(t('errors.fields.pairingInvalid'))
    .scrollIntoViewIfNeeded();
  await captureScreen('pair-unit-error');

  await phone.fillFields({ [t('cars.pairing.code')]: unit.activationCode });
  await phone.tapButton(t('common.continue'));
  await phone.getByRole('radio', t('cars.colors.blue')).click();
  await captureScreen('new-car');
  await phone.tapButton(t('cars.pairing.submit'));
  await phone
    .getText(t('cars.startPermit.explanation'))
    .scrollIntoViewIfNeeded();
  await captureScreen('new-car-errors');
});
