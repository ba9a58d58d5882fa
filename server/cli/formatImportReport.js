import { SUMMARY_LABELS } from '../import/createSummary.js';
import { RECORD_TYPES } from '../import/recordTypes/recordTypes.js';
import { joinTerminalLines } from './terminalText.js';

export function formatImportError({ file, row, column, value, message }) {
  const location = [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
  const subject = column ? `${value ? JSON.stringify(value) : 'a value'} ` : '';
  return joinTerminalLines([`${location}: ${subject}${message}.`]);
}

function appendRemainder(recordNames, count) {
  return count > recordNames.length
    ? [...recordNames, `and ${count - recordNames.length} more`]
    : recordNames;
}

function formatRecordType(typeName, counts, recordNamesByAction) {
  const parts = Object.entries(counts).map(
    ([countName, count]) => `${count} ${countName.replace('Count', '')}`,
  );
  return [
    `${typeName}: ${parts.join(', ')}`,
    ...Object.entries(recordNamesByAction)
      .filter(([, recordNames]) => recordNames.length > 0)
      .map(
        ([action, recordNames]) =>
          `  ${action}: ${appendRemainder(recordNames, counts[`${action}Count`]).join('; ')}`,
      ),
  ];
}

function formatSection(label, count, recordNames = []) {
  if (count === 0) return [];
  const lines = recordNames.length > 0 ? appendRemainder(recordNames, count) : [];
  return [`${label}: ${count}`, ...lines.map((line) => `  ${line}`)];
}

function formatAddressChange({ id, fullName, previousEmail, email }) {
  return `${id} (${fullName}): ${previousEmail ?? 'no address'} → ${email ?? 'no address of their own'}`;
}

export function formatImportReport(report) {
  const { records, addressChanges, errors, errorCount } = report;
  return joinTerminalLines([
    ...RECORD_TYPES.filter(({ name }) => report[name]).flatMap(({ name }) =>
      formatRecordType(name, report[name], records[name]),
    ),
    ...formatSection('Changed addresses', addressChanges.length, addressChanges.map(formatAddressChange)),
    ...Object.entries(SUMMARY_LABELS).flatMap(([subject, label]) =>
      formatSection(label, report[`${subject}Count`], records[subject]),
    ),
    ...formatSection('Invalid rows skipped', report.skippedRowCount),
    ...formatSection('Errors that are not listed', errorCount - errors.length),
    ...report.ignoredColumns.map(({ file, columns }) => `Ignored columns in ${file}: ${columns.join(', ')}`),
    ...(report.ignoredFiles ?? []).map(
      (file) => `Ignored, because it is not named after a record type: ${file}`,
    ),
    ...(report.outgoing ?? []).map(({ email, title }) => `Would send to ${email}: ${title}`),
    ...(report.isDryRun ? ['Dry run: nothing was stored or sent.'] : []),
  ]);
}
