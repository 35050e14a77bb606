// The backend and a phone, for tests that render nothing.
import { createSimulatedPhone } from '@fobless/dev/app/standIns/createSimulatedPhone';
import { BackendClient } from '@fobless/dev/src/testing/BackendClient';
import { createSignedInStorage } from '@fobless/dev/src/testing/signedInStorage';
import { createAppStore } from '../../store/createAppStore';

export const backend = new BackendClient(
  process.env.TEST_SERVER_URL,
  process.env.TEST_SIMULATOR_URL
);

function createPhoneStorage(initialItems) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: key => void items.delete(key),
  };
}

/** Returns a phone that is signed out, or has the session of `user` and a cached `car`. */
export function createTestPhone(user, car, languageTags = ['en-GB']) {
  const storage = createPhoneStorage(
    user ? createSignedInStorage(user, car) : {}
  );
  return createSimulatedPhone(storage, languageTags);
}

/** Resolves once the store has read the phone's storage. */
export async function createSignedInStore(user, car) {
  const phone = createTestPhone(user, car);
  const { store, persistor } = createAppStore(phone, {
    defaultServerUrl: backend.serverUrl,
  });
  await new Promise(resolve => persistor.subscribe(resolve));
  return { store, phone };
}
