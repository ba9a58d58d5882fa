import { hash } from 'node:crypto';
import { SUMMARY_LABELS } from './createSummary.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';
import { hasChangedField } from './writeChanges.js';

// deliveredMessageCount also covers the scheduled messages of earlier imports.
const HASHED_SUBJECTS = Object.keys(SUMMARY_LABELS).filter((subject) => subject !== 'deliveredMessage');

function* listChanges(changeSet, now) {
  // A created record gets another id at every attempt, and a default date is the time of the attempt.
  const createdEntries = Object.values(changeSet).flatMap((entries) =>
    entries.filter(({ before }) => !before),
  );
  const externalIdsById = new Map(createdEntries.map(({ id, after }) => [id, after.externalId]));
  const normaliseValue = (value) =>
    value instanceof Date && value.getTime() === now.getTime()
      ? 'now'
      : (externalIdsById.get(value) ?? value);

  for (const { name, storedFields } of RECORD_TYPES) {
    for (const { before, after } of changeSet[name]) {
      const fields = storedFields.filter(
        (field) => !before || !after || hasChangedField({ record: after, stored: before }, field),
      );
      yield [
        name,
        before?.id,
        fields.map((field) => [field, before?.[field], normaliseValue(after?.[field])]),
      ];
    }
  }
}

/** Returns a hash that two attempts at an import share when they write, skip and send the same, in any order. */
export function hashOutcome({ changeSet, now, report, outgoing, options }) {
  const counts = [...HASHED_SUBJECTS, 'error'].map((subject) => report[`${subject}Count`]);
  let sum = 0n;
  for (const items of [listChanges(changeSet, now), outgoing, report.errors, [counts, options]]) {
    for (const item of items) sum += BigInt(`0x${hash('sha256', JSON.stringify(item))}`);
  }
  return sum.toString(36);
}
