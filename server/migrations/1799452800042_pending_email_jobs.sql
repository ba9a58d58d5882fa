-- Moves the e-mail jobs of 1.0.0 into the outbox, including those that had used up their attempts.
WITH job AS (
  DELETE FROM graphile_worker._private_jobs job USING graphile_worker._private_tasks task
  WHERE task.id = task_id AND identifier IN ('sendInvitation', 'sendPasswordReset', 'sendChangeNotice')
  RETURNING job.id, identifier, payload::jsonb, priority, job.created_at
)
INSERT INTO outbox_email (kind, priority, participant_id, address, parameters, due_at)
SELECT kind, conversion.priority, participant.id, email, payload - 'participantId', job.created_at
FROM job
JOIN participant ON participant.id = (payload ->> 'participantId')::uuid
JOIN (VALUES
  ('sendPasswordReset', false, 'passwordReset', NULL),
  ('sendChangeNotice', false, 'scheduleNotice', 1),
  ('sendInvitation', false, 'manualInvitation', 3),
  ('sendInvitation', true, 'automaticInvitation', 5)
) conversion (identifier, is_bulk, kind, priority)
  ON conversion.identifier = job.identifier AND is_bulk = (job.priority > 0)
-- A notice that a later one has overtaken would arrive last and state the previous schedule.
WHERE NOT EXISTS (
  SELECT FROM message notice JOIN message later USING (participant_id, run_id)
  WHERE notice.id = (payload ->> 'messageId')::uuid AND later.sequence_number > notice.sequence_number
    AND later.external_id IS NULL AND later.title NOT LIKE 'Your certificate %'
    AND later.id NOT IN (SELECT (payload ->> 'messageId')::uuid FROM job WHERE payload ? 'messageId')
)
ORDER BY job.id;
