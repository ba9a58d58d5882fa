import { SYNCED_MESSAGE_COUNT } from '@/utils/domain/sync';

const isList = (data) => Array.isArray(data.items);
const migrateItems = (migrateItem) => (data) => ({ ...data, items: data.items.map(migrateItem) });

const addScheduleFields = ({ run, ...enrolment }) => ({
  ...enrolment,
  run: {
    ...run,
    room: null,
    joinUrl: null,
    venue: { ...run.venue, city: null, online: false },
    sessions: run.sessions.map((courseSession) => ({
      ...courseSession,
      title: null,
      joinUrl: null,
      online: false,
      venueId: null,
      venue: null,
    })),
  },
});

const addEvaluationFields = (evaluation) => ({
  ...evaluation,
  title: null,
  isSmallGroup: null,
  questions: evaluation.questions.map((question) => ({ ...question, lowLabel: null, highLabel: null })),
});

/**
 * The server data that is available offline. `isValid` checks a stored copy. When a shape changes, append to
 * `migrations` a function from the previous shape: the first start after an update may be offline.
 */
export const RESOURCES = {
  enrolments: { path: '/me/enrolments', isValid: isList, migrations: [migrateItems(addScheduleFields)] },
  documents: {
    path: '/documents',
    isValid: isList,
    migrations: [
      migrateItems((document) => ({ ...document, courseId: null, renewal: null, nextRuns: null })),
    ],
  },
  evaluations: {
    path: '/evaluations',
    isValid: isList,
    migrations: [migrateItems(addEvaluationFields)],
  },
  messages: {
    path: `/messages?limit=${SYNCED_MESSAGE_COUNT}`,
    isValid: isList,
    migrations: [migrateItems((message) => ({ ...message, editedAt: null, sessionIds: [] }))],
  },
  prefs: {
    path: '/me/prefs',
    isValid: (data) => typeof data.pushReminders === 'boolean',
    migrations: [(prefs) => ({ ...prefs, emailMessages: true })],
  },
  wishlist: { path: '/wishlist', isValid: isList, migrations: [] },
  participant: { path: '/me', isValid: (data) => typeof data.fullName === 'string', migrations: [] },
};

export const RESOURCE_NAMES = Object.keys(RESOURCES);

/** Returns the value to store for the `data` of the resource `name`. */
export function serialiseResource(name, data) {
  return { version: RESOURCES[name].migrations.length + 1, data };
}

/** Returns the data of `storedValue` in today's shape, or undefined when it is invalid or from a later app. */
export function deserialiseResource(name, storedValue) {
  const { isValid, migrations } = RESOURCES[name];
  const { version, data } = storedValue ?? {};
  if (!(version <= migrations.length + 1) || !data || !isValid(data)) return undefined;
  // Migrated data is no longer the response that its etag stands for.
  return migrations
    .slice(version - 1)
    .reduce((result, migrate) => ({ ...migrate(result), etag: undefined }), data);
}
