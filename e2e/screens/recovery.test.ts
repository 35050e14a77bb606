import { defineScreenshots } from '../support/screenshots';

defineScreenshots('recovery', async ({ phone, backend, captureScreen }) => {
  const { owner, car } = await backend.pairCar();
  await phone.launchApp(owner, car);
  await phone.page.evaluate(() => {
    window.simulatedPhone.speechRecognizer.requestAccess = () => {
      throw new Error('Injected component error');
    };
  });

  await phone.tapButton(phone.t('voice.command'));
  await captureScreen('recovery');
});
