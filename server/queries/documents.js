import { RENEWAL_PERIOD_DAYS } from '../../utils/domain/limits.js';
import { buildUpcomingRunsQuery } from './courses.js';
import { queryJsonList } from './jsonLists.js';

const MAX_NEXT_RUN_COUNT = 3;
const COURSE_ID = '(SELECT course_id FROM course_run WHERE id = visible_document.run_id)';

export const LIST_DOCUMENTS = {
  name: 'list_documents',
  text: `
    SELECT id, run_id AS "runId", participant_id AS "participantId", kind, name, mime_type AS "mimeType",
           file_extension AS "fileExtension", size_bytes AS "sizeBytes", storage_key AS "storageKey",
           format_instant(published_at) AS "publishedAt", format_instant(expires_at) AS "expiresAt",
           CASE WHEN kind = 'certificate' THEN ${COURSE_ID} END AS "courseId",
           CASE WHEN expires_at IS NOT NULL THEN get_renewal(id) END AS renewal,
           CASE WHEN kind = 'certificate' AND expires_at BETWEEN now() AND now() + interval '${RENEWAL_PERIOD_DAYS} days'
             THEN (
               SELECT to_json(ARRAY(SELECT fields FROM (${buildUpcomingRunsQuery(MAX_NEXT_RUN_COUNT)}) fields))
               FROM course WHERE id = ${COURSE_ID}
             )
           END AS "nextRuns"
    FROM visible_document
    WHERE viewer_id = $1 AND run_id = coalesce($2, run_id)
    ORDER BY published_at, name, id, run_id`,
};

/** Returns the documents that `participantId` may open, in `runId` or in all runs, as JSON text. */
export function listDocumentsAsJson(database, participantId, runId) {
  return queryJsonList(database, LIST_DOCUMENTS, [participantId, runId]);
}

export function findVisibleDocument(database, participantId, documentId) {
  return database.queryRow(
    {
      name: 'find_visible_document',
      text: `
        SELECT name, mime_type AS "mimeType", file_extension AS "fileExtension", storage_key AS "storageKey"
        FROM visible_document WHERE viewer_id = $1 AND id = $2`,
    },
    [participantId, documentId],
  );
}

/** Marks as announced, and returns, the visible certificates whose current content has not been announced. */
export function claimUnannouncedCertificates(database, participantIds = null) {
  return database.queryRows(
    `UPDATE document SET announced_hash = document.content_hash
     FROM visible_document due
     WHERE due.id = document.id AND due.kind = 'certificate' AND due.announced_hash IS DISTINCT FROM due.content_hash
       AND ($1::uuid[] IS NULL OR (due.participant_id = ANY($1) AND document.participant_id = ANY($1)))
     RETURNING due.participant_id AS "participantId", due.run_id AS "runId",
               due.announced_hash IS NOT NULL AS "isReplacement"`,
    [participantIds],
  );
}
