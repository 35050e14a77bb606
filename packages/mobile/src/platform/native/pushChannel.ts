// APNs on iOS and UnifiedPush on Android.
import { pushRegistrationSchema } from '@fobless/shared';
import type { PushChannel, PushRegistrationResult } from '../PushChannel';
import { createJsonListener } from './pushMessages';
import NativePush from './specs/NativePush';
import type { PushRegistrationEvent } from './specs/NativePush';

function parseRegistrationEvent(
  event: PushRegistrationEvent
): PushRegistrationResult {
  const { type, p256dh, auth } = event;
  if (type === 'noDistributor') {
    return { type };
  }
  const { data: registration } = pushRegistrationSchema.safeParse({
    ...event,
    keys: { p256dh, auth },
  });
  return registration ?? { type: 'failed' };
}

export const pushChannel: PushChannel = {
  register: token => NativePush.requestRegistration(token),
  unregister: () => NativePush.unregister(),
  onRegistration(listener) {
    const subscription = NativePush.onRegistration(event => {
      if (event.type === 'failed') {
        console.error('Push registration failed:', event.reason);
      }
      listener(parseRegistrationEvent(event));
    });
    return () => subscription.remove();
  },
  onMessage(listener) {
    const subscription = NativePush.onMessage(createJsonListener(listener));
    return () => subscription.remove();
  },
};
