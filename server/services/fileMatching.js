import path from 'node:path';
import { foldText } from '../foldText.js';

// What macOS, Windows and Office leave beside the user's own files.
const SYSTEM_FILE_PATTERN = /^(\.|~\$|Icon\r$|__MACOSX$|thumbs\.db$|desktop\.ini$)/i;

const WORD_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu;
const DOMAIN_PATTERN = /@([\p{L}\p{N}-]+\.)+\p{L}+/gu;
// "_" and "-" also separate the words of a file name, so they may precede an address.
const ADDRESS_PREFIX_PATTERN = /[\p{L}\p{N}.+']$/u;
const ADDRESS_SUFFIX_PATTERN = /^([\p{L}\p{N}]|(-[\p{L}\p{N}-]*)?\.\p{L})/u;

export const isSystemFile = (fileName) => SYSTEM_FILE_PATTERN.test(fileName);

/** Returns the words of `foldedText` in two spellings, because O'Brien is saved as O_Brien or as OBrien. */
function listSpellings(foldedText) {
  return [foldedText, foldedText.replaceAll("'", '')].map((text) => text.match(WORD_PATTERN) ?? []);
}

/** A word that `requiredWords` has twice must also occur twice in `words`. */
function hasAllWords(words, requiredWords) {
  const countWord = (list, word) => list.filter((other) => other === word).length;
  return (
    requiredWords.length > 0 &&
    requiredWords.every(
      (word) => words.includes(word) && countWord(words, word) >= countWord(requiredWords, word),
    )
  );
}

const hasName = (spellings, { nameSpellings }) =>
  spellings.some((words) => nameSpellings.some((nameWords) => hasAllWords(words, nameWords)));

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
  const { externalId, otherIds = [], email, fullName } = participant;
  return {
    participant,
    ids: [externalId, ...otherIds],
    address: email && foldText(email),
    nameSpellings: listSpellings(foldText(fullName)),
  };
}

function listMatchingCandidates(fileName, enrolled, unenrolled) {
  const baseName = path.parse(fileName).name.normalize('NFC');
  const candidates = [...enrolled, ...unenrolled];
  const idOwner = candidates.find(({ ids }) => ids.includes(baseName));
  if (idOwner) return [idOwner];

  const text = foldText(baseName);
  const addressOwners = listAddressOwners(text, candidates);
  // The words of a known address or of any domain name nobody else.
  const spellings = listSpellings(removeAddresses(text, addressOwners).replace(DOMAIN_PATTERN, ' '));
  // The name beside its owner's address does not also stand for their namesake.
  const nameOwners = enrolled.filter(
    (candidate) =>
      hasName(spellings, candidate) &&
      !addressOwners.some((owner) => hasName(spellings, owner) && hasName(owner.nameSpellings, candidate)),
  );
  // A namesake in another run is no competing match, but Mary Ann Lee is one for Ann Lee.
  const longerNameOwners = unenrolled.filter(
    (candidate) =>
      hasName(spellings, candidate) &&
      nameOwners.some(
        (owner) => hasName(candidate.nameSpellings, owner) && !hasName(owner.nameSpellings, candidate),
      ),
  );
  return [...addressOwners, ...nameOwners, ...longerNameOwners];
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
