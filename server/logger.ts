import { pino, type DestinationStream, type Logger } from 'pino';
import { withoutQuery } from './database/failures';

/** Errors carry requests, rows and addresses with passwords, so only their description is logged. */
function describeError(error: unknown) {
  const { name, message, code, stack } = Object(withoutQuery(error)) as Partial<NodeJS.ErrnoException>;
  return { name, message, code, stack };
}

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError, error: describeError } }, destination);
