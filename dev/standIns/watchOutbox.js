import { ignoreError } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';

const POLL_INTERVAL_MS = 1000;

/** Returns a store with the `emails` and `pushes` that the server has sent, polled from `outboxUrl`. */
export function watchOutbox(outboxUrl) {
  const outbox = createStore({ emails: [], pushes: [] });
  const pollOutbox = async () => outbox.setState(await (await fetch(outboxUrl)).json());
  if (outboxUrl) {
    pollOutbox().catch(ignoreError);
    setInterval(() => navigator.onLine && pollOutbox().catch(ignoreError), POLL_INTERVAL_MS);
  }
  return outbox;
}
