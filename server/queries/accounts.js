/** Inserts an account for each of `participantIds` who has none. */
export async function ensureAccounts(database, participantIds) {
  await database.query(
    'INSERT INTO account (participant_id) SELECT id FROM participant WHERE id = ANY($1) ON CONFLICT DO NOTHING',
    [participantIds],
  );
}

/** Makes sign-ins and password changes of `participantIds` wait until `transaction` ends. */
export async function lockAccounts(transaction, participantIds) {
  await ensureAccounts(transaction, participantIds);
  await transaction.query('SELECT FROM account WHERE participant_id = ANY($1) FOR UPDATE', [participantIds]);
}
