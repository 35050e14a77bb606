import { addDriver } from '@fobless/dev/src/testing/sharing';
import { driveShortTrip } from '@fobless/dev/src/testing/trips';
import { createLogbook, MARCH_2024 } from '../support/logbook';
import { expect, test } from '../support/portalFixtures';

test('signs in, edits a trip and downloads both files', async ({
  stack,
  backend,
  portal,
}) => {
  const { owner } = await createLogbook({ stack, backend }, { tripCount: 1 });
  await portal.openPage(MARCH_2024);
  await portal.submitCredentials(owner);
  await portal.getField('Origin').fill('Praha');
  await portal.getField('Destination').fill('Plzeň');
  await portal.getField('Driver').selectOption('Anna Nováková');
  await portal.getField('Purpose').selectOption('Business');
  await portal.getField('Note').fill('Client visit');

  const csv = await portal.downloadFile('CSV');
  const xlsx = await portal.downloadFile('Export XLSX');

  expect(csv.content.toString()).toContain(
    '1,2024-03-01,09:00,10:00,Anna Nováková,Praha,Plzeň,1000,1100,100,6.5,6.5,10.73,Business,Client visit,'
  );
  expect(xlsx.name).toBe('Logbook-4AX-2291-2024-03-01-2024-03-31.xlsx');
  expect(xlsx.content.toString()).toContain('xl/workbook.xml');
});

test("exports the filtered trips in the portal's language", async ({
  page,
  portal,
  openLogbook,
}) => {
  await openLogbook({ tripCount: 3 });
  await portal.getField('Period').click();
  await page.getByRole('option', { name: 'Choose dates…' }).click();
  await portal.getField('First day').fill('2024-03-02');
  await portal.clickButton('Apply');
  await portal.openAccount();
  await portal.getField('Language').selectOption('Čeština');
  await page.reload();

  const { content } = await portal.downloadFile('CSV');

  expect(content.toString().trim().split('\r\n').slice(1)).toEqual([
    '1;02.03.2024;09:00;10:00;Neznámý;;;1200;1300;100;6,5;6,5;10,73;Neurčeno;;',
  ]);
});

test('sets the purpose of the trips on all pages', async ({
  portal,
  openLogbook,
}) => {
  await openLogbook({ tripCount: 52 });
  await portal.clickButton('Older trips');
  await expect(portal.getTrip(1)).toContainText('1,000.0');

  await portal.getField('Select the trips on this page').click();
  await portal.clickButton('Select all pages');
  await portal.clickButton('Business');

  await expect(portal.getField('Totals')).toContainText('Business5,200.0 km');
});

test('shows the previous page when a bulk edit empties the last', async ({
  portal,
  openLogbook,
}) => {
  await openLogbook({ tripCount: 51, filterQuery: '&purpose=unset' });
  await portal.clickButton('Older trips');

  await portal.getField('Select trip: 1 Mar 2024, 09:00').click();
  await portal.clickButton('Business');

  await expect(portal.getTrip(0)).toContainText('26 Mar');
});

test('says that every trip has a purpose once the review is done', async ({
  page,
  portal,
  openLogbook,
}) => {
  await openLogbook();
  await page.getByRole('link', { name: 'Review 2 trips' }).click();
  await expect(portal.getField('Filter by purpose')).toHaveValue('unset');
  await expect(portal.getTrip(1)).toBeVisible();

  await portal.getField('Select the trips on this page').click();
  await portal.clickButton('Business');

  await expect(portal.getText('Every trip has a purpose')).toBeVisible();
});

test('says that every trip has a driver once the last is assigned', async ({
  portal,
  openLogbook,
}) => {
  await openLogbook({ tripCount: 1, filterQuery: '&driver=unknown' });

  await portal.getField('Driver').selectOption('Anna Nováková');

  await expect(portal.getText('Every trip has a driver')).toBeVisible();
});

test('selects a range of trips with the keyboard', async ({
  page,
  portal,
  openLogbook,
}) => {
  await openLogbook({ tripCount: 4 });
  await portal.getField('Select the trips on this page').focus();

  for (const key of [
    'ArrowDown',
    'Space',
    'ArrowDown',
    'ArrowDown',
    'Shift+Space',
  ]) {
    await page.keyboard.press(key);
  }

  await expect(portal.getText('3 selected')).toBeVisible();
});

test('moves the cost of an Unknown trip to its driver', async ({
  page,
  portal,
  openLogbook,
}) => {
  await openLogbook();
  await page.getByRole('link', { name: 'Usage' }).click();

  await page.getByRole('link', { name: 'Assign 2 trips' }).click();
  await portal.getField('Driver').first().selectOption('Anna Nováková');
  await page.goBack();

  await expect(page.getByRole('row', { name: 'Anna Nováková' })).toContainText(
    '50%€10.73'
  );
});

test("saves a driver's claim once they confirm it", async ({
  page,
  backend,
  portal,
}) => {
  const { owner, car } = await backend.pairCar();
  const { driver } = await addDriver(backend, owner, car);
  await driveShortTrip(backend, owner, car);
  await portal.signIn(driver, '?period=all');
  await portal.openTrip(0);
  await portal
    .getField('Driver', page.getByRole('dialog'))
    .selectOption('Tomáš Novák');

  await portal.clickButton('Yes, it was me');

  await expect(
    portal.getField('Note', page.getByRole('dialog'))
  ).toBeEditable();
});

test('shows no amount when no trip has a cost', async ({
  portal,
  openLogbook,
}) => {
  await openLogbook({ details: { fuelPricePerLitre: null } });

  await expect(portal.getField('Totals')).toContainText('Cost–');
});

test('saves an edit made offline once the connection is back', async ({
  context,
  portal,
  openLogbook,
}) => {
  const { getNewestTrip } = await openLogbook({ tripCount: 1 });
  await context.setOffline(true);
  await portal.getField('Purpose').selectOption('Private');
  await portal.getText('Not saved yet').waitFor();

  await context.setOffline(false);

  await expect.poll(getNewestTrip).toMatchObject({ purpose: 'private' });
});

test('refuses to export while an edit cannot be saved', async ({
  page,
  portal,
  openLogbook,
}) => {
  await openLogbook({ tripCount: 1 });
  await page.route('**/trips/*', route => route.abort());
  await portal.getField('Note').fill('Client visit');

  await portal.clickButton('CSV');

  await expect(portal.getText('The export failed')).toBeVisible();
});

test('saves an edit after its ended session is renewed', async ({
  page,
  portal,
  openLogbook,
}) => {
  const { owner, getNewestTrip } = await openLogbook({ tripCount: 1 });
  await portal.getField('Note').fill('Client visit');
  await portal.revokeSession(owner);
  await page.keyboard.press('Enter');

  await portal.submitCredentials(owner);

  await expect.poll(getNewestTrip).toMatchObject({ note: 'Client visit' });
});

test('saves typed text when the trip dialog is closed', async ({
  page,
  portal,
  openLogbook,
}) => {
  const { getNewestTrip } = await openLogbook();
  await portal.openTrip(0);
  await portal.getField('Note', page.getByRole('dialog')).fill('Client visit');

  await page.keyboard.press('Escape');

  await expect.poll(getNewestTrip).toMatchObject({ note: 'Client visit' });
});
