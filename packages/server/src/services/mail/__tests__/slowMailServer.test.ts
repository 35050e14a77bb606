import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestSmtpServer } from '../../../__tests__/support/smtpServer';
import { createSmtpMailSender } from '../mailSender';

const TIMEOUT_MS = 500;
const MAIL = { to: 'mum@example.com', subject: 'Crash', text: '', html: '' };

function answerSlowly(_address, _session, callback) {
  setTimeout(callback, TIMEOUT_MS * 0.6);
}

describe('the SMTP sender', () => {
  it('gives up on a server whose answers together exceed the timeout', async () => {
    const { url, stop } = await startTestSmtpServer({
      onMailFrom: answerSlowly,
      onRcptTo: answerSlowly,
    });
    onTestFinished(stop);
    const config = { SMTP_URL: url, MAIL_FROM: 'fobless@example.com' };

    await expect(
      createSmtpMailSender(config, TIMEOUT_MS).sendMail(MAIL)
    ).rejects.toThrow();
  });
});
