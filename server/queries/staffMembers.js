/** Returns false when `email` already is a staff member. */
export async function insertStaffMember(database, email) {
  const statement = 'INSERT INTO staff_member (email) VALUES ($1) ON CONFLICT DO NOTHING';
  return (await database.query(statement, [email])).rowCount > 0;
}

/** Also deletes their tokens. Returns false when `email` is no staff member. */
export async function deleteStaffMember(database, email) {
  return (await database.query('DELETE FROM staff_member WHERE email = $1', [email])).rowCount > 0;
}

export async function isStaffMember(database, email) {
  return (await database.query('SELECT FROM staff_member WHERE email = $1', [email])).rowCount > 0;
}

/** Returns false when `email` is no staff member. */
export async function insertStaffToken(database, { email, kind, tokenHash, lifetimeSeconds }) {
  const { rowCount } = await database.query(
    `INSERT INTO staff_token (staff_email, kind, token_hash, expires_at)
     SELECT email, $2, $3, now() + make_interval(secs => $4) FROM staff_member WHERE email = $1 FOR KEY SHARE`,
    [email, kind, tokenHash, lifetimeSeconds],
  );
  return rowCount > 0;
}

const IS_VALID_TOKEN = 'kind = $1 AND token_hash = $2 AND expires_at > now()';

export function findStaffTokenOwner(database, kind, tokenHash) {
  const statement = `SELECT staff_email AS email FROM staff_token WHERE ${IS_VALID_TOKEN}`;
  return database.queryRow(statement, [kind, tokenHash]);
}

/** Returns the `{ email }` of the token's owner, unless it was invalid. */
export function deleteStaffToken(database, kind, tokenHash) {
  const statement = `DELETE FROM staff_token WHERE ${IS_VALID_TOKEN} RETURNING staff_email AS email`;
  return database.queryRow(statement, [kind, tokenHash]);
}

export async function deleteExpiredStaffTokens(database) {
  await database.query('DELETE FROM staff_token WHERE expires_at <= now()');
}
