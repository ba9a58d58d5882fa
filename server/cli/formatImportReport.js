import { RECORD_TYPES } from '../import/recordTypes/recordTypes.js';

const COUNT_LABELS = {
  invitationCount: 'Invitation e-mails',
  changeNoticeCount: 'Change notices, to the inbox and by e-mail',
  certificateNoticeCount: 'Certificate notices',
  deliveredMessageCount: 'Messages delivered',
  hiddenCertificateCount: 'Certificates hidden because the enrolment is not completed',
  outOfRangeSessionCount: "Future sessions outside their run's startsAt and endsAt",
  retainedRecordCount: 'Absent records kept because a skipped row may be theirs',
  erasedRowCount: 'Rows of erased participants skipped',
  skippedRowCount: 'Invalid rows skipped',
};

export function formatImportError({ file, row, column, value, message }) {
  const location = [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
  // JSON notation keeps control characters in a cell from reaching the terminal.
  const subject = column ? `${value ? JSON.stringify(value) : 'a value'} ` : '';
  return `${location}: ${subject}${message}.`;
}

function formatTypeCounts(typeName, counts) {
  const parts = Object.entries(counts).map(
    ([countName, count]) => `${count} ${countName.replace('Count', '')}`,
  );
  return `${typeName}: ${parts.join(', ')}`;
}

export function formatImportReport(report) {
  return [
    ...RECORD_TYPES.filter(({ name }) => report[name]).map(({ name }) =>
      formatTypeCounts(name, report[name]),
    ),
    ...Object.entries(COUNT_LABELS)
      .filter(([countName]) => report[countName] > 0)
      .map(([countName, label]) => `${label}: ${report[countName]}`),
    ...report.ignoredColumns.map(({ file, columns }) => `Ignored columns in ${file}: ${columns.join(', ')}`),
    ...report.ignoredFiles.map((file) => `Ignored, because it is not named after a record type: ${file}`),
    ...(report.outgoing ?? []).map(({ email, title }) => `Would send to ${email}: ${title}`),
    ...(report.isDryRun ? ['Dry run: nothing was stored or sent.'] : []),
  ].join('\n');
}
