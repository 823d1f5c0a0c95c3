import { sql, type SQLWrapper } from 'drizzle-orm';

/** The LIKE pattern for text that stands anywhere, with its own % and _ taken literally. */
const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export const containsAny = (column: SQLWrapper, texts: string[]) =>
  sql`${column} like any(${sql.param(texts.map(containing))})`;
