import { raiseTestAlert } from '@fobless/dev/src/testing/alerts';
import { expect, test } from '../support/fixtures';

async function launchRegisteredApp(phone, { owner, car }) {
  const registration = phone.page.waitForResponse('**/push-registration');
  await phone.launchApp(owner, car);
  await registration;
}

test('check 9: a crash is pushed to the owner, is in the feed with its position, and reaches the contact', async ({
  page,
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar({
    status: { lat: 50.08, lon: 14.42 },
  });
  await launchRegisteredApp(phone, { owner, car });
  await phone.tapText('Emergency contacts');
  await phone.tapButton('Add a contact');
  await phone.fillFields({ Name: 'Mum', 'Mobile number': '601 123 456' });
  await phone.tapButton('Save');
  await phone.getText('+420 601 123 456').waitFor();

  await backend.runSimulatorAction(car, 'crash');

  await expect(page.getByLabel('Notification')).toContainText(
    'Octavia: Crash detected'
  );
  await expect(
    phone.getText('1 of 1 emergency contact notified')
  ).toBeVisible();
  expect(await backend.listMessages()).toContainEqual(
    expect.objectContaining({
      channel: 'sms',
      to: '+420601123456',
      text: expect.stringContaining('50.08000, 14.42000'),
    })
  );

  await phone.tapButton('Show on map');
  await phone.tapText('Alerts');
  await phone.tapButton(/^Crash detected/);

  await expect(phone.getByRole('img', 'Crash detected')).toBeInViewport();
  await expect(phone.getText('50.08000, 14.42000')).toBeInViewport();
});

test("a tap on another car's notification opens its alert, where Lock answers it", async ({
  page,
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  const otherCar = await backend.pairCar({ owner, details: { name: 'Golf' } });
  await launchRegisteredApp(phone, { owner, car });
  await raiseTestAlert(backend, otherCar, 'unlockedParked');

  await page.getByLabel('Notification').click();
  await phone.getByRole('heading', 'Left unlocked').waitFor();
  await phone.tapButton('Lock');

  await expect(phone.getText('Golf is locked')).toBeVisible();
});
