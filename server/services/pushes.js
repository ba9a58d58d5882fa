import { buildEvaluationNotification, buildReminderNotification } from '../../utils/domain/notifications.js';
import { claimDueEvaluationPushes, claimDueReminders, listMessagePushes } from '../queries/pushes.js';
import { listRunSchedules } from '../queries/schedules.js';

export async function sendMessagePushes({ database, pushSender }, messageIds) {
  const rows = await listMessagePushes(database, messageIds);
  const pushes = rows.map(({ messageId, ...push }) => ({ ...push, data: { type: 'message', messageId } }));
  if (pushes.length > 0) await pushSender.sendPushes(pushes);
}

// Sending inside the transaction releases the claims when the sender fails, so the next run repeats them.
function sendClaimedPushes({ database, pushSender }, claimPushes, buildNotification) {
  return database.runTransaction(async (transaction) => {
    const claims = await claimPushes(transaction);
    if (claims.length === 0) return;
    const runs = await listRunSchedules(
      transaction,
      claims.map((claim) => claim.runId),
    );
    const runsById = new Map(runs.map((run) => [run.id, run]));
    await pushSender.sendPushes(
      claims.map(({ token, runId, subjectId }) => ({
        token,
        ...buildNotification(runsById.get(runId), subjectId),
      })),
    );
  });
}

export function sendDueReminders(dependencies) {
  return sendClaimedPushes(dependencies, claimDueReminders, (run) =>
    buildReminderNotification(run, run.courseTitle),
  );
}

export function sendDueEvaluationPushes(dependencies) {
  return sendClaimedPushes(dependencies, claimDueEvaluationPushes, (run, evaluationId) =>
    buildEvaluationNotification(evaluationId, run.courseTitle),
  );
}
