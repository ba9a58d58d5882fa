import { finished } from 'node:stream';

/** Returns an AbortSignal that aborts when the client disconnects before `response` is complete. */
export function createDisconnectSignal(response) {
  const controller = new AbortController();
  finished(response, () => response.writableFinished || controller.abort());
  return controller.signal;
}
