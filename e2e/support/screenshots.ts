import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { seedDatabaseOnce } from '@fobless/dev/src/seed/index';
import { SEED_ACCOUNTS, SEED_PASSWORD } from '@fobless/dev/src/seed/accounts';
import { expect, test as baseTest } from './fixtures';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
// Longer than the app's longest transition, which scripts drive and Playwright cannot end.
const TRANSITION_DURATION_MS = 500;

const NARROW_VIEWPORT = { width: 320, height: 690 };
const OPTIONS_BY_VARIANT = {
  light: {},
  dark: { colorScheme: 'dark' },
  'de-320': { locale: 'de-DE', viewport: NARROW_VIEWPORT },
  'pl-320': { locale: 'pl-PL', viewport: NARROW_VIEWPORT },
  'cs-430': { locale: 'cs-CZ', viewport: { width: 430, height: 932 } },
  // dev/app/standIns/applyFontScale.ts says how this differs from a phone.
  'text-200': { browserFontSize: 32 },
};
const AXE_VARIANTS = ['light', 'dark'];
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// A phone app has no document title, and its scroll views need no keyboard focus.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];
const TOP_DIALOG_SELECTOR = 'dialog[open]:not(:has(dialog[open]))';

// The error states refuse or abort requests, which Chromium logs, and inject one error.
const EXPECTED_MESSAGE_PATTERN =
  /^(Failed to load resource|WebSocket connection to|Error: Injected)/;

/** Returns one line for each element that violates a WCAG rule. */
async function findAxeViolations(page) {
  // The page behind a modal dialog is inert and dimmed.
  const hasOpenDialog = await page.locator(TOP_DIALOG_SELECTOR).isVisible();
  const { violations } = await new AxeBuilder({ page })
    .include(hasOpenDialog ? TOP_DIALOG_SELECTOR : 'html')
    .options({ resultTypes: ['violations'] })
    .withTags(AXE_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // On a phone the system draws the status bar and the date picker.
    .exclude('.status-bar')
    .exclude('[data-testid="system-picker"]')
    // The default mode opens a second page, which takes the focus from this one.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
  );
}

const test = baseTest.extend({
  variant: ['light', { option: true }],
  browserFontSize: [16, { option: true }],

  /** Fails the test at its end if the page logged an error or a warning. */
  async page({ page, context, browserFontSize }, provideFixture) {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: browserFontSize },
    });
    const consoleProblems = [];
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !EXPECTED_MESSAGE_PATTERN.test(message.text())
      ) {
        consoleProblems.push(message.text());
      }
    });
    await provideFixture(page);
    expect(consoleProblems).toEqual([]);
  },

  /**
   * Writes `e2e/screenshots/<variant>/<name>.png`. In `AXE_VARIANTS`, fails the test at its end
   * with the accessibility violations of every captured screen.
   */
  async captureScreen({ page, variant }, provideFixture) {
    const axeViolations = [];
    await provideFixture(async name => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
      });
      if (AXE_VARIANTS.includes(variant)) {
        const violations = await findAxeViolations(page);
        axeViolations.push(...violations.map(text => `${name}: ${text}`));
      }
    });
    expect(axeViolations).toEqual([]);
  },

  /** Seeds the development household, and returns `{user, cars}` for one of `SEED_ACCOUNTS`. */
  signInSeedUser: ({ stack, backend }, provideFixture) =>
    provideFixture(async role => {
      await seedDatabaseOnce(stack.server, stack.fleet);
      const credentials = {
        email: SEED_ACCOUNTS[role].email,
        password: SEED_PASSWORD,
        deviceName: 'iPhone 17',
      };
      const { token, user } = await backend.callApi(
        null,
        'POST',
        '/auth/login',
        credentials
      );
      const { items: cars } = await backend.callApi({ token }, 'GET', '/cars');
      return { user: { ...user, token }, cars };
    }),
});

/** Runs `captureScreens` once for each variant of appearance, language and width. */
export function defineScreenshots(title, captureScreens) {
  for (const [variant, options] of Object.entries(OPTIONS_BY_VARIANT)) {
    test.describe(() => {
      test.use({ variant, ...options });
      test(`${title} @${variant}`, captureScreens);
    });
  }
}
