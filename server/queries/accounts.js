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

/** Sets the locale that the app has sent, which takes precedence over an imported one. */
export async function setChosenLocale(database, participantId, locale) {
  await ensureAccounts(database, [participantId]);
  await database.query('UPDATE account SET chosen_locale = $2 WHERE participant_id = $1', [
    participantId,
    locale,
  ]);
}

/** Returns the select list item `locale` of the participant whose id is the SQL `idExpression`. */
export function buildLocaleField(idExpression) {
  return `(SELECT locale FROM participant_account reader WHERE reader.id = ${idExpression}) AS locale`;
}
