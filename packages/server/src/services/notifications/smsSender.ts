import type { NotificationsConfig } from '../../config/notifications';

const UCS2_CODING = '2';

export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves when the gateway has accepted `sms`. */
  sendSms(sms: Sms, signal: AbortSignal): Promise<void>;
}

/**
 * Returns null without `SMS_GATEWAY_URL`, which is Kannel's sendsms URL with
 * `username`, `password` and `from` in its query.
 */
export function createKannelSmsSender({
  SMS_GATEWAY_URL: gatewayUrl,
}: NotificationsConfig): SmsSender | null {
  if (!gatewayUrl) {
    return null;
  }
  return {
    async sendSms({ to, text }, signal) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      // Without both, Kannel accepts Polish and Czech text and corrupts it.
      url.searchParams.set('coding', UCS2_CODING);
      url.searchParams.set('charset', 'UTF-8');
      const response = await fetch(url, { signal, redirect: 'error' });
      const responseText = await response.text();
      if (!response.ok) {
        throw new Error(`Kannel answered ${response.status}: ${responseText}`);
      }
    },
  };
}
