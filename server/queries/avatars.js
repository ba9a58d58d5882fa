/** Locks the account and returns its current avatar_key. */
export async function lockAvatarKey(transaction, participantId) {
  const statement = 'SELECT avatar_key AS "avatarKey" FROM account WHERE participant_id = $1 FOR UPDATE';
  return (await transaction.queryRow(statement, [participantId]))?.avatarKey;
}

export async function updateAvatarKey(database, participantId, avatarKey) {
  await database.query('UPDATE account SET avatar_key = $2 WHERE participant_id = $1', [
    participantId,
    avatarKey,
  ]);
}

export function findAvatarOwner(database, participantId, avatarKey) {
  const text = 'SELECT participant_id AS id FROM account WHERE participant_id = $1 AND avatar_key = $2';
  return database.queryRow({ name: 'find_avatar_owner', text }, [participantId, avatarKey]);
}
