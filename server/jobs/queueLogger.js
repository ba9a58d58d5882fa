import { Logger } from 'graphile-worker';

// graphile-worker reports every completed job at its info level.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export function createQueueLogger(logger) {
  return new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
