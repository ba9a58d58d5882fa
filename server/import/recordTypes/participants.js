import { replaceCredentials, setInvitedAt } from '../../queries/participants.js';
import { createEnumerationType, EMAIL, IDENTIFIER, LANGUAGE_TAG, NAME } from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';
import { changesStoredAddress, reportMissingAddress, reviewAddresses } from './participantAddresses.js';
import { addCaseAliases, findRepeatedAddresses, storeCaseAliases } from './participantIds.js';
import { chooseNameSpelling } from './participantNames.js';
import { rejectSuspiciousNames, replacesStoredName } from './replacedNames.js';

const hasChangedEmail = ({ record, stored }) => stored && record.email !== stored.email;

/** A revocation under either id of a merged participant applies, whatever the row of the other id says. */
function spreadRevocation(parsedRows) {
  const isMerged = parsedRows.some(({ row }) => row.isSuperseded);
  if (isMerged && parsedRows.some(({ values }) => values.accessStatus === 'revoked')) {
    for (const { values } of parsedRows) values.accessStatus = 'revoked';
  }
  return parsedRows;
}

export const participants = defineRecordType({
  name: 'participants',
  table: 'participant',
  participantColumn: 'id',
  columns: {
    id: { type: IDENTIFIER },
    email: {
      type: EMAIL,
      isOptional: true,
      defaultValue: null,
      // Otherwise an unmapped header or a misspelt key would import everyone without an address.
      isRequiredIn: ({ source }) => source.hasHeader || source.mayMisspellColumn('email'),
      ignoresSupersededRows: true,
    },
    fullName: { type: NAME, chooseSpelling: chooseNameSpelling, ignoresSupersededRows: true },
    accessStatus: {
      type: createEnumerationType(['active', 'revoked']),
      isOptional: true,
      defaultValue: 'active',
    },
    locale: { type: LANGUAGE_TAG, isOptional: true, ignoresSupersededRows: true, allowsShortening: true },
  },
  derivedFields: ['sharedEmail', 'previousEmails'],
  reportedFields: ['externalId', 'email'],

  async beforeRows(sources, context) {
    context.repeatedAddresses = await findRepeatedAddresses(sources, context.transaction);
    await addCaseAliases(context);
  },
  selectRows: spreadRevocation,
  completeRecord({ record, stored, rows }, { options, summary }) {
    // Only an explicit reinstatement restores access; a stale export must not.
    if (stored?.accessStatus === 'revoked') record.accessStatus = 'revoked';
    if (record.email) return;
    // Clearing a shared address can hand it, and so an account, to the last participant who has it.
    if (
      options.forceAddresses &&
      rows.some(({ cells, isSuperseded }) => cells.email === '' && !isSuperseded)
    ) {
      record.sharedEmail = null;
    }
    reportMissingAddress(record, summary);
  },

  // A changed or repeated address, or a replaced name, is judged together with all the others.
  defersChange: (change, { repeatedAddresses }) =>
    repeatedAddresses.has(change.record.email) || changesStoredAddress(change) || replacesStoredName(change),
  reviewChanges(changes, context, plan) {
    if (!context.options.forceAddresses) rejectSuspiciousNames(changes, plan);
    return reviewAddresses(changes, context, plan);
  },
  beforeWrite(changes, { summary }) {
    for (const { record, stored } of changes.filter(hasChangedEmail)) {
      const { externalId: id, fullName, email } = record;
      record.previousEmails = [...(stored.previousEmails ?? []), stored.email].filter(
        (previousEmail) => previousEmail && previousEmail !== email,
      );
      summary.report.addressChanges.push({ id, fullName, previousEmail: stored.email, email });
    }
  },
  async afterWrite(changes, { transaction }) {
    // The previous address may have been a stranger's.
    const participantIds = changes.filter(hasChangedEmail).map(({ stored }) => stored.id);
    if (participantIds.length === 0) return;
    // Deferred, so that a long import or a dry run does not lock these accounts.
    transaction.runBeforeCommit(() => replaceCredentials(transaction, participantIds, null));
    await setInvitedAt(transaction, participantIds, null);
  },
  afterRows: storeCaseAliases,
});
