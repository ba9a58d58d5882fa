import { randomUUID } from 'node:crypto';
import { createValidationError } from '../errors.js';
import { escapeCell } from '../import/cells/escapeCell.js';
import { ImportRejectedError } from '../import/importErrors.js';
import { importRecords } from '../import/importRecords.js';
import { createJsonSources } from '../import/sources/jsonSources.js';

/** Sends the plain text `title` and `body` now, to the run or else the participant with the provider's id. */
export async function sendProviderMessage(
  dependencies,
  { runExternalId, participantExternalId, title, body },
) {
  const row = {
    id: `message-${randomUUID()}`,
    audience: runExternalId ? 'run' : 'participant',
    runId: runExternalId,
    participantId: participantExternalId,
    title: escapeCell(title.trim()),
    body: escapeCell(body.trim()),
  };
  try {
    await importRecords(dependencies, createJsonSources({ messages: [row] }), { isStaffAction: true });
  } catch (error) {
    if (!(error instanceof ImportRejectedError)) throw error;
    throw createValidationError(error.details.map(({ column, message }) => ({ field: column, message })));
  }
}

/** Summarises the result of listMessageChannels. */
export function formatChannelCounts(recipients) {
  const countChannel = (name) => recipients.filter(({ channel }) => channel === name).length;
  return `${countChannel('app')} in the app, ${countChannel('email')} by e-mail, ${countChannel('none')} not at all`;
}
