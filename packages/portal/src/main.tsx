import '@fontsource-variable/inter';
import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router';
import { z } from 'zod';
import { createI18n } from './i18n/createI18n';
import { createPortalRouter } from './router';
import { createPortalStore } from './store/createPortalStore';
import { selectLocale } from './store/settingsSlice';
import { defineColorProperties } from './theme/colorProperties';

// The Content Security Policy forbids the `new Function` with which zod compiles schemas.
z.config({ jitless: true });
defineColorProperties(document.documentElement);

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with the id "root"');
}
const store = createPortalStore();

createRoot(container).render(
  <StrictMode>
    <Provider store={store}>
      <I18nextProvider i18n={createI18n(selectLocale(store.getState()))}>
        <RouterProvider router={createPortalRouter()} />
      </I18nextProvider>
    </Provider>
  </StrictMode>
);
