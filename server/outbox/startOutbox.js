import { setTimeout as sleep } from 'node:timers/promises';
import { createMailer } from '../mailer.js';
import {
  CLAIM_SECONDS,
  claimBulkEmails,
  claimRequestedEmails,
  renewClaim,
} from '../queries/outboxAttempts.js';
import { attemptEmail, recordAttempt } from './attemptEmail.js';

// Together no more than the three connections that Microsoft 365 allows.
const BULK_CONNECTION_COUNT = 2;
const REQUESTED_CONNECTION_COUNT = 1;

const POLL_INTERVAL_MS = 250;
const DATABASE_RETRY_DELAY_MS = 1000;
const SMTP_RETRY_DELAY_MS = 5000;
const RENEWAL_INTERVAL_MS = (CLAIM_SECONDS * 1000) / 3;

/** Sends the e-mails in the outbox until `stop` is called. Any number of processes can do so at once. */
export function startOutbox(dependencies) {
  const { config, database, logger } = dependencies;
  const stopController = new AbortController();
  const { signal } = stopController;
  // The only rejection is the abort, which ends the delay early.
  const waitUnlessStopped = (delayMs) => sleep(delayMs, undefined, { signal }).catch(() => {});
  const logFailure = (error) => logger.error({ error }, 'outbox failed');

  // Giving up would make the outbox send an e-mail again that the SMTP server has accepted.
  async function recordUntilStored(email, result) {
    do {
      try {
        return await recordAttempt(database, email, result);
      } catch (error) {
        logFailure(error);
        if (error.code !== 'service_unavailable') return;
        await waitUnlessStopped(DATABASE_RETRY_DELAY_MS);
      }
    } while (!signal.aborted);
  }

  async function processEmail(mailer, email) {
    const renewalTimer = setInterval(
      () => renewClaim(database, email).catch(logFailure),
      RENEWAL_INTERVAL_MS,
    );
    const result = await attemptEmail(dependencies, mailer, email).catch((error) => {
      logFailure(error);
      return { status: 'deferred', reason: error.message };
    });
    await recordUntilStored(email, result);
    clearInterval(renewalTimer);

    const { status, reason } = result;
    if (reason) {
      // A reply can quote the recipient's address, which the log must not hold.
      logger.warn({ emailId: email.id, status, reason: reason.replace(/\S+@\S+/g, '…') }, 'e-mail not sent');
    }
    return status;
  }

  /** Claims one e-mail per connection at a time, so that a killed process leaves few claims behind. */
  async function sendUntilStopped(connectionCount, claimEmails) {
    const mailer = createMailer(config, connectionCount);
    while (!signal.aborted) {
      try {
        const emails = await claimEmails(database, connectionCount, config.smtpMaxPerMinute);
        const statuses = await Promise.all(emails.map((email) => processEmail(mailer, email)));
        if (statuses.every((status) => status === 'unavailable')) {
          await waitUnlessStopped(emails.length === 0 ? POLL_INTERVAL_MS : SMTP_RETRY_DELAY_MS);
        }
      } catch (error) {
        logFailure(error);
        await waitUnlessStopped(DATABASE_RETRY_DELAY_MS);
      }
    }
    mailer.close();
  }

  const completion = Promise.all([
    sendUntilStopped(REQUESTED_CONNECTION_COUNT, claimRequestedEmails),
    sendUntilStopped(BULK_CONNECTION_COUNT, claimBulkEmails),
  ]);
  return {
    async stop() {
      stopController.abort();
      await completion;
    },
  };
}
