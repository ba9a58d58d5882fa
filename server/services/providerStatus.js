import { listDuplicateParticipants } from '../queries/duplicateEnrolments.js';
import {
  FAILURE_OUTCOMES,
  findLastImportAttempt,
  listRecentImportAttempts,
} from '../queries/importHistory.js';
import { getOutboxStatus, listUndeliverableAddresses } from '../queries/outboxStatus.js';
import { listParticipantsWithoutAddress, listUnreachedRecords } from '../queries/unreachedRecords.js';
import { findMissingFiles } from './missingFiles.js';

const RECENT_IMPORT_COUNT = 10;

/** Returns what needs the provider's attention. `problems` has a code for each reason why `isHealthy` is false. */
export async function getProviderStatus(database) {
  const lastImport = await findLastImportAttempt(database);
  const email = await getOutboxStatus(database);
  const problems = [
    FAILURE_OUTCOMES.includes(lastImport?.outcome) && 'last_import_failed',
    email.stuckCount > 0 && 'email_stuck',
  ].filter(Boolean);

  return {
    isHealthy: problems.length === 0,
    problems,
    imports: await listRecentImportAttempts(database, RECENT_IMPORT_COUNT),
    lastImport: lastImport ?? null,
    // A day's small imports must not hide the outcome of the nightly one.
    lastSnapshot: (await findLastImportAttempt(database, { isSnapshot: true })) ?? null,
    email,
    undeliverableAddresses: await listUndeliverableAddresses(database),
    participantsWithoutAddress: await listParticipantsWithoutAddress(database),
    unreachedRecords: await listUnreachedRecords(database),
    duplicateParticipants: await listDuplicateParticipants(database),
  };
}

/** Adds to getProviderStatus what only the operator of the server can repair. */
export async function getOperatorStatus(dependencies) {
  const providerStatus = await getProviderStatus(dependencies.database);
  return { ...providerStatus, missingFiles: await findMissingFiles(dependencies) };
}
