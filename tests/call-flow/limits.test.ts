import { limits } from '@shared/limits';
import { describe, expect, test } from 'vitest';
import { arrive, talk } from './support/openings';
import { idOf } from './support/set-ups';

// The exact edges, and the faults, that a scenario in real time cannot hit.

describe('a claim', () => {
  test('lasts 15 s from the tap, past the ring timeout', () => {
    const { simulation, running, members } = arrive();
    const line = simulation.lineOf(members[0]);
    simulation.ring(line);
    simulation.pass(19);
    running.command(members[0], 'answer');
    simulation.pass(14.9);
    simulation.pickUp(line);
    expect(running.view().status).toBe('answered');
  });

  test('lasts 15 s from a first ring that comes after the tap, and a second tap adds nothing', () => {
    const { simulation, running, ringing, members } = arrive();
    running.command(members[0], 'answer');
    simulation.pass(8);
    simulation.ring(simulation.lineOf(members[0]));
    simulation.pass(14.9);
    running.command(members[0], 'answer');
    expect(ringing()).toEqual(['member 0']);
    simulation.pass(0.1);
    expect(ringing()).toEqual(['member 1']);
  });
});

test('a member is rung for 30 s, and the wait ends when voicemail begins', () => {
  const { simulation, running, ringing, caller } = arrive({ number: { entry: ['member', 0] } });
  simulation.pass(29.9);
  expect(ringing()).toEqual(['member 0']);
  simulation.pass(0.1);
  expect(ringing()).toEqual([]);
  for (const sound of ['unreachable', 'voicemail', 'tone']) {
    expect(caller.heard.at(-1)).toBe(sound);
    simulation.pass(1);
    simulation.finishPlayback(caller);
  }
  expect(running.view().waitSec).toBe(31);
  expect(running.effects.at(-1)).toMatchObject({ type: 'record_voicemail', maxSec: 180 });
});

test('a member has 6 s from the end of the prompt, also past the ring timeout', () => {
  const { simulation, ringing, members } = arrive();
  const line = simulation.lineOf(members[0]);
  simulation.pass(19);
  simulation.pickUp(line);
  simulation.pass(3);
  simulation.finishPlayback(line);
  simulation.press(line, '2');
  simulation.pass(5.9);
  expect(ringing()).toEqual(['member 0']);
  simulation.pass(0.1);
  expect(ringing()).toEqual([]);
});

test.each([
  [25, 'member 0'],
  [26, 'message 0'],
])('with the only person %i hops away, the call reaches %s', (hops, reached) => {
  const empty = (_, index) => ({ members: [], overflow: index < hops - 2 ? ['group', index + 1] : ['member', 0] });
  expect(arrive({ groups: Array.from({ length: hops - 1 }, empty) }).running.view().at.name).toBe(reached);
});

test('a caller cannot stay in a menu for ever by pressing Repeat', () => {
  const { simulation, running, caller } = arrive({
    number: { entry: ['menu', 0] },
    menus: [{ keys: { '*': 'repeat' } }],
  });
  for (let presses = 0; presses < 25; presses++) simulation.press(caller, '*');
  expect(running.entries.at(-1)).toMatchObject({ type: 'route', reason: 'dead_end' });
});

test('a long hunt answers the caller before the phone network would give up on the call', () => {
  const { simulation, caller } = arrive({ groups: [{ strategy: 'in_order', members: [0, 1, 2], ringTimeoutSec: 40 }] });
  simulation.pass(79);
  expect(caller.up).toBe(false);
  simulation.pass(1);
  expect(caller.up).toBe(true);
  expect(simulation.phones.hearing(caller)).toEqual(['ringback']);
});

test('a call ends at the length limit, and the member is told', () => {
  const { simulation, running, members } = talk();
  simulation.pass(limits.callLengthSec);
  expect(running.view()).toMatchObject({
    status: 'completed',
    talkSec: limits.callLengthSec,
    notice: { kind: 'time_limit', memberIds: [members[0].id] },
  });
});

describe('when the phone system fails', () => {
  test('a lost command is made up for', () => {
    const { simulation, running, members, caller, agent } = talk();
    simulation.fails = () => true;
    running.command(members[0], 'hold');
    simulation.pass(5);
    simulation.fails = () => false;
    simulation.pass(5);
    expect([caller, agent].map(simulation.phones.hearing)).toEqual([['music'], []]);
  });

  test('two parties who cannot be joined are not left in silence', () => {
    const { simulation, running, members } = talk();
    running.command(members[0], 'hold');
    simulation.fails = ({ type }) => type === 'join_bridge';
    running.command(members[0], 'resume');
    simulation.pass(40);
    expect(running.view().status).toBe('failed');
    expect(simulation.phones.lines.size).toBe(0);
  });

  test('missing hold music drops no call', () => {
    const { simulation, running, members, caller, agent } = talk();
    simulation.fails = ({ type }) => type === 'start_background';
    running.command(members[0], 'hold');
    simulation.pass(300);
    running.command(members[0], 'resume');
    expect(simulation.phones.hearing(caller)).toEqual([agent.number]);
  });

  test('a recording that fails drops no call, and the indicator goes out', () => {
    const { simulation, running } = talk({ number: { recordCalls: true } });
    const [recordingId] = simulation.phones.recordings.keys();
    running.send({ type: 'recording_ended', recordingId, failed: true });
    expect(running.view()).toMatchObject({ status: 'answered', recording: 'not_allowed' });
    expect(running.entries.at(-1)).toMatchObject({ type: 'fault', fault: 'recording' });
  });

  test('the standard notice stands in for a broken announcement, and without either nothing is recorded', () => {
    const { simulation, running, caller } = arrive({ number: { recordCalls: true, announcement: 1 } });
    for (const attempt of ['message 1', 'recording_notice']) {
      expect(caller.heard.at(-1)).toBe(attempt);
      simulation.finishPlayback(caller, true);
      simulation.pass(1);
    }
    expect(running.view()).toMatchObject({ at: { type: 'group' }, recording: 'not_allowed' });
  });

  test('a greeting cut short by a hang-up is no fault', () => {
    const { simulation, running, caller } = arrive({ number: { entry: ['menu', 0] }, menus: [{}] });
    simulation.finishPlayback(caller, true);
    simulation.hangUp(caller);
    expect(running.entries.map(({ type }) => type)).toEqual(['route', 'hangup']);
  });

  test('a call lost with the phone system has failed, and keeps its talk time', () => {
    const { simulation, running } = talk();
    simulation.pass(42);
    running.send({ type: 'phone_system_lost' });
    expect(running.view()).toMatchObject({ status: 'failed', talkSec: 42, connectedMemberIds: [] });
  });
});

test('an administrator’s double tap on Hang up hands the caller over and ends nothing', () => {
  const { simulation, running, members } = talk();
  running.command(members[0], 'transfer', {
    targetType: 'member',
    targetId: idOf('member', 1),
    mode: 'announced',
    note: null,
  });
  running.command(members[0], 'hang_up');
  running.command(members[0], 'hang_up');
  expect(running.view().status).toBe('transferred');
  simulation.pass(3);
  running.command(members[0], 'hang_up');
  expect(running.view().status).toBe('completed');
});
