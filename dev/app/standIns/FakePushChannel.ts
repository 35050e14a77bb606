import type { Unsubscribe } from '@fobless/mobile/src/platform/PlatformServices';
import type {
  PushChannel,
  PushRegistrationResult,
} from '@fobless/mobile/src/platform/PushChannel';
import { pushPayloadSchema, SECOND_MS } from '@fobless/shared';
import type { PushPayload } from '@fobless/shared';

const DEVICE_TOKEN_LENGTH = 32;
const POLLING_INTERVAL_MS = SECOND_MS;

function generateDeviceToken(): string {
  return Array.from({ length: DEVICE_TOKEN_LENGTH }, () =>
    Math.floor(Math.random() * 16).toString(16)
  ).join('');
}

/** Registers like an iPhone, and delivers what the development server's outbox holds for it. */
export class FakePushChannel implements PushChannel {
  /** Null while the phone is not registered. */
  deviceToken: string | null = null;
  private registrationListener?: (result: PushRegistrationResult) => void;
  private messageListener?: (message: PushPayload) => void;

  /** While `distributor` is off, it answers like an Android phone without a UnifiedPush app. */
  constructor(private readonly distributor = { isOn: true }) {}

  register(): void {
    if (this.distributor.isOn) {
      this.deviceToken ??= generateDeviceToken();
      this.registrationListener?.({ type: 'apns', token: this.deviceToken });
    } else {
      this.registrationListener?.({ type: 'noDistributor' });
    }
  }

  unregister(): void {
    this.deviceToken = null;
  }

  onRegistration(
    listener: (result: PushRegistrationResult) => void
  ): Unsubscribe {
    this.registrationListener = listener;
    return () => {
      this.registrationListener = undefined;
    };
  }

  onMessage(listener: (message: PushPayload) => void): Unsubscribe {
    this.messageListener = listener;
    return () => {
      this.messageListener = undefined;
    };
  }

  /** Delivers the pushes that were sent to this phone since the last call. */
  async deliverPushes(simulatorUrl: string): Promise<void> {
    if (this.deviceToken === null) {
      return;
    }
    const response = await fetch(`${simulatorUrl}/pushes/${this.deviceToken}`, {
      method: 'POST',
    });
    const messages = pushPayloadSchema.array().parse(await response.json());
    messages.forEach(message => this.messageListener?.(message));
  }

  /** Calls `deliverPushes` for as long as the app runs. A failed call is made up for by the next. */
  startPolling(simulatorUrl: string): void {
    setInterval(
      () => void Promise.allSettled([this.deliverPushes(simulatorUrl)]),
      POLLING_INTERVAL_MS
    );
  }
}
