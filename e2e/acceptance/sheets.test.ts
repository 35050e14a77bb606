import { expect, test } from '../support/fixtures';

test("a tap on a sheet's backdrop closes it", async ({ phone, backend }) => {
  const { owner, car } = await backend.pairCar();
  await phone.launchApp(owner, car);
  await phone.tapButton('Siren');
  const confirmButton = phone.getButton('Sound the siren');
  await expect(confirmButton).toBeInViewport();

  await phone.getButton('Dismiss').click({ position: { x: 20, y: 150 } });

  await expect(confirmButton).toHaveCount(0);
});
