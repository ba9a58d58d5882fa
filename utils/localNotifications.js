import { DAY_MS } from './domain/durations.js';
import { isEnrolmentUpcoming } from './domain/enrolments.js';
import {
  buildEvaluationNotification,
  buildReminderNotification,
  REMINDER_LEAD_MS,
} from './domain/notifications.js';
import { buildSchedule } from './domain/schedule.js';
import { getMessagePreview } from './inbox.js';

// An older message has been backdated, or has entered the synced page because a newer one was deleted.
const MAX_MESSAGE_AGE_MS = 14 * DAY_MS;

/**
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {object} data Names the screen that a tap opens.
 * @property {number} triggerAtMs
 * @property {boolean} isEnabled Whether the participant has asked for it.
 * @property {boolean} isNews Whether it announces something that the open app shows by itself.
 */

function listReminders({ enrolments, i18n, prefs, nowMs }) {
  return enrolments
    .filter((enrolment) => isEnrolmentUpcoming(enrolment, nowMs))
    .map(({ run }) => ({ run, startMs: Date.parse(buildSchedule(run)[0].startsAt) }))
    .filter(({ startMs }) => startMs > nowMs)
    .map(({ run, startMs }) => ({
      ...buildReminderNotification(i18n, run),
      id: `${run.id}-${startMs - REMINDER_LEAD_MS}`,
      triggerAtMs: startMs - REMINDER_LEAD_MS,
      isEnabled: prefs.pushReminders,
      isNews: false,
    }));
}

function listEvaluationNotifications({ enrolments, evaluations, i18n, prefs, nowMs }) {
  const titlesByRunId = new Map(enrolments.map(({ run }) => [run.id, run.course.title]));
  return evaluations
    .filter(
      ({ runId, response, closesAt }) =>
        !response && Date.parse(closesAt) > nowMs && titlesByRunId.has(runId),
    )
    .map(({ id, runId, opensAt }) => ({
      ...buildEvaluationNotification(i18n, id, titlesByRunId.get(runId)),
      id,
      triggerAtMs: Date.parse(opensAt),
      isEnabled: prefs.pushEvaluations,
      isNews: true,
    }));
}

function listMessageNotifications({ messages = [], prefs, nowMs }) {
  return messages
    .filter(({ sentAt }) => nowMs - Date.parse(sentAt) < MAX_MESSAGE_AGE_MS)
    .map((message) => ({
      id: message.id,
      title: message.title,
      body: getMessagePreview(message),
      data: { type: 'message', messageId: message.id },
      triggerAtMs: 0,
      isEnabled: prefs.pushMessages && !message.readAt,
      isNews: true,
    }))
    .reverse();
}

/**
 * Returns the notifications of `sources` (`{ enrolments, evaluations, messages, prefs, i18n, nowMs }`), due or not.
 *
 * @returns {LocalNotification[]}
 */
export function listLocalNotifications(sources) {
  return [listReminders, listEvaluationNotifications, listMessageNotifications].flatMap((listNotifications) =>
    listNotifications(sources),
  );
}
