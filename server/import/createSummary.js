export const MAX_NAMED_RECORD_COUNT = 20;

/** What a report counts besides the record types: for `invitation`, as `invitationCount` and `records.invitation`. */
export const SUMMARY_LABELS = {
  cancelledEnrolment: 'Enrolments cancelled with their run',
  generatedSchedule: 'Runs whose sessions were set from sessionDays',
  courseEvaluation: "Runs whose evaluation was set from their course's form",
  invitation: 'Invitation e-mails',
  changeNotice: 'Change notices, to the inbox and by e-mail',
  certificateNotice: 'Certificate notices',
  deliveredMessage: 'Messages delivered',
  addresslessParticipant: 'Participants without an address of their own, who cannot sign in',
  duplicateEnrolment:
    'Absent bookings kept because their run lists the same name under another id (see merge)',
  unreachedMessage: 'Messages that reach nobody',
  unreachedEvaluation: 'Evaluations that reach nobody',
  unreachedDocument: 'Documents that reach nobody',
  hiddenCertificate: 'Certificates hidden because the enrolment is not completed',
  outOfRangeSession: "Future sessions outside their run's startsAt and endsAt, which widen its dates",
  retainedRecord: 'Absent records kept because a skipped row may be theirs',
  withdrawnRecord: 'Messages and documents skipped because staff have withdrawn or replaced them',
  erasedRow: 'Rows of erased participants skipped',
};

/** Creates the collector of an import's `report`, which counts records by subject and names the first of them. */
export function createSummary() {
  const counts = Object.fromEntries(Object.keys(SUMMARY_LABELS).map((subject) => [`${subject}Count`, 0]));
  const report = { ...counts, records: {}, addressChanges: [] };
  return {
    report,
    addRecord(subject, recordName) {
      report[`${subject}Count`] += 1;
      const recordNames = (report.records[subject] ??= []);
      if (recordNames.length < MAX_NAMED_RECORD_COUNT) recordNames.push(recordName);
    },
  };
}
