import { callParts, calls } from '@/drizzle/schema';
import { randomUUID } from 'node:crypto';

/**
 * Writes ended calls straight into the log, for tests that need chosen dates or many rows. Each takes any column of
 * `calls`, and `talk`: pairs of a member and their seconds, which make it an answered one.
 */
export async function logCalls(server, { orgId }, wanted) {
  const rows = wanted.map(({ talk = [], outside = '+358501112222', ...columns }) => {
    const startedAt = new Date(columns.startedAt ?? server.clock.now() - 120_000);
    const direction = columns.direction ?? 'inbound';
    const [handler] = talk.at(-1) ?? [];
    return {
      id: randomUUID(),
      orgId,
      providerCallId: randomUUID(),
      direction,
      fromE164: direction === 'outbound' ? '+35891230000' : outside,
      toE164: direction === 'outbound' ? outside : '+35891230000',
      outsideE164: (direction !== 'internal' && outside) || null,
      status: handler ? 'completed' : 'missed',
      missReason: handler ? null : 'nobody_answered',
      handlerMemberId: handler?.id,
      handlerName: handler?.name,
      memberIds: talk.map(([member]) => member.id),
      answeredAt: handler && startedAt,
      endedAt: new Date(startedAt.getTime() + 60_000),
      talkSec: talk.reduce((sum, [, seconds]) => sum + seconds, 0),
      ...columns,
      startedAt,
    };
  });
  const parts = rows.flatMap(({ id, startedAt }, index) =>
    (wanted[index].talk ?? []).map(([member, talkSec]) => ({
      callId: id,
      memberId: member.id,
      orgId,
      startedAt,
      talkSec,
    })),
  );
  for (let first = 0; first < rows.length; first += 1000)
    await server.db.insert(calls).values(rows.slice(first, first + 1000));
  if (parts.length > 0) await server.db.insert(callParts).values(parts);
  return rows;
}

/** Every row that the Log gives for a filter, page by page. */
export async function readLog(member, filter = {}, limit = 200) {
  const rows = [];
  let cursor = '';
  do {
    const page = await member.get(`/calls?${new URLSearchParams({ ...filter, limit, cursor })}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
