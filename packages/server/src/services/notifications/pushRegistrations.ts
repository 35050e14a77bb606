import type { PushRegistration } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import { createInvalidInputError } from '../../helpers/ApiError';
import {
  deleteSessionPushRegistration,
  lockSession,
  upsertPushRegistration,
} from './pushRegistrationQueries';
import { isPushEndpointAllowed } from './webPushSender';

/** Replaces the session's registration. Any other session of that phone loses it. */
export async function registerPush(
  { pool, config }: Context,
  sessionId: string,
  registration: PushRegistration
): Promise<void> {
  if (
    registration.type === 'unifiedPush' &&
    !isPushEndpointAllowed(config, registration.endpoint)
  ) {
    throw createInvalidInputError({ endpoint: 'invalid' });
  }
  await runInTransaction(pool, async db => {
    if (await lockSession(db, sessionId)) {
      await deleteSessionPushRegistration(db, sessionId);
      await upsertPushRegistration(db, sessionId, registration);
    }
  });
}

export function unregisterPush(
  { pool }: Context,
  sessionId: string
): Promise<void> {
  return deleteSessionPushRegistration(pool, sessionId);
}
