import { sendDueEvaluationPushes, sendDueReminders, sendMessagePushes } from '../services/pushes.js';

/** Without a `pushSender` these tasks complete without sending, so that their jobs do not accumulate. */
export function createPushJobs(dependencies) {
  const { pushSender } = dependencies;
  return {
    queuedTasks: {
      sendMessagePushes: ({ messageIds }) => pushSender && sendMessagePushes(dependencies, messageIds),
    },
    periodicTasks: {
      sendDueReminders: () => pushSender && sendDueReminders(dependencies),
      sendDueEvaluationPushes: () => pushSender && sendDueEvaluationPushes(dependencies),
    },
  };
}
