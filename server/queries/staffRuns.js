import { buildSearchCondition } from './textSearch.js';

const RUN_SOURCE = 'course_run JOIN course ON course.id = course_id JOIN venue ON venue.id = venue_id';

const RUN_FIELDS = `
  course_run.id, course_run.external_id AS "externalId", title, course.external_id AS "courseExternalId", instructor,
  served_starts_at AS "startsAt", served_ends_at AS "endsAt", time_zone AS "timeZone", venue.name AS "venueName",
  cancelled AS "isCancelled", documents_enabled AS "documentsEnabled"`;

/** Counts after `runQuery` has applied its limit, so that the cost follows the listed runs alone. */
const addParticipantCount = (runQuery) => `
  SELECT *, (SELECT count(*)::int FROM enrolment WHERE run_id = run.id AND status <> 'cancelled') AS "participantCount"
  FROM (${runQuery}) run`;

export function findRunSummary(database, externalId) {
  const query = `SELECT ${RUN_FIELDS} FROM ${RUN_SOURCE} WHERE course_run.external_id = $1`;
  return database.queryRow(addParticipantCount(query), [externalId]);
}

const NEXT_START = `CASE WHEN served_ends_at >= now() THEN coalesce(
  (SELECT min(starts_at) FROM course_session WHERE run_id = course_run.id AND ends_at >= now()), served_starts_at
) END`;

const PERIODS = {
  all: {
    condition: 'true',
    order: "greatest(served_starts_at - now(), now() - served_ends_at, interval '0')",
  },
  upcoming: { condition: 'served_ends_at >= now()', order: '"nextStartsAt"' },
  ended: { condition: 'served_ends_at < now()', order: 'served_ends_at DESC' },
};

export const RUN_PERIODS = Object.keys(PERIODS);

/** Lists the runs of `period` that contain each of `searchWords`, those nearest to now first. */
export function listRunSummaries(database, { period, searchWords = [], limit, offset = 0 }) {
  const { condition, order } = PERIODS[period];
  const searchedColumns = [
    'title',
    'course_run.external_id',
    'instructor',
    'venue.name',
    'coalesce(venue.city, course.city)',
  ];
  return database.queryRows(
    addParticipantCount(`
      SELECT ${RUN_FIELDS}, ${NEXT_START} AS "nextStartsAt" FROM ${RUN_SOURCE}
      WHERE ${condition} AND ${buildSearchCondition(searchedColumns, '$1')}
      ORDER BY ${order}, course_run.external_id LIMIT $2 OFFSET $3`),
    [searchWords, limit, offset],
  );
}

/** Lists the documents of `runId` and of its course, whether or not anyone can open them. */
export function listRunDocuments(database, runId) {
  return database.queryRows(
    `SELECT document.external_id AS "externalId", kind, name, file_extension AS "fileExtension",
            size_bytes AS "sizeBytes", content_hash AS "contentHash",
            expires_at AS "expiresAt", course_id IS NOT NULL AS "isCourseWide",
            EXISTS (
              SELECT FROM visible_document WHERE visible_document.id = document.id AND visible_document.run_id = $1 OFFSET 0
            ) AS "isVisible",
            participant.external_id AS "participantExternalId", full_name AS "fullName"
     FROM (
       SELECT * FROM document WHERE run_id = $1 AND participant_id IS NULL
       UNION ALL SELECT * FROM document WHERE run_id = $1 AND participant_id IS NOT NULL
       UNION ALL SELECT * FROM document WHERE course_id = (SELECT course_id FROM course_run WHERE id = $1)
     ) document
     LEFT JOIN participant ON participant.id = document.participant_id
     ORDER BY full_name NULLS FIRST, name, document.external_id`,
    [runId],
  );
}

const WITHDRAWAL_FIELDS = 'run_id AS "runId", participant_id AS "participantId"';

export function findDocument(database, externalId) {
  return database.queryRow(
    `SELECT ${WITHDRAWAL_FIELDS}, kind, name, file_extension AS "fileExtension", storage_key AS "storageKey"
     FROM document WHERE external_id = $1`,
    [externalId],
  );
}

/** Finds a message that the provider wrote. An automatic notice has no `externalId`. */
export function findProviderMessage(database, externalId) {
  const statement = `SELECT ${WITHDRAWAL_FIELDS}, title FROM message WHERE external_id = $1`;
  return database.queryRow(statement, [externalId]);
}

/** Returns the title, run and participant of the records that the provider status lists under `externalIds`. */
export function listRecordDescriptions(database, externalIds) {
  return database.queryRows(
    `SELECT type, record.external_id AS id, record.title, course.title AS "courseTitle",
            course_run.external_id AS "runId", participant.external_id AS "participantId", full_name AS "fullName"
     FROM (
       SELECT 'messages' AS type, external_id, title, run_id, participant_id FROM message
       UNION ALL SELECT 'documents', external_id, name, run_id, participant_id FROM document
       UNION ALL SELECT 'evaluations', external_id, coalesce(title, 'Evaluation'), run_id, NULL FROM evaluation
     ) record
     LEFT JOIN course_run ON course_run.id = run_id
     LEFT JOIN course ON course.id = course_id
     LEFT JOIN participant ON participant.id = participant_id
     WHERE record.external_id = ANY($1)`,
    [externalIds],
  );
}
