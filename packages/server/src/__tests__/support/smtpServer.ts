import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. `mails` holds what it accepted, parsed. */
export async function startTestSmtpServer(options = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const recipients = session.envelope.rcptTo.map(
          ({ address }) => address
        );
        mails.push({ ...mail, recipients });
        callback();
      }, callback);
    },
    ...options,
  });
  // A process that a test kills in mid-send resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
