import { canonicaliseEmail } from '../emailAddresses.js';

// PostgreSQL cannot decode xn-- labels. An address whose canonical spelling is another participant's stays as it is.
export async function up({ db }) {
  const { rows } = await db.query(
    "SELECT id, email FROM participant WHERE email ~ '[^ -~]|xn--' ORDER BY last_sign_in_at DESC NULLS LAST",
  );
  for (const { id, email } of rows) {
    await db.query(
      'UPDATE participant SET email = $2 WHERE id = $1 AND NOT EXISTS (SELECT FROM participant WHERE email = $2)',
      [id, canonicaliseEmail(email)],
    );
  }
  // Later migrations run in this transaction, and cannot alter a table that has a pending constraint check.
  await db.query('SET CONSTRAINTS ALL IMMEDIATE');
}
