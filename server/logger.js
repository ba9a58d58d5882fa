import pino from 'pino';

// Only these properties are logged: pg and body-parser attach row values and request bodies to their errors.
function serialiseError(error) {
  const { name, code, message, stack, cause } = error;
  return { name, code, message, stack, cause: cause instanceof Error ? serialiseError(cause) : undefined };
}

export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino({ level, serializers: { error: serialiseError } }, destination);
}
