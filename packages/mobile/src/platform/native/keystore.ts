import * as Keychain from 'react-native-keychain';
import { z } from 'zod';
import type { Keystore } from '../PlatformServices';

const SESSION_SERVICE = 'com.fobless.session';
const SIGN_OUTS_SERVICE = 'com.fobless.pendingSignOuts';

const signOutsSchema = z.array(
  z.object({ serverUrl: z.string(), token: z.string() })
);

// Each request needs the token, and a keystore read is slow on Android.
let cachedToken: string | null = null;

async function readSecret(service: string): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  await Keychain.setGenericPassword('session', secret, {
    service,
    // Readable for background work on a locked phone, and left out of backups.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export const keystore: Keystore = {
  async getToken() {
    cachedToken ??= await readSecret(SESSION_SERVICE);
    return cachedToken;
  },

  async setToken(token) {
    await writeSecret(SESSION_SERVICE, token);
    cachedToken = token;
  },

  async deleteToken() {
    await Keychain.resetGenericPassword({ service: SESSION_SERVICE });
    cachedToken = null;
  },

  async getPendingSignOuts() {
    const json = await readSecret(SIGN_OUTS_SERVICE);
    return json ? signOutsSchema.parse(JSON.parse(json)) : [];
  },

  setPendingSignOuts: signOuts =>
    writeSecret(SIGN_OUTS_SERVICE, JSON.stringify(signOuts)),
};
