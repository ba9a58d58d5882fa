import { lockAccounts } from './accounts.js';

const RETAINED_SUCCESSOR_COUNT = 10;

export async function insertAuthSession(database, participantId) {
  const { id } = await database.queryRow(
    'INSERT INTO auth_session (participant_id) VALUES ($1) RETURNING id',
    [participantId],
  );
  return id;
}

export async function insertTokenPair(database, tokenPair) {
  const { authSessionId, accessHash, refreshHash, parentHash, accessLifetimeSeconds } = tokenPair;
  await database.query(
    {
      name: 'insert_token_pair',
      text: `
        INSERT INTO auth_token (auth_session_id, access_hash, refresh_hash, parent_hash, access_expires_at)
        VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5))`,
    },
    [authSessionId, accessHash, refreshHash, parentHash, accessLifetimeSeconds],
  );
}

/** Returns the authSession, or null, for each of `accessHashes`. */
export async function listAuthSessionsByAccessHash(database, accessHashes) {
  const rows = await database.queryRows(
    {
      name: 'list_auth_sessions_by_access_hash',
      text: `
        SELECT (SELECT to_json(fields) FROM (
          SELECT auth_session_id AS "authSessionId", participant_id AS "participantId",
                 access_status AS "accessStatus", access_expires_at <= now() AS "isExpired"
          FROM auth_token
          JOIN auth_session ON auth_session.id = auth_session_id
          JOIN participant ON participant.id = participant_id
          WHERE access_hash = requested_hash
        ) fields) AS "authSession"
        -- The subquery hides the array's length, which would make PostgreSQL plan every execution anew.
        FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS requested(requested_hash) ORDER BY ordinality`,
    },
    [accessHashes],
  );
  return rows.map((row) => row.authSession);
}

/** Locks the authSession that `refreshHash` belongs to, so that its refreshes run one at a time. */
export function lockAuthSessionByRefreshHash(transaction, refreshHash) {
  return transaction.queryRow(
    {
      name: 'lock_auth_session_by_refresh_hash',
      text: `
        SELECT auth_session_id AS "authSessionId", access_status AS "accessStatus"
        FROM auth_token
        JOIN auth_session ON auth_session.id = auth_session_id
        JOIN participant ON participant.id = participant_id
        WHERE refresh_hash = $1
        FOR UPDATE OF auth_session`,
    },
    [refreshHash],
  );
}

export async function hasRefreshHash(database, refreshHash) {
  const text = 'SELECT FROM auth_token WHERE refresh_hash = $1';
  return (await database.query({ name: 'has_refresh_hash', text }, [refreshHash])).rowCount > 0;
}

/**
 * Deletes the token pairs of `authSessionId`, except `refreshHash` and those issued from it. Of these, which
 * accumulate while a device cannot store its tokens, it keeps the latest and all whose access token is valid.
 */
export async function deleteSupersededTokenPairs(database, authSessionId, refreshHash) {
  await database.query(
    {
      name: 'delete_superseded_token_pairs',
      text: `
        DELETE FROM auth_token
        WHERE auth_session_id = $1 AND refresh_hash <> $2
          AND (parent_hash IS DISTINCT FROM $2 OR refresh_hash IN (
            SELECT refresh_hash FROM auth_token
            WHERE auth_session_id = $1 AND parent_hash = $2 AND access_expires_at <= now()
            ORDER BY access_expires_at DESC OFFSET ${RETAINED_SUCCESSOR_COUNT}
          ))`,
    },
    [authSessionId, refreshHash],
  );
}

export async function deleteAuthSessionByRefreshHash(database, refreshHash) {
  await database.query(
    'DELETE FROM auth_session WHERE id = (SELECT auth_session_id FROM auth_token WHERE refresh_hash = $1)',
    [refreshHash],
  );
}

/** Deletes every authSession of `participantIds`, including one that a concurrent sign-in is inserting. */
export async function deleteAuthSessions(transaction, participantIds) {
  await lockAccounts(transaction, participantIds);
  await transaction.query('DELETE FROM auth_session WHERE participant_id = ANY($1)', [participantIds]);
}
