import { DateTime } from 'luxon';
import { formatChangeCounts, formatEmailStatus } from '../templates/statusText.js';
import { formatImportError } from './formatImportReport.js';
import { joinTerminalLines } from './terminalText.js';

const quoteArgument = (text) => (/^[\w.@+-]+$/.test(text) ? text : `'${text.replaceAll("'", "'\\''")}'`);

const PROBLEM_TEXTS = {
  last_import_failed: 'PROBLEM: The last import was not applied.',
  email_stuck: 'PROBLEM: E-mail is stuck. Check that the server is running and that SMTP_URL works.',
};

const indentLines = (lines) => lines.map((line) => `  ${line}`);
const formatSection = (heading, lines) => (lines.length > 0 ? ['', heading, ...indentLines(lines)] : []);

/** Returns `lines`, followed by the number of the `totalCount` items that they leave out. */
function addRemainder(lines, totalCount) {
  return totalCount > lines.length ? [...lines, `(${totalCount - lines.length} not shown)`] : lines;
}

function formatAttempt(attempt, timeZone) {
  const { startedAt, origin, isSnapshot, isDryRun, outcome } = attempt;
  const time = DateTime.fromJSDate(startedAt, { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm');
  const kind = [origin, isSnapshot && 'snapshot', isDryRun && 'dry run'].filter(Boolean).join(', ');
  const isApplied = ['applied', 'skipped_rows'].includes(outcome);
  const result = isApplied ? (isDryRun ? 'checked' : 'applied') : outcome;
  return `${time} (${kind}): ${[result, ...formatChangeCounts(attempt)].join(', ')}`;
}

function formatImports({ imports, lastImport, lastSnapshot }, timeZone) {
  const detailedAttempts = [lastImport, lastSnapshot].filter(Boolean);
  const attempts = [
    ...new Map([...imports, ...detailedAttempts].map((attempt) => [attempt.id, attempt])).values(),
  ];
  const formatErrors = ({ errors, errorCount }) =>
    addRemainder(
      errors.map((error) => (error.file ? formatImportError(error) : error.message)),
      errorCount,
    );
  const lines = attempts.flatMap((attempt) => [
    formatAttempt(attempt, timeZone),
    ...(detailedAttempts.some(({ id }) => id === attempt.id) ? indentLines(formatErrors(attempt)) : []),
  ]);
  return lines.length > 0 ? lines : ['None recorded'];
}

function formatUndeliverableAddress({ email, participantId, reason }) {
  return `${email}${participantId ? ` (participant ${participantId})` : ''}: ${reason}`;
}

function formatUnreachedRecords({ type, count, records }) {
  return addRemainder(
    records.map(({ id, reason }) => `${type} ${id}: ${reason}`),
    count,
  );
}

function formatParticipantsWithoutAddress({ count, records }) {
  const lines = records.map(
    ({ id, fullName, sharedEmail }) =>
      `${id} ${fullName}: ${sharedEmail ? `shares ${sharedEmail}` : 'no address'}`,
  );
  return addRemainder(lines, count);
}

function formatDuplicate({ id, otherId, fullName, runIds }) {
  return `${fullName} in ${runIds.join(', ')}. If this is one person, run: merge ${quoteArgument(id)} ${quoteArgument(otherId)}`;
}

function formatMissingFiles({ count, records }) {
  const lines = records.map(({ type, id }) =>
    type === 'photo' ? `Photo of participant ${id}` : `Document ${id}: import it again`,
  );
  return addRemainder(lines, count);
}

export function formatStatus(status, timeZone) {
  return joinTerminalLines([
    ...(status.isHealthy
      ? ['No problem with imports or e-mail.']
      : status.problems.map((code) => PROBLEM_TEXTS[code])),
    ...formatSection('Files missing from STORAGE_DIRECTORY', formatMissingFiles(status.missingFiles)),
    ...formatSection('Recent imports', formatImports(status, timeZone)),
    ...formatSection('E-mail', formatEmailStatus(status.email)),
    ...formatSection(
      'Undeliverable addresses',
      status.undeliverableAddresses.map(formatUndeliverableAddress),
    ),
    ...formatSection(
      'Participants who cannot sign in',
      formatParticipantsWithoutAddress(status.participantsWithoutAddress),
    ),
    ...formatSection('Reaches nobody', status.unreachedRecords.flatMap(formatUnreachedRecords)),
    ...formatSection('One name under two ids', status.duplicateParticipants.map(formatDuplicate)),
  ]);
}
