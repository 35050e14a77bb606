import { SEED_PASSWORD } from '@fobless/dev/src/seed/accounts';
import { createLogbook, MARCH_2024 } from '../support/logbook';
import { DESKTOP_VIEWPORT, Portal } from '../support/Portal';
import { defineScreenshots } from '../support/screenshots';

/** Runs `captureScreens` at each variant's phone width, and at desktop width. */
function definePortalScreenshots(title, captureScreens) {
  for (const layout of ['phone', 'desktop']) {
    defineScreenshots(
      `portal ${title} on ${layout}`,
      async ({
        page,
        stack,
        backend,
        locale,
        captureScreen,
        signInSeedUser,
      }) => {
        if (layout === 'desktop') {
          await page.setViewportSize(DESKTOP_VIEWPORT);
        }
        const portal = new Portal(page, backend, locale);
        const { t } = portal;
        await portal.openPage();
        // Without a choice, the portal would follow the account's language.
        await portal
          .getField(t('common.language'))
          .selectOption(locale.slice(0, 2));
        await captureScreens({
          page,
          stack,
          backend,
          portal,
          t,
          signInSeedUser,
          captureScreen: name => captureScreen(`portal-${layout}-${name}`),
        });
      }
    );
  }
}

definePortalScreenshots(
  'sign-in',
  async ({ backend, portal, t, captureScreen }) => {
    const owner = await backend.createUser({ isEmailConfirmed: false });
    await backend.pairCar({ owner });
    await captureScreen('sign-in');
    await portal.submitCredentials({ ...owner, password: 'wrong password' });
    await captureScreen('sign-in-refused');
    await portal.clickButton(t('auth.link.request'));
    await captureScreen('sign-in-link-sent');
    await portal.openPage(
      `/sign-in?code=${await backend.getMailedCode(owner.email)}`
    );
    await portal.clickButton(t('auth.signIn'));
    await captureScreen('sign-in-plate');
    await portal.openPage('/sign-in?code=EXPIRED');
    await portal.clickButton(t('auth.signIn'));
    await captureScreen('sign-in-link-expired');
  }
);

definePortalScreenshots(
  'logbook',
  async ({ page, portal, t, captureScreen, signInSeedUser }) => {
    const { user } = await signInSeedUser('owner');
    await portal.signIn({ ...user, password: SEED_PASSWORD });
    await portal.getText(t('logbook.fields.consumption')).waitFor();
    await captureScreen('logbook');
    await portal.getField(t('filters.period')).click();
    await captureScreen('logbook-periods');
    await page
      .getByRole('option', { name: t('filters.custom.option') })
      .click();
    await captureScreen('logbook-dates');
    await page.keyboard.press('Escape');
    await portal.clickButton(t('filters.previousPeriod'));
    await portal.openTrip(1);
    await captureScreen('trip');
    await page.keyboard.press('End');
    await captureScreen('trip-history');
    await page.keyboard.press('Escape');
    await portal.getField(t('logbook.selection.page')).click();
    await portal.getTrip(12).scrollIntoViewIfNeeded();
    await captureScreen('logbook-selection');
    await page.getByRole('link', { name: t('usage.title') }).click();
    await captureScreen('usage');
    await portal.openAccount();
    await captureScreen('account');
  }
);

definePortalScreenshots(
  'as a driver',
  async ({ page, portal, t, captureScreen, signInSeedUser }) => {
    const { user } = await signInSeedUser('driver');
    await portal.signIn({ ...user, password: SEED_PASSWORD });
    await captureScreen('driver-logbook');
    await portal.openPage('?period=all&driver=unknown');
    await portal.openTrip(0);
    await portal
      .getField(t('logbook.fields.driver'), page.getByRole('dialog'))
      .selectOption(user.id);
    await captureScreen('driver-claim');
    await portal.openPage('/usage');
    await captureScreen('driver-usage');
    await portal.openPage('?car=unknown');
    await captureScreen('driver-unknown-car');
  }
);

definePortalScreenshots(
  'without data',
  async ({ page, backend, portal, t, captureScreen }) => {
    const owner = await backend.createUser();
    await portal.signIn(owner);
    await captureScreen('empty-cars');
    await backend.pairCar({ owner });
    await portal.openPage();
    await captureScreen('empty-period');
    await portal.clickButton(t('logbook.empty.period.action'));
    await captureScreen('empty-trips');
    const pendingRoutes = [];
    await page.route(/\/(trips|totals)\b/, route => pendingRoutes.push(route));
    await portal.openPage();
    await captureScreen('loading');
    await Promise.all(pendingRoutes.map(route => route.abort()));
    await captureScreen('loading-failed');
  }
);

definePortalScreenshots(
  'review',
  async ({ stack, backend, portal, t, captureScreen }) => {
    const { owner } = await createLogbook({ stack, backend }, { tripCount: 1 });
    await portal.signIn(owner, `${MARCH_2024}&purpose=unset`);
    await portal.getField(t('logbook.fields.purpose')).selectOption('business');
    await portal.getText(t('logbook.empty.unsetPurpose.title')).waitFor();
    await captureScreen('review-done');
  }
);

definePortalScreenshots(
  'unsaved edits',
  async ({ page, stack, backend, portal, t, captureScreen }) => {
    const { owner } = await createLogbook(
      { stack, backend },
      { tripCount: 3, gapKm: 12.4 }
    );
    await portal.signIn(owner, MARCH_2024);
    await portal.openTrip(0);
    const origin = portal.getField(
      t('logbook.fields.origin'),
      page.getByRole('dialog')
    );
    await origin.fill('Průmyslová 1472/11, Praha-Hostivař, warehouse gate B');
    await origin.press('Enter');
    await captureScreen('edit-suggestion');
    await page.keyboard.press('Escape');

    const purpose = portal.getField(
      t('logbook.fields.purpose'),
      portal.getTrip(1)
    );
    await page.route('**/trips/*', route => route.abort());
    await purpose.focus();
    await purpose.selectOption('business');
    await captureScreen('edit-failed');
    await page.context().setOffline(true);
    await captureScreen('edit-offline');
    await page.unrouteAll();
    await portal.revokeSession(owner);
    await page.context().setOffline(false);
    await captureScreen('edit-session-ended');
  }
);
