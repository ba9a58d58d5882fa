import path from 'node:path';
import { ApiError } from '../errors.js';
import { listRunParticipants } from '../queries/staffParticipants.js';
import { listRunDocuments } from '../queries/staffRuns.js';
import {
  buildCertificateName,
  matchRunFiles,
  publishRunDocuments,
  requireRunSummary,
} from './runDocuments.js';
import { addCommitHook } from './staffActions.js';
import { completeUpload, createStagedFileOpener } from './stagedUploads.js';

/** Returns the form's value for whom a document is published to. The empty value leaves a file out. */
export function encodeAudience({ participantExternalId, isCourseWide }) {
  if (participantExternalId) return `participant:${participantExternalId}`;
  return isCourseWide ? 'course' : 'run';
}

/** Lists whom a document of `kind` can be published to, as `{ participantExternalId, isCourseWide, participant }`. */
function listAudiences(kind, participants) {
  const personalAudiences = participants
    .filter(({ status }) => status !== 'cancelled')
    .map((participant) => ({ participantExternalId: participant.externalId, participant }));
  return kind === 'material'
    ? [{ isCourseWide: false }, { isCourseWide: true }, ...personalAudiences]
    : personalAudiences;
}

/** `namesakes` are the stored documents that have the name proposed for the file. */
function proposeAudience(kind, { participant, problem }, namesakes) {
  if (participant) return encodeAudience({ participantExternalId: participant.externalId });
  // A material that is named after anyone, or like a personal one, is never shared by default.
  const isPersonal =
    kind === 'certificate' ||
    problem !== 'noMatch' ||
    namesakes.some((stored) => stored.participantExternalId);
  if (isPersonal) return '';
  return encodeAudience(namesakes.length === 1 ? namesakes[0] : {});
}

/** Returns what a staff member reviews before `upload` is published, with the proposed `choices`. */
export async function loadDocumentReview(database, upload) {
  const { kind, files } = upload;
  const run = await requireRunSummary(database, upload.runExternalId);
  const { participants, matches } = await matchRunFiles(
    database,
    run,
    files.map(({ name }) => name),
  );
  const storedDocuments = (await listRunDocuments(database, run.id)).filter((stored) => stored.kind === kind);
  const documents = matches.map(({ fileName, ...match }) => {
    const name = kind === 'certificate' ? buildCertificateName(run) : path.parse(fileName).name;
    const namesakes = storedDocuments.filter((stored) => stored.name === name);
    return { fileName, name, audience: proposeAudience(kind, match, namesakes) };
  });
  return {
    upload,
    run,
    matches,
    audiences: listAudiences(kind, participants),
    storedDocuments,
    choices: { documents },
  };
}

const createChoiceError = (message) => new ApiError('validation_failed', { message });

/** Publishes the files of `upload` as the reviewed `choices` say, unless it has been published. */
export async function publishStagedDocuments(dependencies, { upload, run, choices }) {
  const { kind, state } = upload;
  if (state === 'applied') return;
  const audiences = listAudiences(kind, await listRunParticipants(dependencies.database, run.id));
  const documents = choices.documents
    .filter(({ audience }) => audience)
    .map(({ fileName, name, audience: encodedAudience }) => {
      const audience = audiences.find((candidate) => encodeAudience(candidate) === encodedAudience);
      if (!audience) {
        throw createChoiceError(`The person chosen for ${fileName} is no longer booked on this run.`);
      }
      if (!name) throw createChoiceError(`Enter the name that ${fileName} has in the app.`);
      return { fileName, name, ...audience };
    });
  if (documents.length === 0) throw createChoiceError('Choose whom at least one file is for.');

  await publishRunDocuments(
    addCommitHook(dependencies, (scope) => completeUpload(scope, upload)),
    {
      run,
      kind,
      documents,
      expiresAt: choices.expiresAt,
      openFile: createStagedFileOpener(dependencies.storage, upload),
    },
  );
}
