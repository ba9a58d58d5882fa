import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { RATING_VALUES } from '../../utils/domain/evaluations.js';
import { requireRecord } from '../errors.js';
import { openExportCursor } from '../queries/exports.js';
import { findRunByExternalId, listEvaluationResults, listRunMessages } from '../queries/reports.js';
import { createWorkQueue } from '../workQueue.js';

// An export occupies a connection until its reader has received the last row.
const runQueued = createWorkQueue({ name: 'export', concurrency: 2, maxPendingCount: 20 });

const CSV_OPTIONS = {
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  bom: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  // A spreadsheet may also split at these characters.
  quoted_match: /[;\t\r\n]/,
  cast: { boolean: String, date: (date) => date.toISOString() },
};

async function requireRun(database, externalRunId) {
  return requireRecord(
    await findRunByExternalId(database, externalRunId),
    `No run has the id ${externalRunId}.`,
  );
}

/** Streams `exportName` as CSV to the stream that `openOutput` returns. `runId` is the provider's, or undefined. */
export async function writeExport(database, { exportName, runId, signal }, openOutput) {
  const run = runId === undefined ? undefined : await requireRun(database, runId);

  async function streamRows(transaction) {
    // A failure of the query can still be answered with an error, because the output is opened afterwards.
    const rows = await openExportCursor(transaction, exportName, run?.id);
    signal?.throwIfAborted();
    await pipeline(rows, stringify(CSV_OPTIONS), openOutput());
  }
  await runQueued(() => database.runTransaction(streamRows), signal);
}

function summariseQuestion({ answers, options, ...question }) {
  if (question.type === 'text') return { ...question, answers };
  const isRating = question.type === 'rating';
  const counts = (isRating ? RATING_VALUES : options).map((answer) => ({
    answer,
    count: answers.filter((givenAnswer) => givenAnswer === answer).length,
  }));
  const hasAverage = isRating && answers.length > 0;
  return {
    ...question,
    counts,
    average: hasAverage ? answers.reduce((sum, rating) => sum + rating) / answers.length : undefined,
  };
}

export async function summariseEvaluations(database, runId) {
  return (await listEvaluationResults(database, runId)).map(({ questions, ...evaluation }) => ({
    ...evaluation,
    responseRate: evaluation.responseCount / Math.max(evaluation.eligibleCount, 1),
    questions: questions.map(summariseQuestion),
  }));
}

export async function buildRunReport(database, externalRunId) {
  const { id, ...run } = await requireRun(database, externalRunId);
  const messages = (await listRunMessages(database, id))
    .filter(({ recipientCount }) => recipientCount > 0)
    .map(({ id: messageId, title, sentAt, recipientCount, readCount }) => ({
      id: messageId,
      title,
      sentAt,
      recipientCount,
      readCount,
    }));
  return { runId: externalRunId, ...run, evaluations: await summariseEvaluations(database, id), messages };
}
