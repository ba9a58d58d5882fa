import { z } from 'zod';
import { requireRecord } from '../errors.js';
import { getDataRevision } from '../queries/dataRevisions.js';
import { findVersionSources } from '../queries/versions.js';
import { createRevisionCache } from '../services/revisionCache.js';
import { buildMessagePageBody } from './messages.js';
import { getVersion } from './sendJsonList.js';
import { buildProviderBody } from './status.js';

const MAX_CACHED_PARTICIPANT_COUNT = 20_000;

const RESOURCE_NAMES = [
  'enrolments',
  'documents',
  'evaluations',
  'messages',
  'prefs',
  'wishlist',
  'participant',
  'provider',
];

export function createVersionsRoute({ config, database, pushSender }) {
  const providerVersion = getVersion(buildProviderBody({ config, pushSender }));
  const readCachedVersions = createRevisionCache(MAX_CACHED_PARTICIPANT_COUNT);

  async function computeVersions(participantId) {
    const { listVersions, messagePage, prefs, participant } = requireRecord(
      await findVersionSources(database, participantId),
    );
    return {
      ...listVersions,
      messages: getVersion(buildMessagePageBody(config, messagePage)),
      prefs: getVersion(prefs),
      participant: getVersion(participant),
      provider: providerVersion,
    };
  }

  return {
    method: 'get',
    path: '/me/versions',
    summary: 'Get the ETag, without quotes, of each resource; that of messages is for limit=200',
    access: 'participant',
    responses: { 200: z.object(Object.fromEntries(RESOURCE_NAMES.map((name) => [name, z.string()]))) },
    async handle({ auth: { participantId } }, response) {
      const revision = await getDataRevision(database, participantId);
      response.json(await readCachedVersions(participantId, revision, () => computeVersions(participantId)));
    },
  };
}
