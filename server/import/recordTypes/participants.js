import { listEmailOwners, replaceCredentials, setInvitedAt } from '../../queries/participants.js';
import { createEnumerationType, EMAIL, IDENTIFIER, SHORT_TEXT } from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';

const hasNewEmail = ({ record, stored }) => record.email !== stored?.email;

/** Rejects the rows that would give one e-mail address to a second participant. */
async function rejectSharedEmails(changes, { transaction }, plan) {
  let emailChanges = changes.filter(hasNewEmail);
  const storedOwners = await listEmailOwners(
    transaction,
    emailChanges.map(({ record }) => record.email),
  );

  // A rejected participant keeps the stored address, which can invalidate another change.
  for (let previousCount; previousCount !== emailChanges.length;) {
    previousCount = emailChanges.length;
    const changingIds = new Set(emailChanges.map(({ record }) => record.externalId));
    const ownersByEmail = new Map(
      storedOwners
        .filter((owner) => !changingIds.has(owner.externalId))
        .map((record) => [record.email, { record }]),
    );
    emailChanges = emailChanges.filter((change) => {
      const owner = ownersByEmail.get(change.record.email);
      if (!owner) return ownersByEmail.set(change.record.email, change);
      const location = owner.source ? ` (row ${owner.source.getRowNumber(owner.rowIndex)})` : '';
      const message = `is already the address of participant ${owner.record.externalId}${location}. Each participant needs their own`;
      plan.rejectChange(change, { column: 'email', message });
      return false;
    });
  }
}

export const participants = defineRecordType({
  name: 'participants',
  table: 'participant',
  participantColumn: 'id',
  columns: {
    id: { type: IDENTIFIER },
    email: { type: EMAIL },
    fullName: { type: SHORT_TEXT },
    accessStatus: {
      type: createEnumerationType(['active', 'revoked']),
      isOptional: true,
      defaultValue: 'active',
    },
  },
  completeRecord({ record, stored }) {
    // Only an explicit reinstatement restores access; a stale export must not.
    if (stored?.accessStatus === 'revoked') record.accessStatus = 'revoked';
  },
  reviewChanges: rejectSharedEmails,
  async afterWrite(changes, { transaction }) {
    // The previous address may have been a stranger's.
    const participantIds = changes
      .filter((change) => change.stored && hasNewEmail(change))
      .map(({ stored }) => stored.id);
    await replaceCredentials(transaction, participantIds, null);
    await setInvitedAt(transaction, participantIds, null);
  },
});
