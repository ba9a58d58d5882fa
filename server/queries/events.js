// A NOTIFY payload holds less than 8,000 bytes.
const MAX_IDS_PER_EVENT = 150;
// Beyond this many ids, asking every connected app is cheaper than finding those that are affected.
const MAX_SCOPE_SIZE = 15_000;

/** Splits `ids` into arrays that each fit into one event. */
export function splitIntoEventBatches(ids) {
  return Array.from({ length: Math.ceil(ids.length / MAX_IDS_PER_EVENT) }, (_, index) =>
    ids.slice(index * MAX_IDS_PER_EVENT, (index + 1) * MAX_IDS_PER_EVENT),
  );
}

/** Publishes `events`, which hold ids only, to every server process when the transaction commits. */
export async function publishEvents(database, events) {
  if (events.length === 0) return;
  await database.query('SELECT publish_event(event) FROM json_array_elements($1) AS event', [
    JSON.stringify(events),
  ]);
}

/**
 * The records that have changed. Each list is an array or a Set of ids.
 *
 * @typedef {object} SyncScope
 * @property {Iterable<string>} [participantIds]
 * @property {Iterable<string>} [runIds]
 * @property {Iterable<string>} [courseIds]
 * @property {Iterable<string>} [wishlistCourseIds] Courses of which only the catalogue entry has changed.
 * @property {Iterable<string>} [venueIds]
 * @property {boolean} [includesEveryone]
 */

/** Sends `sync.required`, when the transaction commits, to the apps that show a record in the SyncScope `scope`. */
export function publishSyncRequired(database, { includesEveryone, ...idsByField }) {
  const entries = Object.entries(idsByField).map(([field, ids = []]) => [field, [...ids]]);
  const scopes =
    includesEveryone || entries.some(([, ids]) => ids.length > MAX_SCOPE_SIZE)
      ? [{ includesEveryone: true }]
      : entries.flatMap(([field, ids]) => splitIntoEventBatches(ids).map((batch) => ({ [field]: batch })));
  return publishEvents(
    database,
    scopes.map((scope) => ({ type: 'syncRequired', ...scope })),
  );
}

export async function subscribeToEvents(client) {
  await client.query('LISTEN courseday_events');
}
