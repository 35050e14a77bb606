import { expect, test } from '../support/fixtures';

test("a phrase from the preview's panel unlocks the car", async ({
  page,
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  await phone.launchApp(owner, car);
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Voice command' }).click();
  await app.getByText('Listening…').waitFor();

  await page.getByLabel('Spoken phrase').fill('Unlock my car');
  await page.getByRole('button', { name: 'Say' }).click();

  await expect(app.getByText('Octavia is unlocked')).toBeVisible();
});
