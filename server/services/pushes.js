import { buildEvaluationNotification, buildReminderNotification } from '../../utils/domain/notifications.js';
import { getI18n } from '../i18n.js';
import { renderMessage } from '../notices/renderMessage.js';
import { claimDueEvaluationPushes, claimDueReminders, listMessagePushes } from '../queries/pushes.js';
import { listRuns } from '../queries/runs.js';

const MAX_PUSH_BODY_LENGTH = 200;

export async function sendMessagePushes({ config, database, pushSender }, messageIds) {
  const rows = await listMessagePushes(database, messageIds);
  const messages = rows.map((row) => renderMessage(row, getI18n(config, row.locale)));
  const pushes = messages.map(({ token, messageId, title, body }) => ({
    token,
    title,
    body: [...body].slice(0, MAX_PUSH_BODY_LENGTH).join(''),
    data: { type: 'message', messageId },
  }));
  if (pushes.length > 0) await pushSender.sendPushes(pushes);
}

// Sending inside the transaction releases the claims when the sender fails, so the next run repeats them.
function sendClaimedPushes({ config, database, pushSender }, claimPushes, buildNotification) {
  return database.runTransaction(async (transaction) => {
    const claims = await claimPushes(transaction);
    if (claims.length === 0) return;
    const runs = await listRuns(
      transaction,
      claims.map((claim) => claim.runId),
    );
    const runsById = new Map(runs.map((run) => [run.id, run]));
    await pushSender.sendPushes(
      claims.map(({ token, runId, subjectId, locale }) => ({
        token,
        ...buildNotification(getI18n(config, locale), runsById.get(runId), subjectId),
      })),
    );
  });
}

export function sendDueReminders(dependencies) {
  return sendClaimedPushes(dependencies, claimDueReminders, buildReminderNotification);
}

export function sendDueEvaluationPushes(dependencies) {
  return sendClaimedPushes(dependencies, claimDueEvaluationPushes, (i18n, run, evaluationId) =>
    buildEvaluationNotification(i18n, evaluationId, run.course.title),
  );
}
