import type { Dependencies } from '@fobless/server/context';
import { getPushAddress } from '@fobless/server/services/notifications/pushSender';
import type { PushPayload, PushRegistration } from '@fobless/shared';
import type { Logger } from 'pino';
import type { SentMessage } from '../simulator/controlTypes';

/** Keeps and logs what the stand-in senders would have sent. */
export class Outbox {
  /** Oldest first. */
  readonly messages: SentMessage[] = [];

  constructor(private readonly logger: Logger) {}

  addMessage(message: SentMessage): Promise<void> {
    this.messages.push(message);
    const { channel, to, title, text } = message;
    this.logger.info(`${channel} to ${to}: ${title}\n${text}`);
    return Promise.resolve();
  }

  listMessages(channel: SentMessage['channel'], to: string): SentMessage[] {
    return this.messages.filter(
      message => message.channel === channel && message.to === to
    );
  }

  /** Returns the code in the newest mail to `email`. */
  getMailedCode(email: string): string {
    const code = this.listMessages('mail', email)
      .at(-1)
      ?.text.match(/code=([\w-]+)/)?.[1];
    if (!code) {
      throw new Error(`The newest mail to ${email} has no code`);
    }
    return code;
  }
}

/** Returns a stand-in for each sender, which writes to `outbox`. */
export function createOutboxSenders(
  outbox: Outbox
): Pick<
  Dependencies,
  'mailSender' | 'smsSender' | 'apnsSender' | 'webPushSender'
> {
  function sendPush(
    registration: PushRegistration,
    payload: PushPayload
  ): Promise<void> {
    return outbox.addMessage({
      channel: 'push',
      to: getPushAddress(registration),
      title: payload.title,
      text: payload.body,
      payload,
    });
  }

  return {
    mailSender: {
      sendMail: ({ to, subject, text }) =>
        outbox.addMessage({ channel: 'mail', to, title: subject, text }),
    },
    smsSender: {
      sendSms: ({ to, text }) =>
        outbox.addMessage({ channel: 'sms', to, title: 'SMS', text }),
    },
    apnsSender: { sendPush },
    webPushSender: { sendPush },
  };
}
