import { useStore } from '@/hooks/useStore';
import { buildEvaluationNotification, buildReminderNotification } from '@/utils/domain/notifications';

/** Builds one notification of each type from the data in `cache`. */
function buildScriptedNotifications(i18n, cache) {
  const [runs, evaluations, messages] = ['enrolments', 'evaluations', 'messages'].map(
    (name) => cache.getResource(name)?.items.map((item) => item.run ?? item) ?? [],
  );
  const findTitle = (runId) => runs.find(({ id }) => id === runId).course.title;
  return [
    ...runs.slice(-1).map((run) => buildReminderNotification(i18n, run)),
    ...evaluations.slice(-1).map(({ id, runId }) => buildEvaluationNotification(i18n, id, findTitle(runId))),
    ...messages
      .slice(0, 1)
      .map(({ id, title, body }) => ({ title, body, data: { type: 'message', messageId: id } })),
  ];
}

export default function NotificationSection({ phoneState, services }) {
  const { account } = useStore(services.auth.store);
  const { push } = services.device;
  return (
    <>
      <h2>Notifications (click one to tap it)</h2>
      {account && (
        <p>
          <button
            onClick={() =>
              buildScriptedNotifications(services.language.getI18n(), account.cache).forEach(
                push.showNotification,
              )
            }
          >
            Emit scripted notifications
          </button>
        </p>
      )}
      {phoneState.shownNotifications
        .filter(({ isDismissed }) => !isDismissed)
        .map((notification, index) => (
          <button key={index} onClick={() => push.tapNotification(notification)}>
            <b>{notification.title}</b> {notification.body}
          </button>
        ))}
    </>
  );
}
