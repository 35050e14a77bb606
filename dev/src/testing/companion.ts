import type { Page, Session } from '@fobless/shared';
import type { BackendClient, TestUser } from './BackendClient';

/** Signs out the watch and the shortcuts, as Signed-in devices does. */
export async function revokeLimitedToken(
  backend: BackendClient,
  user: TestUser
): Promise<void> {
  const { items } = await backend.callApi<Page<Session>>(
    user,
    'GET',
    '/me/sessions'
  );
  for (const { id } of items.filter(session => session.isLimited)) {
    await backend.callApi(user, 'DELETE', `/me/sessions/${id}`);
  }
}
