import { DESKTOP_VIEWPORT } from '../support/Portal';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('panel', async ({ page, phone, backend, captureScreen }) => {
  const { owner, car } = await backend.pairCar();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await phone.launchApp(owner, car);
  await page.goto('/');
  await phone.getByRole('heading', 'Units').waitFor();
  await captureScreen('panel');

  await page.route('**/simulator/**', route => route.abort());
  await page.getByText('The server is not answering.').waitFor();
  await captureScreen('panel-server-stopped');
});
