import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listenOnLoopback.js';

/** Converts `reply`, such as "550 5.1.1 No such user", to the error that makes SMTPServer send it. */
function createReplyError(reply) {
  return reply ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }) : null;
}

/**
 * Starts an SMTP server that appends what it receives to `emails`, or defers it while `isAvailable` is false.
 * `checkRecipient(address)` and the awaited `checkEmail(email)` refuse by returning a reply. `serverOptions` are
 * SMTPServer's.
 */
export async function startSmtpServer({ checkRecipient, checkEmail, ...serverOptions } = {}) {
  const mailbox = { emails: [], isAvailable: true };

  async function receiveEmail(stream, { envelope }) {
    const { from, subject, text, html, messageId, headerLines } = await simpleParser(stream);
    const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
    const headers = Object.fromEntries(
      headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
    );
    const email = { from: from.value[0], to, subject, text, html, messageId, headers };
    const reply = await checkEmail?.(email);
    if (reply) throw createReplyError(reply);
    mailbox.emails.push(email);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (address, session, callback) =>
      callback(createReplyError(!mailbox.isAvailable && '451 unavailable')),
    onRcptTo: ({ address }, session, callback) => callback(createReplyError(checkRecipient?.(address))),
    onData: (stream, session, callback) =>
      void receiveEmail(stream, session).then(() => callback(), callback),
    ...serverOptions,
  });
  // A sender that is killed resets its connection, which the library reports as a server error.
  smtpServer.on('error', () => {});
  const port = await listenOnLoopback(smtpServer.server);
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
