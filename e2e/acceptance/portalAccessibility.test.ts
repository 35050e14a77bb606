import AxeBuilder from '@axe-core/playwright';
import { createLogbook, MARCH_2024 } from '../support/logbook';
import { expect, test } from '../support/portalFixtures';

for (const colorScheme of ['light', 'dark']) {
  test(`passes axe on each page in ${colorScheme}`, async ({
    page,
    stack,
    backend,
    portal,
  }) => {
    async function assertAccessible(visibleText) {
      await portal.getText(visibleText).first().waitFor();
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      expect.soft(violations, visibleText).toEqual([]);
    }
    const { owner } = await createLogbook({ stack, backend }, { gapKm: 12 });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

    await portal.openPage('/sign-in?code=UNUSED');
    await assertAccessible('Sign in with your link');
    await portal.openPage(MARCH_2024);
    await assertAccessible('Password');
    await portal.submitCredentials(owner);
    await portal.getTrip(0).getByRole('checkbox').click();
    await assertAccessible('Review 2 trips');
    await portal.clickButton('Business');
    await portal.getText('Saved').waitFor();
    await page.setViewportSize({ width: 320, height: 1400 });
    await assertAccessible('Review 1 trip');
    await portal.openTrip(0);
    await assertAccessible('Edit history');
    await portal.openPage(`/usage${MARCH_2024}`);
    await assertAccessible('Total fuel cost');
    await portal.openAccount();
    await assertAccessible('Sign out');
  });
}
