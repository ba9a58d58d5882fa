import { PARTICIPANT_FIELDS } from './participants.js';

/** Locks the participant and returns their current avatar_key. */
export async function lockAvatarKey(transaction, participantId) {
  const statement = 'SELECT avatar_key AS "avatarKey" FROM participant WHERE id = $1 FOR NO KEY UPDATE';
  return (await transaction.queryRow(statement, [participantId]))?.avatarKey;
}

export function updateAvatarKey(database, participantId, avatarKey) {
  return database.queryRow(
    `UPDATE participant SET avatar_key = $2 WHERE id = $1 RETURNING ${PARTICIPANT_FIELDS}`,
    [participantId, avatarKey],
  );
}

export function findAvatarOwner(database, participantId, avatarKey) {
  const text = 'SELECT id FROM participant WHERE id = $1 AND avatar_key = $2';
  return database.queryRow({ name: 'find_avatar_owner', text }, [participantId, avatarKey]);
}
