import { insertCaseVariants, listAddressHolders, listStoredIds } from '../../queries/importParticipants.js';
import { EMAIL } from '../cells/columnTypes.js';
import { BATCH_SIZE, forEachRow } from '../groupRows.js';
import { isIdentifier } from '../referenceCache.js';

/** Returns, for each imported address that occurs under several imported or stored ids, the set of those ids. */
export async function findRepeatedAddresses(sources, transaction) {
  const firstIdsByAddress = new Map();
  const idsByAddress = new Map();
  function addOccurrence({ address, externalId }) {
    if (!firstIdsByAddress.has(address)) firstIdsByAddress.set(address, externalId);
    const firstId = firstIdsByAddress.get(address);
    if (firstId !== externalId) {
      idsByAddress.set(address, (idsByAddress.get(address) ?? new Set([firstId])).add(externalId));
    }
  }

  await forEachRow(sources, (source, rowIndex) => {
    const { id: externalId, email } = source.getCells(rowIndex);
    const address = email && EMAIL.schema.safeParse(email).data;
    if (address && typeof externalId === 'string') addOccurrence({ address, externalId });
  });
  const remainingAddresses = [...firstIdsByAddress.keys()];
  while (remainingAddresses.length > 0) {
    (await listAddressHolders(transaction, remainingAddresses.splice(-BATCH_SIZE))).forEach(addOccurrence);
  }
  return idsByAddress;
}

/** Returns the groups of `externalIds` that differ only in case, each in sorted order. */
function listCaseVariants(externalIds) {
  const variantsByLowerCase = new Map();
  for (const externalId of [...externalIds].filter(isIdentifier).sort()) {
    const lowerCaseId = externalId.toLowerCase();
    if (!variantsByLowerCase.has(lowerCaseId)) variantsByLowerCase.set(lowerCaseId, []);
    variantsByLowerCase.get(lowerCaseId).push(externalId);
  }
  return [...variantsByLowerCase.values()].filter((variants) => variants.length > 1);
}

/**
 * Makes ids that differ only in case and have the same address reach one participant: the stored one or, so that
 * row order has no effect, the one whose id sorts last.
 */
export async function addCaseAliases({ transaction, repeatedAddresses, participantAliases, isErased }) {
  const variantSets = [...repeatedAddresses.values()].flatMap(listCaseVariants);
  if (variantSets.length === 0) return;
  const storedIds = new Set(await listStoredIds(transaction, variantSets.flat()));
  const isKnown = (externalId) =>
    storedIds.has(externalId) || participantAliases.has(externalId) || isErased(externalId);

  for (const externalIds of variantSets) {
    const mainId = externalIds.findLast(isKnown) ?? externalIds.at(-1);
    const alias = { externalId: mainId, isSuperseded: false, ...participantAliases.get(mainId), isNew: true };
    storedIds.add(mainId);
    for (const externalId of externalIds) if (!isKnown(externalId)) participantAliases.set(externalId, alias);
  }
}

/** Stores the aliases that addCaseAliases found, for later imports that have only one of the spellings. */
export async function storeCaseAliases({ rejectedIds }, { transaction, participantAliases }) {
  const variants = [...participantAliases]
    .filter(([, { isNew, externalId }]) => isNew && !rejectedIds.has(externalId))
    .map(([variantId, alias]) => ({ variantId, ...alias }));
  if (variants.length > 0) await insertCaseVariants(transaction, variants);
}
