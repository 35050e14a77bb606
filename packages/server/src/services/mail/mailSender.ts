import { Socket } from 'node:net';
import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../../config/config';
import { isLoopbackUrl } from '../../config/environment';
import { SEND_TIMEOUT_MS, SendError } from '../notifications/attemptSend';

/** Nodemailer's error for a permanent refusal of the address. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(550),
});

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  /** Resolves when the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

function classifySmtpError(error: unknown): unknown {
  const { data: rejection } = recipientRejectionSchema.safeParse(error);
  return rejection
    ? new SendError(
        'recipientRejected',
        `The mail server answered ${rejection.responseCode} to RCPT TO`
      )
    : error;
}

export function createSmtpMailSender(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs = SEND_TIMEOUT_MS
): MailSender {
  const transportOptions = {
    url: config.SMTP_URL,
    // Mail carries sign-in codes, so it never crosses a network unencrypted.
    requireTLS: !isLoopbackUrl(config.SMTP_URL),
    ignoreTLS: isLoopbackUrl(config.SMTP_URL),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
  return {
    async sendMail(mail) {
      // Nodemailer times only silences. A slow server could keep the connection
      // open past the delivery's lease, and accept the mail beside its retry.
      const socket = new Socket();
      const deadline = setTimeout(() => socket.destroy(), timeoutMs);
      try {
        await nodemailer
          .createTransport({ ...transportOptions, socket })
          .sendMail({ ...mail, from: config.MAIL_FROM });
      } catch (error) {
        // Nodemailer only half-closes, which a frozen server never answers.
        socket.destroy();
        throw classifySmtpError(error);
      } finally {
        clearTimeout(deadline);
      }
    },
  };
}
