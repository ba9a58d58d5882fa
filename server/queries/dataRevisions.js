import { RENEWAL_PERIOD_DAYS } from '../../utils/domain/limits.js';

const RENEWAL_PERIOD = `interval '${RENEWAL_PERIOD_DAYS} days'`;

// Every instant that the query of a synced resource compares with now().
const NEXT_TIME_BOUNDARY = `least(
  (SELECT min(served_starts_at) FROM course_run WHERE served_starts_at > now()),
  (SELECT min(served_ends_at) FROM course_run WHERE served_ends_at >= now()),
  (SELECT min(served_ends_at) + interval '14 days' FROM course_run WHERE served_ends_at >= now() - interval '14 days'),
  (SELECT min(closes_at) FROM evaluation WHERE closes_at > now()),
  (SELECT min(published_at) FROM document WHERE is_scheduled AND published_at > now()),
  (SELECT min(expires_at) FROM document WHERE kind = 'certificate' AND expires_at >= now()),
  (SELECT min(expires_at) - ${RENEWAL_PERIOD} FROM document
   WHERE kind = 'certificate' AND expires_at > now() + ${RENEWAL_PERIOD})
)`;

const GET_DATA_REVISION = {
  name: 'get_data_revision',
  text: `
    SELECT concat(${NEXT_TIME_BOUNDARY}, ARRAY(
      SELECT revision FROM data_revision
      WHERE scope_key = ANY(
        ARRAY[get_scope_key(NULL), get_scope_key($1)]
        || ARRAY(SELECT get_scope_key(run_id) FROM enrolment WHERE participant_id = $1)
        || ARRAY(SELECT get_scope_key(id) FROM auth_session WHERE participant_id = $1)
      )
      ORDER BY scope_key, revision
    )) AS revision`,
};

/** Returns a text that changes after any write, or passing of time, that can change a resource of `participantId`. */
export async function getDataRevision(database, participantId) {
  return (await database.queryRow(GET_DATA_REVISION, [participantId])).revision;
}

const GET_SHARED_REVISION = {
  name: 'get_shared_revision',
  text: 'SELECT ARRAY(SELECT revision FROM data_revision WHERE scope_key = get_scope_key(NULL) ORDER BY 1)::text AS revision',
};

/** Returns a text that changes after any write to the records that all participants share, such as the catalogue. */
export async function getSharedRevision(database) {
  return (await database.queryRow(GET_SHARED_REVISION)).revision;
}
