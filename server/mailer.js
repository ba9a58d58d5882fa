import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 30_000;

export function createMailer({ smtpUrl, mailFrom, provider }) {
  const transport = createTransport(
    { url: smtpUrl, pool: true, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from: mailFrom, replyTo: { name: provider.name, address: provider.email } },
  );

  return {
    /** Sends `content` (`{ subject, text, html }`) to `recipient` (`{ fullName, email }`). */
    sendEmail: (recipient, content) =>
      transport.sendMail({ ...content, to: { name: recipient.fullName, address: recipient.email } }),
    close: () => transport.close(),
  };
}
