import { test as baseTest, expect } from './fixtures';
import { createLogbook, MARCH_2024 } from './logbook';
import { DESKTOP_VIEWPORT, Portal } from './Portal';

export { expect };

export const test = baseTest.extend({
  viewport: DESKTOP_VIEWPORT,

  /** Fails the test on an uncaught error or a violation of the Content Security Policy. */
  async portal({ page, backend, locale }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.addInitScript(() =>
      document.addEventListener('securitypolicyviolation', event => {
        throw new Error(
          `${event.violatedDirective} blocked ${event.blockedURI}`
        );
      })
    );
    await provideFixture(new Portal(page, backend, locale));
    expect(pageErrors).toEqual([]);
  },

  /** Creates a logbook and opens it as its owner. `getNewestTrip` reads what the server has stored. */
  openLogbook: ({ stack, backend, portal }, provideFixture) =>
    provideFixture(async ({ filterQuery = '', ...options } = {}) => {
      const { owner, car } = await createLogbook({ stack, backend }, options);
      await portal.signIn(owner, MARCH_2024 + filterQuery);
      await portal.getTrip(0).waitFor();
      async function getNewestTrip() {
        const page = await backend.callApi(
          owner,
          'GET',
          `/trips?carId=${car.id}`
        );
        return page.items[0];
      }
      return { owner, getNewestTrip };
    }),
});
