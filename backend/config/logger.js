import pino from 'pino';

// An allowlist: driver and HTTP errors also carry row values, request bodies and credentials.
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(settings, destination) {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}
