// The app with stand-ins handed in. It fills its window, which the panel embeds as a frame.
import '@fontsource-variable/inter/index.css';
import './phone.css';
import { App } from '@fobless/mobile/App';
import { createRoot } from 'react-dom/client';
import { applyFontScale } from '../standIns/applyFontScale';
import { createSimulatedPhone } from '../standIns/createSimulatedPhone';
import type { SimulatedPhone } from '../standIns/createSimulatedPhone';
import { NotificationBanner } from './NotificationBanner';

declare global {
  interface Window {
    /** For the panel and for end-to-end tests. */
    simulatedPhone?: SimulatedPhone;
  }
}

const DEFAULT_BROWSER_FONT_SIZE = 16;

// The browser's font size setting stands in for the phone's text size setting.
const browserFontSize = parseFloat(
  getComputedStyle(document.documentElement).fontSize
);
if (browserFontSize !== DEFAULT_BROWSER_FONT_SIZE) {
  applyFontScale(browserFontSize / DEFAULT_BROWSER_FONT_SIZE);
}

const phone = createSimulatedPhone(localStorage, [...navigator.languages]);
phone.device.setAppearance = appearance => {
  document.documentElement.style.colorScheme =
    appearance === 'system' ? '' : appearance;
};
phone.pushChannel.startPolling('/simulator');
window.simulatedPhone = phone;

// A browser scrolls a clipping view to reveal an element in it. On a phone, such a view stays put.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof Element &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  { capture: true }
);

const launchUrl = new URLSearchParams(location.search).get('launchUrl');
if (launchUrl) {
  phone.links.receiveUrl(launchUrl);
}

const buildConfig = {
  defaultServerUrl: `${location.origin}/api`,
  allowsCleartext: true,
};
createRoot(document.querySelector('main') ?? document.body).render(
  <>
    <App platform={phone} buildConfig={buildConfig} />
    <NotificationBanner notifications={phone.notifications} />
  </>
);
