import { randomUUID } from 'node:crypto';

/** Delivers the messages whose sent_at has come, and returns their ids in sending order. */
export async function markDueMessagesDelivered(database) {
  const rows = await database.queryRows(
    `WITH delivered AS (
       UPDATE message SET delivered_at = CASE
         -- A message imported together with its run's cancellation still reaches those who were enrolled.
         WHEN audience = 'run' AND (SELECT cancelled FROM course_run WHERE id = run_id) THEN now()
         ELSE statement_timestamp()
       END
       WHERE delivered_at IS NULL AND sent_at <= statement_timestamp()
       RETURNING id, sent_at, sequence_number
     )
     SELECT id FROM delivered ORDER BY sent_at, sequence_number`,
  );
  return rows.map((row) => row.id);
}

/**
 * Stores `notices` (`{ participantId, runId or courseId, kind, parameters }`) as undelivered messages, with
 * `courseTitle` added to the parameters. Returns those whose participant has access, with `messageId` and `email`.
 */
export async function insertNotices(database, notices) {
  if (notices.length === 0) return [];
  // The notices of a class share one parameters object, which is sent once.
  const parameterList = [...new Set(notices.map((notice) => notice.parameters))];
  const indexesByParameters = new Map(parameterList.map((parameters, index) => [parameters, index]));
  const noticesById = new Map(notices.map((notice) => [randomUUID(), notice]));
  const records = [...noticesById].map(([id, { parameters, ...notice }]) => ({
    ...notice,
    id,
    parameterIndex: indexesByParameters.get(parameters),
  }));
  const rows = await database.queryRows(
    `WITH inserted AS (
       INSERT INTO message (id, audience, participant_id, run_id, course_id, notice_kind, notice_parameters)
       SELECT id, 'participant', "participantId", "runId", "courseId", kind,
              jsonb_build_object('courseTitle', (
                SELECT course.title FROM course
                WHERE id = coalesce("courseId", (SELECT course_id FROM course_run WHERE id = "runId"))
              )) || ($2::jsonb -> "parameterIndex")
       FROM json_to_recordset($1)
         AS notice(id uuid, "participantId" uuid, "runId" uuid, "courseId" uuid, kind text, "parameterIndex" int)
       RETURNING id, participant_id, sequence_number
     )
     SELECT inserted.id AS "messageId", email
     FROM inserted JOIN participant ON participant.id = participant_id
     WHERE access_status = 'active' ORDER BY email, sequence_number`,
    [JSON.stringify(records), JSON.stringify(parameterList.map((parameters) => parameters ?? {}))],
  );
  return rows.map((row) => ({ ...noticesById.get(row.messageId), ...row }));
}
