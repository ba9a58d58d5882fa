import { changesStoredAddress } from './participantAddresses.js';
import { hasCommonWord } from './participantNames.js';

export const replacesStoredName = ({ record, stored }) =>
  stored && !hasCommonWord(record.fullName, stored.fullName);

const hasEmptyAddress = ({ rows }) =>
  rows.every(({ source, rowIndex }) => source.getCells(rowIndex).email === '');

function describeSuspiciousName(change, idsByReplacedName) {
  const otherId = idsByReplacedName.get(change.record.fullName);
  if (otherId) return `is the stored name of participant ${otherId}, so the column may have shifted`;
  // An empty cell keeps the stored address.
  return change.stored.email && hasEmptyAddress(change) && 'has no address, and the id of another person';
}

/** Rejects the `changes` that would put another person's name, and so their records, on a stored account. */
export function rejectSuspiciousNames(changes, plan) {
  const replacements = changes.filter(replacesStoredName);
  const idsByReplacedName = new Map(replacements.map(({ stored }) => [stored.fullName, stored.externalId]));
  // reviewAddresses judges the name that comes with a changed address.
  for (const change of replacements.filter((replacement) => !changesStoredAddress(replacement))) {
    const reason = describeSuspiciousName(change, idsByReplacedName);
    const message = `${reason}. The account is that of ${change.stored.fullName}: pass --force-addresses to rename it`;
    if (reason) plan.rejectChange(change, { column: 'fullName', message });
  }
}
