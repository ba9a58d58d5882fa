/** Publishes `events`, which hold ids only, to every server process when the transaction commits. */
export async function publishEvents(database, events) {
  await database.query('SELECT publish_event(event) FROM json_array_elements($1) AS event', [
    JSON.stringify(events),
  ]);
}

export async function subscribeToEvents(client) {
  await client.query('LISTEN courseday_events');
}
