import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listenOnLoopback.js';

/** Starts an SMTP server that appends what it receives to `emails`, or defers it while `isAvailable` is false. */
export async function startSmtpServer() {
  const mailbox = { emails: [], isAvailable: true };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(address, session, callback) {
      callback(mailbox.isAvailable ? null : Object.assign(new Error('unavailable'), { responseCode: 451 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        mailbox.emails.push({ to, subject, text, html });
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which the library reports as a server error.
  smtpServer.on('error', () => {});
  const port = await listenOnLoopback(smtpServer.server);
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
