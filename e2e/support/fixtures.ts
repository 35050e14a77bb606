import { createTemporaryDatabase } from '@fobless/dev/src/database';
import {
  createPreviewConfig,
  createPreviewProxy,
} from '@fobless/dev/src/previewConfig';
import { startBackend } from '@fobless/dev/src/startBackend';
import { BackendClient } from '@fobless/dev/src/testing/BackendClient';
import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { Phone } from './Phone';

export { expect };

/** `backend` arranges data and `phone` drives the app. Each worker has its own server and database. */
export const test = baseTest.extend({
  stack: [
    // Playwright requires the destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const database = await createTemporaryDatabase();
      const backend = await startBackend({ databaseUrl: database.url });
      const previewServer = await preview({
        ...createPreviewConfig(),
        // The proxy would log each socket that a closing page resets.
        logLevel: 'silent',
        preview: {
          host: '127.0.0.1',
          port: 0,
          proxy: createPreviewProxy(backend),
        },
      });
      await provideFixture({
        ...backend,
        previewUrl: previewServer.resolvedUrls.local[0],
      });
      await previewServer.close();
      await backend.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, provideFixture) => provideFixture(stack.previewUrl),

  async backend({ stack }, provideFixture) {
    const backend = new BackendClient(stack.server.url, stack.simulatorUrl);
    await provideFixture(backend);
    await backend.setClockOffset(0);
  },

  async phone({ page, backend, locale }, provideFixture) {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provideFixture(new Phone(page, backend, locale.slice(0, 2)));
    expect(uncaughtErrors).toEqual([]);
  },
});
