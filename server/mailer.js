import ipaddr from 'ipaddr.js';
import { createTransport } from 'nodemailer';

// Short enough for sending to resume within 30 seconds of an outage that leaves connections hanging.
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;

// RFC 3463 and 7505: no such mailbox, no such domain, invalid syntax, a domain that accepts no e-mail.
const FINAL_REJECTION_PATTERN = /^5\d\d[ -]#?5\.1\.(1|2|3|10)\b/;
const SERVER_FAILURE_PATTERN = /^(421|4\d\d[ -]4\.3\.)/;
// API marks nodemailer's own checks of an e-mail.
const EMAIL_COMMANDS = ['RCPT TO', 'DATA', 'API'];

function isLoopbackHost(hostname) {
  const host = hostname.toLowerCase().replace(/^\[|\]$/g, '');
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

export function buildTransportOptions(smtpUrl) {
  return {
    url: smtpUrl,
    requireTLS: !isLoopbackHost(new URL(smtpUrl).hostname),
    pool: true,
    // Only the outbox retries.
    maxRequeues: 0,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: SOCKET_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
}

function classifyFailure({ command, response = '' }) {
  if (command === 'RCPT TO' && FINAL_REJECTION_PATTERN.test(response)) return 'rejected';
  return EMAIL_COMMANDS.includes(command) && !SERVER_FAILURE_PATTERN.test(response)
    ? 'deferred'
    : 'unavailable';
}

export function createMailer({ smtpUrl, mailFrom, provider }, maxConnections) {
  const transport = createTransport(
    { ...buildTransportOptions(smtpUrl), maxConnections },
    {
      from: mailFrom,
      replyTo: { name: provider.name, address: provider.email },
      headers: { 'Auto-Submitted': 'auto-generated' },
    },
  );

  /**
   * Sends `content` (`{ subject, text, html, headers, messageId }`) to `recipient` (`{ fullName, email }`) and
   * resolves with `{ status, reason, mayHaveArrived }`. `status` is `sent`, `rejected` (the address does not
   * exist), `deferred` (the server did not accept this e-mail) or `unavailable` (it accepts none).
   */
  async function sendEmail(recipient, content) {
    try {
      await transport.sendMail({ ...content, to: { name: recipient.fullName, address: recipient.email } });
      return { status: 'sent', mayHaveArrived: true };
    } catch (error) {
      return {
        status: classifyFailure(error),
        reason: EMAIL_COMMANDS.includes(error.command) ? (error.response ?? error.message) : error.message,
        // A connection that fails without a reply may have done so after the server accepted the e-mail.
        mayHaveArrived: error.command === 'CONN' && !error.response && error.syscall !== 'connect',
      };
    }
  }

  return { sendEmail, close: () => transport.close() };
}
