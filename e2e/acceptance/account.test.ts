import { expect, test } from '../support/fixtures';

test('check 12: after choosing Polish, every screen shows Polish', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  await phone.launchApp(owner, car);

  await phone.tapButton('Settings');
  await phone.tapText('Language');
  await phone.tapText('Polski');

  await expect(phone.getByRole('heading', 'Ustawienia')).toBeVisible();
  await phone.goBack();
  await expect(phone.getByRole('group', 'Akumulator: 12,6 V')).toBeVisible();
  await phone.tapText('Dane auta');
  await expect(phone.getText('Numer seryjny')).toBeVisible();
  await phone.goBack();
  await phone.tapButton('Octavia');
  await expect(phone.getByRole('heading', 'Twoje auta')).toBeVisible();
});

test('a mailed sign-in link opens the app in the preview and signs in', async ({
  page,
  backend,
}) => {
  const { owner } = await backend.pairCar();
  await backend.callApi(null, 'POST', '/auth/magic-link', {
    email: owner.email,
  });

  await page.goto(
    `/link/sign-in?code=${await backend.getMailedCode(owner.email)}`
  );

  await expect(
    page.frameLocator('iframe').getByRole('heading', { name: 'Your cars' })
  ).toBeVisible();
});
