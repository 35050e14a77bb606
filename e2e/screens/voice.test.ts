import { revokeLimitedToken } from '@fobless/dev/src/testing/companion';
import { addDriver } from '@fobless/dev/src/testing/sharing';
import { defineScreenshots } from '../support/screenshots';

const CITY_CAR = { name: 'City car', color: 'red', plate: '2SK 8840' };

async function emitSpeech({ page }, methodName, transcript) {
  await page.waitForFunction(
    () => window.simulatedPhone.speechRecognizer.isListening
  );
  await page.evaluate(
    ([name, text]) => window.simulatedPhone.speechRecognizer[name](text),
    [methodName, transcript]
  );
}

defineScreenshots('voice', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const { owner, car } = await backend.pairCar();
  const phrase = t('voice.phrases.launcher.unlock');
  await phone.launchApp(owner, car);

  await phone.tapButton(t('voice.command'));
  await captureScreen('voice-listening');
  await emitSpeech(phone, 'emitPartialResult', phrase);
  await captureScreen('voice-partial-result');
  for (const [name, transcript] of Object.entries({
    'nothing-heard': '',
    negation: `${phrase}, ${t('common.no').toLowerCase()}`,
    question: `${phrase}?`,
    unclear: t('status.openings.trunk'),
  })) {
    await emitSpeech(phone, 'emitFinalResult', transcript);
    await captureScreen(`voice-${name}`);
    await phone.tapButton(t('common.tryAgain'));
  }
  await emitSpeech(phone, 'emitFinalResult', phrase);
  await phone.getText(t('commands.confirmedByCar')).waitFor();
  await captureScreen('voice-done');

  for (const switchName of ['microphone', 'speechRecognition', 'online']) {
    await phone.setSwitch(switchName, false);
    await phone.launchApp();
    await phone.tapButton(t('voice.command'));
    await captureScreen(`voice-${switchName}-off`);
  }
});

defineScreenshots('voice target', async ({ phone, backend, captureScreen }) => {
  const { owner } = await backend.pairCar();
  const { car } = await backend.pairCar({ owner, details: CITY_CAR });
  const { driver } = await addDriver(backend, owner, car, {
    permissions: ['hazards'],
  });
  for (const [user, name] of [
    [driver, 'voice-not-permitted'],
    [owner, 'voice-other-car'],
  ]) {
    await phone.launchApp(user, car);
    await phone.tapButton(phone.t('voice.command'));
    await captureScreen(name);
  }
  const phrase = phone.t('voice.phrases.launcher.unlock');
  await emitSpeech(phone, 'emitFinalResult', phrase);
  await captureScreen('voice-confirm-unlock');
});

defineScreenshots('watch', async ({ phone, backend, captureScreen }) => {
  const { t } = phone;
  const owner = await backend.createUser();
  async function captureWatchScreen(name) {
    await phone.launchApp(owner);
    await phone.tapButton(t('settings.title'));
    await phone.tapText(t('voice.title'));
    await captureScreen(name);
  }

  await phone.launchApp(owner);
  await phone.setSwitch('watchPaired', false);
  await captureWatchScreen('watch-no-car');

  await backend.pairCar({ owner });
  await backend.pairCar({ owner, details: CITY_CAR });
  await phone.setSwitch('watchPaired', true);
  await captureWatchScreen('watch');
  await phone.tapText(t('voice.defaultCar.title'));
  await captureScreen('watch-default-car');

  await phone.setSwitch('siri', false);
  await phone.setSwitch('watchApp', false);
  await captureWatchScreen('watch-android-app-missing');

  await revokeLimitedToken(backend, owner);
  await phone.getButton(t('voice.watch.reconnect')).waitFor();
  await captureScreen('watch-signed-out');
});
