import { followLog } from '@/lib/log/follow-log';
import { itemsOf } from '@/lib/log/pages';
import { logQuery } from '@/lib/log/queries';
import { axisTicks } from '@/lib/reports/chart-scale';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

vi.mock('expo-constants', () => ({ default: {} }));

function callAt(time, fields = {}) {
  const at = `2026-05-04T${time}:00.000Z`;
  const empty =
    'numberId callerName calledName fromMemberId handlerMemberId handlerName groupId groupName answeredAt note';
  return {
    ...Object.fromEntries(empty.split(' ').map((name) => [name, null])),
    ...{
      id: randomUUID(),
      orgId: randomUUID(),
      providerCallId: time,
      fromE164: '+358401234567',
      toE164: '+35891230000',
    },
    ...{ direction: 'inbound', status: 'missed', missReason: 'closed', memberIds: [], startedAt: at, endedAt: at },
    ...{ waitSec: 0, talkSec: 0, hasRecording: false, hasVoicemail: false },
    ...fields,
  };
}

/** A log with 12:00 and 10:00 loaded. Its next page comes when `answer` is called. */
async function openLog() {
  const answers = [];
  const listeners = {};
  const api = { call: () => new Promise((resolve) => answers.push(resolve)) };
  const queryClient = new QueryClient();
  const link = { subscribe: (type, listener) => (listeners[type] = listener) };
  followLog({ api, link, queryClient }, { country: 'FI', timezone: 'Europe/Helsinki' });
  const observer = new InfiniteQueryObserver(queryClient, logQuery(api, {}));
  const rows = () => itemsOf(observer.getCurrentQuery().state.data);

  async function answer(items, nextCursor) {
    await expect.poll(() => answers).toHaveLength(1);
    answers.pop()({ items, nextCursor });
  }
  await Promise.all([observer.refetch(), answer([callAt('12:00'), callAt('10:00')], 'more')]);
  return {
    observer,
    rows,
    answer,
    tell: (type, call) => listeners[type]({ call }),
    times: () => rows().map(({ providerCallId }) => providerCallId),
  };
}

test('an ended call takes its place by its start, and leaves the other rows as they were', async () => {
  const { rows, tell, times } = await openLog();
  const [first, last] = rows();
  for (const time of ['11:00', '09:00']) tell('call_ended', callAt(time));
  expect(times()).toEqual(['12:00', '11:00', '10:00']);
  expect(rows()[0]).toBe(first);
  expect(rows()[2]).toBe(last);
});

test('a call that ends while the next page is on its way is not lost', async () => {
  const { observer, answer, tell, times } = await openLog();
  const paging = observer.fetchNextPage();
  await new Promise(setImmediate);
  tell('call_ended', callAt('13:00'));
  await Promise.all([paging, answer([callAt('08:00')], null)]);
  await expect.poll(times).toEqual(['13:00', '12:00', '10:00', '08:00']);
});

test('a voicemail that was stored before the call’s end was told stays on its row', async () => {
  const { rows, tell } = await openLog();
  const call = callAt('13:00');
  tell('call_record', { ...call, endedAt: null, hasVoicemail: true });
  tell('call_ended', call);
  expect(rows()[0]).toEqual({ ...call, hasVoicemail: true });
});

test.each([
  [0, [0, 1, 2, 3, 4]],
  [1, [0, 1]],
  [10, [0, 3, 6, 9, 12]],
  [2300, [0, 1000, 2000, 3000]],
])('a chart whose highest bar is %i has the ticks %j', (highest, ticks) => expect(axisTicks(highest)).toEqual(ticks));
