import type { AuditEntry } from '@shared/contracts/audit';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { orgId } from './organisations';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: orgId(),
    at: moment().notNull(),
    actorId: uuid(),
    actorName: text(),
    action: text().$type<AuditEntry['action']>().notNull(),
    subjectType: text().$type<AuditEntry['subjectType']>().notNull(),
    subjectId: uuid(),
    subjectName: text().notNull(),
    changes: jsonb().$type<AuditEntry['changes']>().notNull(),
  },
  (table) => [index('audit_entries_org').on(table.orgId, table.id)],
);
