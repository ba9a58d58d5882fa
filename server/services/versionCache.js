import QuickLru from 'quick-lru';
import { getDataRevision } from '../queries/dataRevisions.js';

const MAX_PARTICIPANT_COUNT = 20_000;

/** Returns a function like `computeVersions(participantId)` that repeats its result while the data revision stays. */
export function createVersionCache(database, computeVersions) {
  const entries = new QuickLru({ maxSize: MAX_PARTICIPANT_COUNT });
  return async (participantId) => {
    // Read first, so that a write during the computation invalidates its result.
    const revision = await getDataRevision(database, participantId);
    const entry = entries.get(participantId);
    if (entry?.revision === revision) return entry.versions;
    const versions = await computeVersions(participantId);
    entries.set(participantId, { revision, versions });
    return versions;
  };
}
