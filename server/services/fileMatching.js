import path from 'node:path';
import { foldText } from '../foldText.js';
import {
  hasCommonWord,
  hasName,
  listNameSpellings,
  listSpellings,
  listWords,
  splitCamelCase,
} from './nameMatching.js';

// What macOS, Windows and Office leave beside the user's own files.
const SYSTEM_FILE_PATTERN = /^(\.|~\$|Icon\r$|__MACOSX$|thumbs\.db$|desktop\.ini$)/i;

const DOMAIN_PATTERN = /@([\p{L}\p{N}-]+\.)+\p{L}+/gu;
// "_" and "-" also separate the words of a file name, so they may precede an address.
const ADDRESS_PREFIX_PATTERN = /[\p{L}\p{N}.+']$/u;
const ADDRESS_SUFFIX_PATTERN = /^([\p{L}\p{N}]|(-[\p{L}\p{N}-]*)?\.\p{L})/u;

export const isSystemFile = (fileName) => SYSTEM_FILE_PATTERN.test(fileName);

const removeAddresses = (foldedText, owners) =>
  owners.reduce((text, { address }) => text.replace(address, ' '), foldedText);

function hasAddress(foldedText, { address }) {
  const index = address ? foldedText.indexOf(address) : -1;
  return (
    index >= 0 &&
    !ADDRESS_PREFIX_PATTERN.test(foldedText.slice(0, index)) &&
    !ADDRESS_SUFFIX_PATTERN.test(foldedText.slice(index + address.length))
  );
}

/** Leaves out the owner of ann@ when `foldedText` has it only as the end of another candidate's mary-ann@. */
function listAddressOwners(foldedText, candidates) {
  const owners = candidates.filter((candidate) => hasAddress(foldedText, candidate));
  return owners.filter((owner) => {
    const longerOwners = owners.filter(({ address }) => address.length > owner.address.length);
    return hasAddress(removeAddresses(foldedText, longerOwners), owner);
  });
}

function createCandidate(participant) {
  const { externalId, otherIds = [], email, sharedEmail, fullName } = participant;
  return {
    participant,
    ids: [externalId, ...otherIds],
    address: foldText(email ?? sharedEmail ?? ''),
    nameSpellings: listNameSpellings(fullName),
  };
}

function listMentionedCandidates(baseName, enrolled, unenrolled) {
  const text = foldText(baseName);
  const addressHolders = listAddressOwners(text, [...enrolled, ...unenrolled]);
  // The words of a known address or of any domain name nobody else.
  const spellings = listSpellings(removeAddresses(text, addressHolders).replace(DOMAIN_PATTERN, ' '));
  const isNamed = (candidate) => hasName(spellings, candidate);
  // A name selects among those who were booked under one address.
  const addressOwners = addressHolders.filter(
    (holder) =>
      isNamed(holder) || !addressHolders.some((other) => other.address === holder.address && isNamed(other)),
  );
  // The name beside its owner's address does not also stand for their namesake.
  const nameOwners = enrolled.filter(
    (candidate) =>
      isNamed(candidate) &&
      !addressOwners.some((owner) => isNamed(owner) && hasName(owner.nameSpellings, candidate)),
  );
  // A namesake in another run is no competing match for Ann Lee, but Mary Ann Lee and Lee Ann Smith are.
  const competitors = unenrolled.filter(
    (candidate) =>
      isNamed(candidate) &&
      nameOwners.some((owner) => hasCommonWord(owner, candidate) && !hasName(owner.nameSpellings, candidate)),
  );
  return [...addressOwners, ...nameOwners, ...competitors];
}

function listMatchingCandidates(fileName, enrolled, unenrolled) {
  const baseName = path.parse(fileName).name.normalize('NFC');
  const idOwner = [...enrolled, ...unenrolled].find(({ ids }) => ids.includes(baseName));
  if (idOwner) return [idOwner];
  const candidates = listMentionedCandidates(baseName, enrolled, unenrolled);
  if (candidates.length > 0) return candidates;

  // One word must hold the whole name: AnnLee is Ann Lee, and JoAnn Lee is not.
  const hasCamelCaseName = listWords(baseName)
    .map((word) => listSpellings(splitCamelCase(word)))
    .some((spellings) => enrolled.some((candidate) => hasName(spellings, candidate)));
  // Splitting would also break up an address.
  return hasCamelCaseName && !baseName.includes('@')
    ? listMentionedCandidates(splitCamelCase(baseName), enrolled, unenrolled)
    : [];
}

function findProblem(candidates, soleCandidates) {
  if (candidates.length !== 1) return candidates.length === 0 ? 'noMatch' : 'ambiguous';
  const [participant] = candidates;
  if (!participant.status) return 'notEnrolled';
  if (participant.status === 'cancelled') return 'cancelled';
  if (participant.status === 'no_show') return 'noShow';
  return soleCandidates.filter((other) => other === participant).length > 1 ? 'severalFiles' : null;
}

/**
 * Matches each of `fileNames` to one of `runParticipants`, by id, address or name. `otherParticipants`, who have no
 * `status`, can only prevent a match. Returns `{ fileName, candidates, problem, participant }`, of which exactly one
 * of the last two is set.
 */
export function matchFileNames(fileNames, runParticipants, otherParticipants = []) {
  const [enrolled, unenrolled] = [runParticipants, otherParticipants].map((list) =>
    list.map(createCandidate),
  );
  const candidateLists = fileNames.map((fileName) =>
    listMatchingCandidates(fileName, enrolled, unenrolled).map(({ participant }) => participant),
  );
  const soleCandidates = candidateLists.filter((candidates) => candidates.length === 1).flat();
  return candidateLists.map((candidates, index) => {
    const problem = findProblem(candidates, soleCandidates);
    return { fileName: fileNames[index], candidates, problem, participant: problem ? null : candidates[0] };
  });
}

const PROBLEM_DESCRIPTIONS = {
  noMatch: () => 'Matches nobody in this run',
  ambiguous: (names) => `Matches more than one person: ${names}`,
  notEnrolled: (name) => `Matches ${name}, who is not in this run`,
  cancelled: (name) => `Matches ${name}, whose booking is cancelled`,
  noShow: (name) => `Matches ${name}, who did not attend`,
  severalFiles: (name) => `One of several files that match ${name}`,
};

/** Returns what staff read about a result of matchFileNames that has a `problem`. */
export function describeMatchProblem({ problem, candidates }) {
  const names = candidates.map(({ fullName, externalId }) => `${fullName} (${externalId})`);
  return PROBLEM_DESCRIPTIONS[problem](names.join(', '));
}
