import { setTimeout as sleep } from 'node:timers/promises';
import { findElapsedScope, listAffectedParticipantIds } from '../queries/syncScopes.js';

// Each app answers with requests, so a process asks at most 200 participants a second.
const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 50;
const ELAPSED_TIME_POLL_MS = 2000;

/** Sends `sync.required` to sockets in `registry`: on request, and when the passing of time changes their data. */
export async function startSyncRequests({ config, database, logger }, registry) {
  const waitingParticipantIds = new Set();
  let isSending = false;
  let since = null;
  let poll;
  let timeoutId;

  async function sendWaitingRequests() {
    isSending = true;
    let sentCount = 0;
    // The iteration also visits the ids that are added during it.
    for (const participantId of waitingParticipantIds) {
      waitingParticipantIds.delete(participantId);
      await registry.sendEvent([participantId], { type: 'sync.required' });
      if (++sentCount % BATCH_SIZE === 0 || waitingParticipantIds.size === 0) await sleep(BATCH_INTERVAL_MS);
    }
    isSending = false;
  }

  /** Asks the connected participants in the SyncScope to sync. */
  async function requestSyncs({ includesEveryone, participantIds = [], type, ...idsByField }) {
    if (registry.isEmpty()) return;
    const hasRecordIds = Object.values(idsByField).some((ids) => ids.length > 0);
    const affectedIds = hasRecordIds ? await listAffectedParticipantIds(database, idsByField) : [];
    const candidateIds = includesEveryone
      ? registry.listParticipantIds()
      : participantIds.concat(affectedIds);
    for (const participantId of candidateIds.filter(registry.hasParticipant)) {
      waitingParticipantIds.add(participantId);
    }
    if (!isSending) sendWaitingRequests();
  }

  async function pollElapsedTime() {
    try {
      const { now, ...scope } = await findElapsedScope(database, {
        since,
        includesRunStarts: config.assumesAttendance,
      });
      await requestSyncs(scope);
      since = now;
    } catch (error) {
      logger.warn({ error }, 'check for published documents and started runs failed');
    }
    timeoutId = setTimeout(() => (poll = pollElapsedTime()), ELAPSED_TIME_POLL_MS);
  }

  await pollElapsedTime();
  return {
    requestSyncs,
    async stop() {
      await poll;
      clearTimeout(timeoutId);
      waitingParticipantIds.clear();
    },
  };
}
