import { insertCaseVariants, listAddressHolders, listStoredIds } from '../../queries/importParticipants.js';
import { EMAIL } from '../cells/columnTypes.js';
import { BATCH_SIZE, forEachRow } from '../groupRows.js';
import { isIdentifier } from '../referenceCache.js';

const buildIdentity = (externalId, email) => [externalId.toLowerCase(), email].join('\0');

/** Returns the sets of imported and stored ids that differ only in case and have the same address. */
async function listCaseVariants(sources, transaction) {
  const firstIdsByIdentity = new Map();
  const variantsByIdentity = new Map();
  function addSpelling(identity, externalId) {
    const firstId = firstIdsByIdentity.get(identity);
    if (firstId === undefined || firstId === externalId) return;
    if (!variantsByIdentity.has(identity)) variantsByIdentity.set(identity, new Set([firstId]));
    variantsByIdentity.get(identity).add(externalId);
  }

  const emails = new Set();
  await forEachRow(sources, (source, rowIndex) => {
    const cells = source.getCells(rowIndex);
    const email = cells.email && EMAIL.schema.safeParse(cells.email).data;
    if (!email || !isIdentifier(cells.id)) return;
    const identity = buildIdentity(cells.id, email);
    if (firstIdsByIdentity.has(identity)) addSpelling(identity, cells.id);
    else firstIdsByIdentity.set(identity, cells.id);
    emails.add(email);
  });

  const remainingEmails = [...emails];
  while (remainingEmails.length > 0) {
    for (const { externalId, address } of await listAddressHolders(
      transaction,
      remainingEmails.splice(-BATCH_SIZE),
    )) {
      addSpelling(buildIdentity(externalId, address), externalId);
    }
  }
  return [...variantsByIdentity.values()].map((externalIds) => [...externalIds].sort());
}

/**
 * Makes ids that differ only in case and have the same address reach one participant: the stored one or, so that
 * row order has no effect, the one whose id sorts last.
 */
export async function addCaseAliases(sources, { transaction, participantAliases, isErased }) {
  const variantSets = await listCaseVariants(sources, transaction);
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
