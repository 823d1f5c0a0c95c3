import { liveCallService } from '@/lib/calls/live-call-service';
import { createLiveCalls } from '@/lib/calls/live-calls';
import { editEntry, formatEntry } from '@/lib/calls/pad-entry';
import { canForward, canPickUp } from '@/lib/calls/roles';
import { inSameOrder, searchTargets, transferTargets } from '@/lib/calls/transfer-targets';
import { expect, test, vi } from 'vitest';

function withHeldFetches() {
  const answers = [];
  const liveCalls = createLiveCalls(() => new Promise((resolve) => answers.push(resolve)));
  const shown = () =>
    [...liveCalls.store.getState().calls.values()].map(({ id, revision }) => `${id}${revision}`).sort();
  return { ...liveCalls, answers, shown };
}
const call = (id, revision, endedAt = null) => ({ id, revision, endedAt });

test('a slow fetch undoes nothing that was heard meanwhile', async () => {
  const { refresh, receive, answers, shown } = withHeldFetches();
  const fetched = refresh();
  [call('moved', 5), call('new', 1), call('ended', 4, 'now')].forEach(receive);
  answers[0]([call('moved', 4), call('ended', 3), call('quiet', 2)]);
  await fetched;
  expect(shown()).toEqual(['moved5', 'new1', 'quiet2']);
});

test('a call that ended during a gap goes, and an overtaken fetch does not bring it back', async () => {
  const { refresh, receive, answers, shown } = withHeldFetches();
  receive(call('gone', 1));
  const both = Promise.all([refresh(), refresh()]);
  answers[1]([]);
  answers[0]([call('gone', 2)]);
  await both;
  expect(shown()).toEqual([]);
});

test('a failed fetch is tried again at the next heartbeat, so that calls ring again', async () => {
  const hear = {};
  const api = { call: vi.fn().mockRejectedValueOnce(new Error('Busy')).mockResolvedValue({ items: [] }) };
  const { store } = liveCallService({ api, link: { subscribe: (type, listener) => (hear[type] = listener) } });
  for (const type of ['ready', 'heartbeat', 'heartbeat']) await hear[type]();
  expect([store.getState().upToDate, api.call.mock.calls.length]).toEqual([true, 2]);
});

test('the pad formats as it goes, takes a pasted number, and deletes through its own spaces', () => {
  expect(['040123', '+35840123', '112', '*21#'].map((entry) => formatEntry(entry, 'FI'))).toEqual([
    '040 123',
    '+358 40 123',
    '112',
    '*21#',
  ]);
  expect(editEntry('', '+358 (0)40-123 4567', 'FI')).toBe('+358401234567');
  expect(editEntry('040123', '040123', 'FI')).toBe('04123');
});

test('transfer targets put the available first, and among them the most used', () => {
  const member = (id, state = 'available') => ({ id, name: id, state, licensed: true, mobileNumber: '+358401234567' });
  const targets = transferTargets({
    members: [member('agent'), member('away', 'away'), member('rare'), member('usual')],
    groups: [{ id: 'alone', name: 'alone', memberIds: ['agent'] }],
    uses: [
      { targetId: 'away', count: 9 },
      { targetId: 'usual', count: 3 },
    ],
    exceptIds: ['agent'],
  });
  expect(targets.map(({ id, available }) => [id, available])).toEqual([
    ['usual', 1],
    ['rare', 1],
    ['away', 0],
    ['alone', 0],
  ]);
});

test('an open list keeps every row in its place, also that of a member who has been removed', () => {
  const [anna, bo, cia, dan] = ['anna', 'bo', 'cia', 'dan'].map((id) => ({ id, available: 1 }));
  const rows = inSameOrder([dan, cia, bo], [anna, bo, cia]);
  expect(rows).toEqual([{ ...anna, available: 0 }, bo, cia, dan]);
});

test('Enter chooses the name that was typed, and nobody when that person is not available', () => {
  const targets = [
    { type: 'member', name: 'Johanna Laine', available: 1 },
    { type: 'member', name: 'Hanna Öhman', available: 1 },
    { type: 'member', name: 'Anna Virta', available: 0 },
  ];
  const chosenBy = (search) => searchTargets(targets, search, 'blind').best?.name;
  expect(['hanna', 'OHM', 'anna', ' '].map(chosenBy)).toEqual(['Hanna Öhman', 'Hanna Öhman', undefined, undefined]);
});

test('Enter never passes over a closer match for one that is free or more used', () => {
  const targets = [
    { type: 'group', name: 'Sales Export', available: 2 },
    { type: 'member', name: 'Anna Virtanen', available: 1 },
    { type: 'group', name: 'Sales', available: 0 },
    { type: 'member', name: 'Anna Virta', available: 0 },
  ];
  for (const search of ['anna virta', 'virta anna', 'virta'])
    expect(searchTargets(targets, search, 'blind').best).toBeUndefined();
  expect(searchTargets(targets, 'virtan', 'blind').best.name).toBe('Anna Virtanen');
  expect(searchTargets(targets, 'sales', 'blind').best.name).toBe('Sales');
  expect(searchTargets(targets, 'sales', 'announced').best).toBeUndefined();
});

test('a member who is rung or talking can forward another waiting call, but not pick it up', () => {
  const queued = { id: 'queued', waitingSince: 'then', rings: [], connectedMemberIds: [] };
  const ringing = { ...queued, id: 'ringing', rings: [{ member: { id: 'me' } }] };
  const own = { ...queued, id: 'own', waitingSince: null, connectedMemberIds: ['me'] };
  const toPickUp = (...calls) => calls.filter((each) => canPickUp(each, calls, 'me'));
  expect([toPickUp(queued), toPickUp(queued, ringing), toPickUp(queued, own)]).toEqual([[queued], [ringing], []]);
  expect([queued, ringing, own].map((each) => canForward(each, 'me'))).toEqual([true, true, false]);
});
