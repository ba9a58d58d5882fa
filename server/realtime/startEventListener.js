import pg from 'pg';
import { buildConnectionOptions } from '../database.js';
import { subscribeToEvents } from '../queries/events.js';
import { pingDatabase } from '../queries/health.js';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 10_000;

/**
 * Calls `onEvent` for each published event, and reconnects for as long as it runs. `onInterruption` is
 * called whenever events may be missed.
 */
export async function startEventListener({ databaseUrl, logger, onEvent, onInterruption }) {
  let client;
  let timeoutId;
  let isListening = false;

  function disconnectClient() {
    const closingClient = client;
    client = undefined;
    isListening = false;
    clearTimeout(timeoutId);
    return closingClient?.end();
  }

  async function connectClient() {
    const currentClient = new pg.Client({
      ...buildConnectionOptions(databaseUrl),
      application_name: 'courseday events',
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client = currentClient;

    function handleFailure(error) {
      if (client !== currentClient) return;
      logger.warn({ error }, 'event listener lost its connection');
      disconnectClient();
      onInterruption();
      timeoutId = setTimeout(connectClient, RECONNECT_DELAY_MS);
    }

    // A connection that only listens does not notice by itself that its peer has gone.
    function schedulePing() {
      if (client !== currentClient) return;
      isListening = true;
      timeoutId = setTimeout(
        () => pingDatabase(currentClient).then(schedulePing, handleFailure),
        PING_INTERVAL_MS,
      );
    }

    currentClient.on('error', handleFailure).on('notification', ({ payload }) => onEvent(payload));
    await currentClient
      .connect()
      .then(() => subscribeToEvents(currentClient))
      .then(schedulePing, handleFailure);
  }

  await connectClient();
  return { isListening: () => isListening, stop: disconnectClient };
}
