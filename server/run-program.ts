import { isDatabaseDown, withoutQuery } from './database/failures';

/** Runs an entry point. What stops it is said in a sentence, without a stack trace. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const { message, code } = withoutQuery(error) as NodeJS.ErrnoException;
    console.error(isDatabaseDown(error) ? `No PostgreSQL answers at DATABASE_URL (${message || code}).` : message);
    process.exit(1);
  });
}
