// The download of a user's own data, as one JSON file.
import { Readable } from 'node:stream';
import { canViewLocation, getAccessState, MINUTE_MS } from '@fobless/shared';
import type { Access, Booking, DataExportLink } from '@fobless/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../context';
import type { Database } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import type { Download } from '../../helpers/downloads';
import { generateToken, hashSecret } from '../../helpers/secrets';
import { listActiveUserAccesses } from '../access/accessControl';
import { selectUser } from '../accounts/userQueries';
import { createFullBookingView } from '../bookings/bookingView';
import { selectUserBookings } from '../bookings/queries';
import { listCarIds } from '../cars/readCars';
import type { RateLimit } from '../rateLimiter';
import {
  selectExportLinkUserId,
  selectOwnAccesses,
  selectSections,
  upsertExportLink,
} from './queries';

export const DATA_EXPORT_LINK_PATH = '/data-export';

// A link is short-lived and not single-use, because a phone's browser can
// request a download twice: once to ask the user, and once to save it.
const LINK_LIFETIME_MS = 2 * MINUTE_MS;

const DATA_EXPORTS_PER_USER: RateLimit = {
  name: 'dataExports',
  maxCount: 10,
  windowMs: MINUTE_MS,
};

/** The state of an access and of a booking depends on the clock, so SQL alone cannot export them. */
async function loadSharingSections(
  db: Database,
  userId: string,
  now: Date
): Promise<{ accesses: Access[]; bookings: Booking[] }> {
  const accesses = await selectOwnAccesses(db, userId);
  const bookings = await selectUserBookings(db, userId);
  return {
    accesses: accesses.map(access => ({
      ...access,
      state: getAccessState(access, now),
    })),
    bookings: bookings.map(booking => createFullBookingView(booking, now)),
  };
}

async function* generateJsonChunks(
  context: Context,
  userId: string
): AsyncGenerator<string> {
  const { pool, clock } = context;
  const now = clock.now();
  const user = await selectUser(pool, userId);
  const accesses = await listActiveUserAccesses(
    pool,
    userId,
    await listCarIds(context, userId),
    now
  );
  const locatableCarIds = accesses
    .filter(canViewLocation)
    .map(access => access.carId);

  yield `{"exportedAt": ${JSON.stringify(now)},\n"user": ${JSON.stringify(user)}`;
  const sharingSections = await loadSharingSections(pool, userId, now);
  for (const [name, rows] of Object.entries(sharingSections)) {
    yield `,\n"${name}": ${JSON.stringify(rows)}`;
  }
  for await (const { name, json } of selectSections(
    pool,
    userId,
    locatableCarIds
  )) {
    yield `,\n"${name}": ${json}`;
  }
  yield '}\n';
}

export async function exportUserData(
  context: Context,
  userId: string
): Promise<Download> {
  await context.rateLimiter.countUse(DATA_EXPORTS_PER_USER, userId);
  return {
    fileName: 'fobless-data.json',
    content: Readable.from(generateJsonChunks(context, userId)),
  };
}

/** The app opens the link in the browser, which can save a file. Signing out ends the link. */
export async function createExportLink(
  { pool, clock, config }: Context,
  sessionId: string
): Promise<DataExportLink> {
  const token = generateToken();
  const expiresAt = addMilliseconds(
    clock.now(),
    LINK_LIFETIME_MS
  ).toISOString();
  await upsertExportLink(pool, sessionId, hashSecret(token), expiresAt);
  return {
    url: `${config.PUBLIC_URL}${DATA_EXPORT_LINK_PATH}?token=${token}`,
    expiresAt,
  };
}

export async function exportLinkedUserData(
  context: Context,
  token: string
): Promise<Download> {
  const userId = await selectExportLinkUserId(
    context.pool,
    hashSecret(token),
    context.clock.now()
  );
  if (!userId) {
    throw new ApiError('codeInvalid', 'The token is unknown or has expired');
  }
  return exportUserData(context, userId);
}
