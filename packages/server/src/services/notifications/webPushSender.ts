// Pushes to Android phones through UnifiedPush, which is Web Push (RFC 8030, 8291, 8292).
import { globalAgent } from 'node:https';
import { DAY_MS, SECOND_MS } from '@fobless/shared';
import { sendNotification, WebPushError } from 'web-push';
import type { RequestOptions } from 'web-push';
import type { NotificationsConfig } from '../../config/notifications';
import { SEND_TIMEOUT_MS, SendError } from './attemptSend';
import type { PushSender } from './pushSender';

// How long the push service keeps a message for a phone that is offline.
const TIME_TO_LIVE_SECONDS = DAY_MS / SECOND_MS;
const ENDPOINT_GONE_STATUS_CODES = [404, 410];

/** An endpoint is a URL from a user, so the server posts only to the operator's list. */
export function isPushEndpointAllowed(
  { PUSH_ALLOWED_HOSTS: allowedHosts }: NotificationsConfig,
  endpoint: string
): boolean {
  const { host, hostname } = new URL(endpoint);
  return allowedHosts.includes(host) || allowedHosts.includes(hostname);
}

function getVapidDetails({
  VAPID_SUBJECT: subject,
  VAPID_PUBLIC_KEY: publicKey,
  VAPID_PRIVATE_KEY: privateKey,
}: NotificationsConfig): RequestOptions['vapidDetails'] {
  return subject && publicKey && privateKey
    ? { subject, publicKey, privateKey }
    : undefined;
}

function classifyWebPushError(error: unknown): unknown {
  if (!(error instanceof WebPushError)) {
    return error;
  }
  const isGone = ENDPOINT_GONE_STATUS_CODES.includes(error.statusCode);
  return new SendError(
    isGone ? 'unregistered' : 'unavailable',
    `The push service answered ${error.statusCode}`
  );
}

export function createWebPushSender(
  config: NotificationsConfig,
  agent = globalAgent
): PushSender<'unifiedPush'> {
  return {
    async sendPush(registration, payload) {
      // The operator may have removed the host since the phone registered.
      if (!isPushEndpointAllowed(config, registration.endpoint)) {
        throw new SendError(
          'notConfigured',
          "The endpoint's host is not in PUSH_ALLOWED_HOSTS"
        );
      }
      await sendNotification(registration, JSON.stringify(payload), {
        agent,
        vapidDetails: getVapidDetails(config),
        // A lower urgency may wait until the phone wakes, and each push is due now.
        urgency: 'high',
        TTL: TIME_TO_LIVE_SECONDS,
        timeout: SEND_TIMEOUT_MS,
      }).catch((error: unknown) => {
        throw classifyWebPushError(error);
      });
    },
  };
}
