import { createSignedInStorage } from '@fobless/dev/src/testing/signedInStorage';
import { createTranslator } from './translator';

/** Drives the app in the preview. Its locators skip the screens below the top one. */
export class Phone {
  constructor(page, backend, locale) {
    this.page = page;
    this.backend = backend;
    /** The app's texts, for tests that run in several languages. */
    this.t = createTranslator('mobile', locale);
  }

  /** Starts the app: signed out, signed in as `user`, or on the dashboard of `car`. */
  async launchApp(user, car) {
    if (user) {
      const cachedCar =
        car && (await this.backend.callApi(user, 'GET', `/cars/${car.id}`));
      await this.page.goto('/api/health');
      await this.page.evaluate(
        items => void Object.assign(localStorage, items),
        createSignedInStorage(user, cachedCar)
      );
    }
    await this.page.goto('/phone.html');
  }

  /** Sets the clocks of the phone and the server, which then keep running. */
  async setTime(time) {
    await this.page.clock.setSystemTime(time);
    await this.backend.setClockOffset(Date.parse(time) - Date.now());
  }

  getByRole(role, name) {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  /** Of several matches, returns the last, which is the one in front. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last();
  }

  async tapButton(name) {
    await this.getButton(name).last().click();
  }

  async tapText(text) {
    await this.getText(text).click();
  }

  async dismissToast() {
    await this.page.getByRole('alert').last().click();
  }

  async goBack() {
    await this.page.getByLabel(/back$/).filter({ visible: true }).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getByRole('textbox', label).fill(value);
    }
  }

  async setSwitch(name, isOn) {
    await this.page.evaluate(
      ([name, isOn]) => window.simulatedPhone.switches[name].setIsOn(isOn),
      [name, isOn]
    );
  }

  async openLink(url) {
    await this.page.evaluate(
      url => window.simulatedPhone.links.receiveUrl(url),
      url
    );
  }
}
