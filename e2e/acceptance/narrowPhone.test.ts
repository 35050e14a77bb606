import {
  addDriver,
  createRelativeSlot,
  createRentalOptions,
} from '@fobless/dev/src/testing/sharing';
import { expect, test } from '../support/fixtures';

test.use({ locale: 'pl-PL', viewport: { width: 320, height: 690 } });

test('a day of the week strip is 44 points wide', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  await phone.launchApp(owner, car);

  await phone.tapText(phone.t('bookings.tab'));

  const { width } = await phone
    .getByRole('radio', phone.t('common.today'))
    .boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});

test("a rental's extension choices fit in one row", async ({
  phone,
  backend,
}) => {
  const { t } = phone;
  const { owner, car } = await backend.pairCar();
  await addDriver(
    backend,
    owner,
    car,
    createRentalOptions(createRelativeSlot(0, 60))
  );
  await phone.launchApp(owner, car);
  await phone.tapText(t('sharing.users.title'));
  await phone.tapText('Marek Kovář');

  await phone.tapButton(t('sharing.rental.extend'));

  await expect(
    phone.getByRole('radiogroup', t('sharing.rental.extendTitle'))
  ).toHaveCSS('height', '44px');
});
