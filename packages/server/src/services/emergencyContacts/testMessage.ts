import { HOUR_MS, SECOND_MS } from '@fobless/shared';
import type { TestMessageResult } from '@fobless/shared';
import type { Context } from '../../context';
import { EMERGENCY_CONTACT_TEXTS } from '../../i18n/emergencyContacts';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { describeCar } from '../alerts/renderAlert';
import { getCarRow } from '../cars/readCars';
import { attemptSend } from '../notifications/attemptSend';
import { sendMessage } from '../notifications/sendMessage';
import type { RateLimit } from '../rateLimiter';
import { createContactMessages } from './contactMessages';
import { getContactRow } from './contacts';

// The app waits 15 s for a response.
const TEST_SEND_TIMEOUT_MS = 10 * SECOND_MS;

const TEST_MESSAGES_PER_USER: RateLimit = {
  name: 'testMessages',
  maxCount: 10,
  windowMs: HOUR_MS,
};

/** Sends at once and without retries, so that the owner sees the real outcome. */
export async function sendTestMessage(
  context: Context,
  scope: CarScope,
  contactId: string
): Promise<TestMessageResult> {
  const { pool, logger, rateLimiter } = context;
  await requireOwnerAccess(pool, scope);
  const contact = await getContactRow(pool, scope.carId, contactId);
  await rateLimiter.countUse(TEST_MESSAGES_PER_USER, scope.userId);

  const car = await getCarRow(pool, scope.carId);
  const { locale } = contact;
  const { testTitle: title, formatTestBody } = EMERGENCY_CONTACT_TEXTS[locale];
  const body = formatTestBody(car.owner.displayName, describeCar(car));
  const messages = createContactMessages(contact, `${title}. ${body}`, {
    locale,
    title,
    paragraphs: [body],
  });
  const attempts = messages.map(async message => ({
    channel: message.channel,
    address: message.address,
    failure: await attemptSend(
      logger,
      signal => sendMessage(context, message, signal),
      TEST_SEND_TIMEOUT_MS
    ),
  }));
  return { attempts: await Promise.all(attempts) };
}
