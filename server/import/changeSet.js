// A change set has, per record type name, one `{ action, id, before, after }` for each record that an import wrote.
// `before` and `after` hold the type's `reportedFields`, and are null for a created and a deleted record respectively.

export function createChangeSetEntry({ reportedFields }, { action, record, stored }) {
  const before = stored ? {} : null;
  const after = action === 'delete' ? null : {};
  for (const field of reportedFields) {
    // Equal values are kept once: an imported reference shares its string with other records, a stored one does not.
    if (before) before[field] = stored[field] === record[field] ? record[field] : stored[field];
    if (after) after[field] = record[field];
  }
  return { action, id: record.id, before, after };
}

/** Returns the ids of the updated records in `entries`, part of a change set, whose `field` has changed. */
export function listIdsWithChangedField(entries, field) {
  return entries
    .filter(({ action, before, after }) => action === 'update' && before[field] !== after[field])
    .map(({ id }) => id);
}

/** Returns the ids of the runs in `changeSet`, and of those that its records of `typeNames` belong or belonged to. */
export function listAffectedRunIds(changeSet, typeNames) {
  const runIds = new Set(changeSet.runs.map(({ id }) => id));
  for (const { before, after } of typeNames.flatMap((typeName) => changeSet[typeName])) {
    for (const record of [before, after]) if (record) runIds.add(record.runId);
  }
  return [...runIds];
}

/** Returns the ids of the participants for whom `changeSet` can have made a certificate visible or due for renewal. */
export function listCertificateHolderIds({ documents, enrolments }) {
  const participantIds = new Set();
  for (const { after } of documents) {
    if (after?.kind === 'certificate') participantIds.add(after.participantId);
  }
  for (const { before, after } of enrolments) {
    if (before || after.status === 'completed') participantIds.add((before ?? after).participantId);
  }
  return [...participantIds];
}
