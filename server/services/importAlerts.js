import { enqueueProviderAlert } from '../outbox/enqueue.js';
import { claimDailyAlert } from '../queries/importHistory.js';
import { acquireTransactionLock } from '../queries/locks.js';

const UNCHANGED_TEXT = 'Participants still see the data of the import before it.';

const ALERT_TEXTS = {
  skipped_rows: {
    subject: 'The import skipped rows',
    getSummary: ({ skippedRowCount }) =>
      `The latest snapshot import was applied without its invalid rows (${skippedRowCount} skipped).`,
  },
  rejected: {
    subject: 'The import was rejected',
    getSummary: () => `The latest snapshot import was rejected. ${UNCHANGED_TEXT}`,
  },
  failed: {
    subject: 'The import failed',
    getSummary: () => `The latest snapshot import failed on the server. ${UNCHANGED_TEXT}`,
  },
  interrupted: {
    subject: 'The import was interrupted',
    getSummary: () => 'The latest snapshot import was stopped before it reported a result. Run it again.',
  },
};

// The value and message of a row's error can name a person, and erasure cannot reach a sent e-mail.
function describeError({ file, row, column, message }) {
  return row
    ? [file, `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ')
    : `${file}: ${message}.`;
}

/** E-mails the provider about a snapshot `attempt` that was not applied in full, at most once per calendar day. */
export async function alertProvider(transaction, config, attempt) {
  const { id, isSnapshot, isDryRun, outcome, errors } = attempt;
  if (!isSnapshot || isDryRun || outcome === 'applied') return;
  await acquireTransactionLock(transaction, 'import alert');
  if (!(await claimDailyAlert(transaction, id, config.providerTimeZone))) return;

  const { subject, getSummary } = ALERT_TEXTS[outcome];
  await enqueueProviderAlert(transaction, config, {
    subject,
    paragraphs: [
      getSummary(attempt),
      ...errors.filter(({ file }) => file).map(describeError),
      'For the details, run "npm run admin -- status" on the server. You get at most one such e-mail a day.',
    ],
  });
}
