import { useStore } from '@/hooks/useStore';
import { CATALOGUES } from '@/utils/domain/createI18n';
import { splitTextLinks } from '@/utils/domain/textLinks';
import { PSEUDO_LANGUAGE } from '../pseudoLanguage';
import { SAMPLE_COORDINATOR_EMAIL, TEST_ACCOUNTS } from '../testAccounts';
import NotificationSection from './NotificationSection';

const SWITCH_LABELS = {
  isAirplaneMode: 'Airplane mode',
  hasSlowDownloads: 'Slow downloads',
  isAppInBackground: 'App in the background',
};
const PERMISSION_STATES = {
  willGrant: 'Allow when asked',
  willDeny: 'Deny when asked',
  granted: 'Allowed',
  denied: 'Denied',
};
const LOCALES = {
  '': 'Same as the browser',
  ...Object.fromEntries(Object.entries(CATALOGUES).map(([code, { language }]) => [code, language.name])),
  'en-US': 'English, United States',
  'en-US-u-hc-h23': 'English, United States, 24 h',
  'sv-SE': 'Svenska (not shipped)',
  [PSEUDO_LANGUAGE]: 'Padded pseudo-language',
};
const SELECTS = {
  locale: ['Language', LOCALES],
  calendarPermission: ['Calendar access', PERMISSION_STATES],
  notificationPermission: ['Notification access', PERMISSION_STATES],
};

function SentEmail({ email }) {
  return (
    <details>
      <summary>
        {email.subject} ({email.to})
      </summary>
      <p>
        {splitTextLinks(email.text).map(({ text, url }, index) =>
          url ? (
            <a key={index} href={url} target="_blank" rel="noreferrer">
              {text}
            </a>
          ) : (
            text
          ),
        )}
      </p>
    </details>
  );
}

export default function Panel({ phone, outbox, outboxUrl, services }) {
  const phoneState = useStore(phone);
  const { emails } = useStore(outbox);

  async function switchAccount(credentials) {
    await services.auth.signOut();
    await services.auth.signIn(credentials).catch(services.toasts.showError);
  }

  // A phone runs the task only while the app is in the background.
  function runBackgroundTask() {
    phone.setState({ isAppInBackground: true });
    services.device.backgroundTask.runTask();
  }

  return (
    <>
      <h2>Test accounts</h2>
      {Object.entries(TEST_ACCOUNTS).map(([name, credentials]) => (
        <button
          key={name}
          title={`${credentials.email} / ${credentials.password}`}
          onClick={() => switchAccount(credentials)}
        >
          {name}
        </button>
      ))}

      <h2>Staff pages</h2>
      <button title={SAMPLE_COORDINATOR_EMAIL} onClick={() => window.open(`${outboxUrl}/staff-link`)}>
        Open as the sample coordinator
      </button>

      <h2>Phone</h2>
      {Object.entries(SWITCH_LABELS).map(([stateName, label]) => (
        <label key={stateName}>
          <input
            type="checkbox"
            checked={phoneState[stateName]}
            onChange={(event) => phone.setState({ [stateName]: event.target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      {Object.entries(SELECTS).map(([stateName, [label, options]]) => (
        <label key={stateName}>
          <select
            value={phoneState[stateName]}
            onChange={(event) => phone.setState({ [stateName]: event.target.value })}
          >
            {Object.entries(options).map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>{' '}
          {label}
        </label>
      ))}
      <p>
        <button disabled={!phoneState.isBackgroundTaskRegistered} onClick={runBackgroundTask}>
          Run background task
        </button>{' '}
        App icon badge: {phoneState.badgeCount}
      </p>
      {phoneState.lastOpenedUrl && <p>Last opened link: {phoneState.lastOpenedUrl}</p>}

      <h2>Calendar ({phoneState.calendarEvents.length})</h2>
      {phoneState.calendarEvents.map(({ title, startsAt, location }, index) => (
        <p key={index}>
          <b>{title}</b> {new Date(startsAt).toLocaleString()}, {location}
        </p>
      ))}

      <NotificationSection phoneState={phoneState} services={services} />

      <h2>Sent e-mail ({emails.length})</h2>
      {emails.map((email, index) => (
        <SentEmail key={index} email={email} />
      ))}
    </>
  );
}
