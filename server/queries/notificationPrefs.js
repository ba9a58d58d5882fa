import { ensureAccounts } from './accounts.js';

export const PREFS_FIELDS = `
  push_reminders AS "pushReminders", push_messages AS "pushMessages", push_evaluations AS "pushEvaluations",
  email_messages AS "emailMessages",
  ARRAY(
    SELECT token FROM auth_session JOIN device_token ON auth_session_id = auth_session.id
    WHERE participant_id = $1 ORDER BY created_at, token
  ) AS "deviceTokens"`;

export function findNotificationPrefs(database, participantId) {
  const text = `SELECT ${PREFS_FIELDS} FROM participant_account WHERE id = $1`;
  return database.queryRow({ name: 'find_notification_prefs', text }, [participantId]);
}

/** Stores the given flags; one that is undefined keeps its value. */
export async function updateNotificationPrefs(
  database,
  participantId,
  { pushReminders, pushMessages, pushEvaluations, emailMessages },
) {
  await ensureAccounts(database, [participantId]);
  return database.queryRow(
    {
      name: 'update_notification_prefs',
      text: `
        UPDATE account
        SET push_reminders = coalesce($2, push_reminders), push_messages = coalesce($3, push_messages),
            push_evaluations = coalesce($4, push_evaluations), email_messages = coalesce($5, email_messages)
        WHERE participant_id = $1 RETURNING ${PREFS_FIELDS}`,
    },
    [participantId, pushReminders, pushMessages, pushEvaluations, emailMessages],
  );
}

/** Makes `token` the only device token of `authSessionId`, and takes it from any other authSession. */
export async function assignDeviceToken(database, authSessionId, token) {
  await database.query(
    {
      name: 'assign_device_token',
      text: `
        WITH replaced AS (DELETE FROM device_token WHERE auth_session_id = $1 AND token <> $2)
        INSERT INTO device_token (auth_session_id, token)
        SELECT id, $2 FROM auth_session WHERE id = $1 FOR KEY SHARE
        ON CONFLICT (token) DO UPDATE SET auth_session_id = $1`,
    },
    [authSessionId, token],
  );
}
