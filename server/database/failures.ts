import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Drizzle wraps the driver's error in one that repeats the query's parameters. */
export const withoutQuery = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

// A database that is full (53), cannot use its disk (58) or has turned read-only (25006) is waited out like an absent one.
const outageCodes = /^(08|53|57P0|58|25006|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these no code. */
const outageMessages =
  /^(Connection terminated|Query read timeout|timeout expired|timeout exceeded when trying to connect|connect ENOENT)|not queryable/;

export function isDatabaseDown(error: unknown): boolean {
  const { code = '', message = '' } = Object(withoutQuery(error)) as { code?: string; message?: string };
  return outageCodes.test(code) || outageMessages.test(message);
}

/** Whether a write was refused by the named constraint or unique index. */
export function violates(error: unknown, constraint: string): boolean {
  const cause = withoutQuery(error);
  return cause instanceof DatabaseError && cause.constraint === constraint;
}
