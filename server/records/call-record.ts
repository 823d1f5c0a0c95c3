import type { CallRow } from '@/drizzle/schema';
import type { CallRecord } from '@shared/contracts/call-records';

export const toCallRecord = ({
  outsideE164: _outside,
  outcome: _outcome,
  searchText: _searchText,
  ...row
}: CallRow): CallRecord => ({
  ...row,
  startedAt: row.startedAt.toISOString(),
  answeredAt: row.answeredAt?.toISOString() ?? null,
  endedAt: row.endedAt?.toISOString() ?? null,
});
