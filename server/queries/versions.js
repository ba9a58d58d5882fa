import { SYNCED_MESSAGE_COUNT } from '../../utils/domain/sync.js';
import { LIST_DOCUMENTS } from './documents.js';
import { LIST_ENROLMENTS } from './enrolments.js';
import { LIST_EVALUATIONS } from './evaluations.js';
import { buildJsonListQuery } from './jsonLists.js';
import { LIST_MESSAGES } from './messages.js';
import { PREFS_FIELDS } from './notificationPrefs.js';
import { PARTICIPANT_FIELDS } from './participants.js';
import { LIST_WISHLIST } from './wishlist.js';

const hashList = ({ text }) => `md5((${buildJsonListQuery(text)}))`;

// Runs the resources' own statements, so no write and no passing of time can leave a version stale. They share
// their parameters: participantId, runId and the cursor and limit of the messages.
const FIND_VERSION_SOURCES = {
  name: 'find_version_sources',
  text: `
    SELECT ${hashList(LIST_ENROLMENTS)} AS enrolments,
           ${hashList(LIST_DOCUMENTS)} AS documents,
           ${hashList(LIST_EVALUATIONS)} AS evaluations,
           ${hashList(LIST_WISHLIST)} AS wishlist,
           (SELECT to_json(page) FROM (${LIST_MESSAGES.text}) page) AS "messagePage",
           (SELECT to_json(prefs) FROM (SELECT ${PREFS_FIELDS} FROM participant_account WHERE id = $1) prefs) AS prefs,
           profile.*
    FROM (SELECT ${PARTICIPANT_FIELDS} FROM participant_account WHERE id = $1) profile`,
};

/**
 * Returns the `listVersions` of the resources whose JSON PostgreSQL builds, and the rows from which the server
 * builds the others: `messagePage`, `prefs` and `participant`.
 */
export async function findVersionSources(database, participantId) {
  const row = await database.queryRow(FIND_VERSION_SOURCES, [
    participantId,
    null,
    'infinity',
    0,
    SYNCED_MESSAGE_COUNT,
  ]);
  if (!row) return undefined;
  const { enrolments, documents, evaluations, wishlist, messagePage, prefs, ...participant } = row;
  return { listVersions: { enrolments, documents, evaluations, wishlist }, messagePage, prefs, participant };
}
