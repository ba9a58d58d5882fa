import { countParticipants, listAddressHolders } from '../../queries/importParticipants.js';
import { hasCommonWord } from './participantNames.js';

const MAX_CHANGED_COUNT = 10;
const MAX_CHANGED_FRACTION = 0.02;

const getAddress = ({ email, sharedEmail }) => email ?? sharedEmail;
export const changesStoredAddress = ({ record, stored, isRejected }) =>
  stored && !isRejected && getAddress(record) !== getAddress(stored);

/** Creates an index that finds, for an address, a participant other than a given one who has or claims it. */
function createAddressIndex(holders, claims) {
  // Two participants per address are enough to find one who is not the given one.
  const [firstIds, secondIds] = [new Map(), new Map()];
  const index = {
    addAddress(address, externalId) {
      if (!firstIds.has(address)) firstIds.set(address, externalId);
      else if (firstIds.get(address) !== externalId) secondIds.set(address, externalId);
    },
    findOtherId: ({ email, externalId }) =>
      (firstIds.get(email) === externalId ? secondIds : firstIds).get(email),
  };
  for (const { address, externalId } of holders) index.addAddress(address, externalId);
  for (const { record } of claims) index.addAddress(record.email, record.externalId);
  return index;
}

function describeSuspiciousChange({ record, stored }, { addressIndex, releasedEmails, newClaimantIds }) {
  if (!hasCommonWord(record.fullName, stored.fullName)) {
    return `comes with another name (${record.fullName}) than the stored participant's (${stored.fullName})`;
  }
  if (stored.previousEmails?.includes(record.email)) {
    return 'is a previous address of this participant, so the export may be outdated';
  }
  // A participant without an address merely shares another's, unless its owner gives it up in this import.
  const otherId = (stored.email || releasedEmails.has(record.email)) && addressIndex.findOtherId(record);
  if (otherId) return `is also the address of participant ${otherId}`;
  // Where a column has moved among stored and new rows, the address that this row has received is an unknown one.
  const claimantId = newClaimantIds.get(stored.email);
  return claimantId && `replaces an address that this import gives to participant ${claimantId}`;
}

/** A changed address hands over an account, so this rejects the changes that a spreadsheet accident would cause. */
async function rejectSuspiciousChanges(claims, holders, { transaction, errorLog }, plan) {
  const changes = claims.filter(changesStoredAddress);
  if (changes.length === 0) return;
  const releasedEmails = new Set(changes.map(({ stored }) => stored.email).filter(Boolean));
  const addressIndex = createAddressIndex(holders, claims);
  const newClaimantIds = new Map(
    claims
      .filter((claim) => !claim.stored || changesStoredAddress(claim))
      .map(({ record }) => [record.email, record.externalId]),
  );
  for (const change of changes) {
    const reason = describeSuspiciousChange(change, { addressIndex, releasedEmails, newClaimantIds });
    const message = `${reason}. A changed address hands over the account: pass --force-addresses if that is intended`;
    if (reason) plan.rejectChange(change, { column: 'email', message });
  }

  if (releasedEmails.size <= MAX_CHANGED_COUNT) return;
  const storedCount = await countParticipants(transaction);
  if (releasedEmails.size <= storedCount * MAX_CHANGED_FRACTION) return;
  throw errorLog.createRejection({
    file: 'participants',
    message:
      `changes the addresses of ${releasedEmails.size} of the ${storedCount} stored participants, so a column may ` +
      'have shifted. Check them with --dry-run --force-addresses, and pass --force-addresses if they are right',
  });
}

/**
 * Lists the holders whose rows give one of `addresses` but are not applied. An erased or superseded id only keeps a
 * stored address shared, because a new id with that address may be the same person or its real owner.
 */
function listSkippedHolders(addresses, holders, { rejectedIds }, context) {
  const { repeatedAddresses, participantAliases, isErased } = context;
  const heldAddresses = new Set(holders.map(({ address }) => address));
  const isFormerId = (id) => isErased(id) || participantAliases.get(id)?.isSuperseded;
  return addresses.flatMap((address) =>
    [...repeatedAddresses.get(address)]
      .filter((id) => rejectedIds.has(id) || (heldAddresses.has(address) && isFormerId(id)))
      .map((id) => ({ address, externalId: participantAliases.get(id)?.externalId ?? id })),
  );
}

/**
 * Decides, for each change that gives a participant another address than their own, whether it becomes their `email`
 * or, because another stored or imported participant has it too, their `sharedEmail`.
 */
export async function reviewAddresses(changes, context, plan) {
  const { transaction, options, repeatedAddresses, summary } = context;
  const claims = changes.filter(({ record, stored }) => record.email && record.email !== stored?.email);
  if (claims.length === 0) return;
  const addresses = [...new Set(claims.map(({ record }) => record.email))].filter((email) =>
    repeatedAddresses.has(email),
  );
  const holders = await listAddressHolders(transaction, addresses);
  if (!options.forceAddresses) await rejectSuspiciousChanges(claims, holders, context, plan);

  const acceptedClaims = claims.filter((change) => !change.isRejected);
  const changedIds = new Set(changes.filter(changesStoredAddress).map(({ stored }) => stored.externalId));
  const remainingHolders = holders.filter(({ externalId }) => !changedIds.has(externalId));
  const addressIndex = createAddressIndex(
    [...remainingHolders, ...listSkippedHolders(addresses, holders, plan, context)],
    acceptedClaims,
  );

  for (const { record } of acceptedClaims) {
    const isShared = addressIndex.findOtherId(record) !== undefined;
    [record.email, record.sharedEmail] = isShared ? [null, record.email] : [record.email, null];
    if (isShared) reportMissingAddress(record, summary);
  }
}

export function reportMissingAddress({ externalId, fullName, sharedEmail }, summary) {
  const reason = sharedEmail ? `shares ${sharedEmail}` : 'no address';
  summary.addRecord('addresslessParticipant', `${externalId} (${fullName}): ${reason}`);
}
