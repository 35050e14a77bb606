import { readFile } from 'node:fs/promises';
import { createTranslator } from './translator';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Drives the portal as the server serves it. */
export class Portal {
  constructor(page, backend, locale) {
    this.page = page;
    this.backend = backend;
    this.t = createTranslator('portal', locale.slice(0, 2));
  }

  async openPage(path = '') {
    await this.page.goto(`${this.backend.serverUrl}/portal${path}`);
  }

  async submitCredentials({ email, password }) {
    await this.getField(this.t('auth.fields.email')).fill(email);
    await this.getField(this.t('auth.fields.password')).fill(password);
    await this.page.keyboard.press('Enter');
  }

  /** Gets the session's cookie without the form, and opens `path`. */
  async signIn({ email, password }, path) {
    await this.page.request.post(
      `${this.backend.serverUrl}/auth/portal/login`,
      {
        headers: { 'Sec-Fetch-Site': 'same-origin' },
        data: { email, password },
        failOnStatusCode: true,
      }
    );
    await this.openPage(path);
    await this.page.getByRole('navigation').waitFor();
  }

  /** Ends the browser's session as the app's Signed-in devices does. */
  async revokeSession(user) {
    const { items } = await this.backend.callApi(user, 'GET', '/me/sessions');
    const { id } = items.find(session => !session.isCurrent);
    await this.backend.callApi(user, 'DELETE', `/me/sessions/${id}`);
  }

  getField(label, scope = this.page) {
    return scope.getByLabel(label, { exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the table row or the card of a trip, by its index on the page. */
  getTrip(index) {
    return this.page
      .locator('tr, li')
      .filter({ has: this.page.getByRole('checkbox') })
      .nth(index);
  }

  async openTrip(index) {
    await this.getTrip(index).getByRole('button').last().click();
  }

  async clickButton(name) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async openAccount() {
    await this.page
      .getByRole('button', { name: this.t('common.account') })
      .click();
  }

  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.clickButton(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }
}
