// Hands one message to the sender of its channel.
import type { PushPayload, PushRegistration } from '@fobless/shared';
import type { Context } from '../../context';
import { SendError } from './attemptSend';
import type { OutgoingMessage } from './deliveryQueries';
import {
  deletePushAddress,
  selectPushRegistration,
} from './pushRegistrationQueries';
import { getPushAddress } from './pushSender';

function requireSender<Sender>(
  sender: Sender | null,
  variableName: string
): Sender {
  if (!sender) {
    throw new SendError('notConfigured', `${variableName} is not set`);
  }
  return sender;
}

function sendRegistrationPush(
  { apnsSender, webPushSender }: Context,
  registration: PushRegistration,
  payload: PushPayload,
  signal: AbortSignal
): Promise<void> {
  if (registration.type === 'unifiedPush') {
    return webPushSender.sendPush(registration, payload, signal);
  }
  const sender = requireSender(apnsSender, 'APNS_KEY_PATH');
  return sender.sendPush(registration, payload, signal);
}

/** Looks the registration up for each attempt, so that a sign-out also stops the retries. */
async function sendSessionPush(
  context: Context,
  sessionId: string,
  payload: PushPayload,
  signal: AbortSignal
): Promise<void> {
  const registration = await selectPushRegistration(context.pool, sessionId);
  if (!registration) {
    throw new SendError(
      'unregistered',
      `Session ${sessionId} has no push registration`
    );
  }
  try {
    await sendRegistrationPush(context, registration, payload, signal);
  } catch (error) {
    if (error instanceof SendError && error.failure === 'unregistered') {
      await deletePushAddress(context.pool, getPushAddress(registration));
    }
    throw error;
  }
}

export async function sendMessage(
  context: Context,
  { channel, address, content }: OutgoingMessage,
  signal: AbortSignal
): Promise<void> {
  switch (channel) {
    case 'push':
      return sendSessionPush(context, address, content, signal);
    case 'mail':
      return context.mailSender.sendMail(content);
    case 'sms':
      return requireSender(context.smsSender, 'SMS_GATEWAY_URL').sendSms(
        content,
        signal
      );
  }
}
