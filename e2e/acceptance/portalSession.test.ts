import { expect, test } from '../support/portalFixtures';

test('signs in by a link that was opened before, with the plate', async ({
  page,
  backend,
  portal,
}) => {
  const owner = await backend.createUser({ isEmailConfirmed: false });
  await backend.pairCar({ owner });
  await portal.openPage();
  await portal.getField('Email').fill(owner.email);
  await portal.clickButton('Email me a sign-in link');
  await portal.getText('Check your email').waitFor();
  await portal.openPage(
    `/sign-in?code=${await backend.getMailedCode(owner.email)}`
  );
  await page.reload();

  await portal.clickButton('Sign in');
  await portal.getField('Plate').fill('4ax2291');
  await portal.clickButton('Sign in');

  await expect(page).toHaveTitle('Logbook · Fobless');
});

test('stays signed out after a reload', async ({ page, backend, portal }) => {
  await portal.signIn(await backend.createUser());
  await portal.openAccount();

  await portal.clickButton('Sign out');
  await portal.getField('Email').waitFor();
  await page.reload();

  await expect(page).toHaveTitle('Sign in · Fobless');
});
