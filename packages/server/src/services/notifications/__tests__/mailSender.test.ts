import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestSmtpServer } from '../../../__tests__/support/smtpServer';
import { createSmtpMailSender } from '../../mail/mailSender';
import { renderMail } from '../../mail/renderMessage';
import { attemptTestSend, SHORT_TIMEOUT_MS } from './senderSupport';

const MAIL = renderMail('mum@example.com', {
  locale: 'cs',
  title: 'Zjištěna nehoda',
  paragraphs: ['Volejte 112.'],
});

async function sendTestMail(serverOptions, timeoutMs) {
  const { url, mails, stop } = await startTestSmtpServer(serverOptions);
  onTestFinished(stop);
  const sender = createSmtpMailSender({
    SMTP_URL: url,
    MAIL_FROM: 'fobless@example.com',
  });
  const failure = await attemptTestSend(() => sender.sendMail(MAIL), timeoutMs);
  return { failure, mails };
}

describe('the SMTP sender', () => {
  it('succeeds once the server has the mail', async () => {
    expect(await sendTestMail({})).toMatchObject({
      failure: null,
      mails: [{ recipients: ['mum@example.com'], subject: 'Zjištěna nehoda' }],
    });
  });

  it.each([
    [550, 'onRcptTo', 'recipientRejected'],
    [451, 'onRcptTo', 'unavailable'],
    [550, 'onMailFrom', 'unavailable'],
  ])(
    'reports %i from %s as %s',
    async (responseCode, handlerName, expectedFailure) => {
      const refusal = Object.assign(new Error('Refused'), { responseCode });

      const { failure } = await sendTestMail({
        [handlerName]: (_address, _session, callback) => callback(refusal),
      });

      expect(failure).toBe(expectedFailure);
    }
  );

  it('times out if the server sends no greeting', async () => {
    const { failure } = await sendTestMail(
      { onConnect: vi.fn() },
      SHORT_TIMEOUT_MS
    );

    expect(failure).toBe('timeout');
  });
});
