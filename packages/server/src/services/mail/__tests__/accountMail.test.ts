import { afterAll, describe, expect, it } from 'vitest';
import {
  createApiClient,
  generateTestEmail,
  setUpTestServer,
} from '../../../__tests__/support';
import { startTestSmtpServer } from '../../../__tests__/support/smtpServer';
import { createSmtpMailSender } from '../mailSender';
import { renderMail } from '../renderMessage';

const smtpServer = await startTestSmtpServer();
const mailSender = createSmtpMailSender({
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'Fobless <fobless@example.com>',
});

afterAll(() => smtpServer.stop());
setUpTestServer(() => ({ dependencies: { mailSender } }));

async function waitForMail(email) {
  function findMail() {
    return smtpServer.mails.find(mail => mail.recipients.includes(email));
  }
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

async function requestMagicLinkMail(locale) {
  const email = generateTestEmail();
  await createApiClient()
    .post('/auth/magic-link')
    .send({ email, locale })
    .expect(202);
  return waitForMail(email);
}

describe('account mail over SMTP', () => {
  it.each([
    ['en', 'Sign in to Fobless'],
    ['de', 'Bei Fobless anmelden'],
    ['pl', 'Zaloguj się do Fobless'],
    ['cs', 'Přihlášení do Fobless'],
  ])('is written in %s', async (locale, expectedSubject) => {
    expect((await requestMagicLinkMail(locale)).subject).toBe(expectedSubject);
  });

  it('holds a link under PUBLIC_URL whose code signs in', async () => {
    const mail = await requestMagicLinkMail('cs');
    const [, code] = mail.text.match(
      /http:\/\/localhost:3000\/link\/sign-in\?code=(\S+)/
    );

    const response = await createApiClient()
      .post('/auth/magic-link/verify')
      .send({ code });

    expect(response.status).toBe(200);
  });

  it('adds no header for a line break in the title', async () => {
    const email = generateTestEmail();
    const message = {
      locale: 'en',
      title: 'Hello\r\nX-Injected: yes',
      paragraphs: [],
    };

    await mailSender.sendMail(renderMail(email, message));

    expect((await waitForMail(email)).headers.has('x-injected')).toBe(false);
  });

  it('escapes markup in the HTML part', () => {
    const { html } = renderMail('anna@example.com', {
      locale: 'en',
      title: 'Hello',
      paragraphs: ['<img src=x>'],
    });

    expect(html).toContain('<p>&lt;img src=x&gt;</p>');
  });
});
