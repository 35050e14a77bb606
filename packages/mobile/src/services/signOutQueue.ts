// Ends sessions on the server, and with them their push registration and limited tokens.
import { isTransientError } from '@fobless/shared';
import type { Keystore, PendingSignOut } from '../platform/PlatformServices';
import { sendRequest } from './httpClient';

/** Resolves to false if the request must be repeated. A 401 means that the session has ended. */
async function sendSignOut({
  serverUrl,
  token,
}: PendingSignOut): Promise<boolean> {
  const result = await sendRequest(
    { baseURL: serverUrl, url: '/auth/logout', method: 'POST' },
    token
  );
  return 'data' in result || !isTransientError(result.error);
}

/** Ends the current session, or queues that if the server cannot be reached. */
export async function endServerSession(
  keystore: Keystore,
  serverUrl: string
): Promise<void> {
  const token = await keystore.getToken();
  if (token && !(await sendSignOut({ serverUrl, token }))) {
    const signOuts = await keystore.getPendingSignOuts();
    await keystore.setPendingSignOuts([...signOuts, { serverUrl, token }]);
  }
}

export async function sendPendingSignOuts(keystore: Keystore): Promise<void> {
  for (const signOut of await keystore.getPendingSignOuts()) {
    if (await sendSignOut(signOut)) {
      // The queue can have grown during the request.
      const signOuts = await keystore.getPendingSignOuts();
      await keystore.setPendingSignOuts(
        signOuts.filter(({ token }) => token !== signOut.token)
      );
    }
  }
}
