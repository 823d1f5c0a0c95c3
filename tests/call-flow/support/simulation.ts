import { awaitedMembers, hasEnded, nextDeadline, reservationsOf } from '@/server/call-flow/holdings';
import { placeCall, receiveCall } from '@/server/call-flow/start';
import { step } from '@/server/call-flow/step';
import { liveCallOf } from '@/server/call-flow/views';
import { createPhoneModel } from './phone-model';
import { idOf } from './set-ups';

export const outsider = '+358501234567';

/** As PostgreSQL would hand it back, and frozen, so that a step that changes what it is given throws. */
const saved = (call) => JSON.parse(JSON.stringify(call), (_key, value) => Object.freeze(value));

/** Runs the call flow as the switchboard does, for several calls, in memory and without waiting. */
export function createSimulation({ setup, members }, afterStep = (_simulation, _running) => {}) {
  const phones = createPhoneModel();
  const calls = [];
  const live = () => calls.filter(({ call }) => !hasEnded(call));

  function factsFor(running) {
    const earlier = running ? calls.slice(0, calls.indexOf(running)) : calls;
    const reservations = live().flatMap(({ call }) => reservationsOf(call).map((each) => ({ ...each, id: call.id })));
    return {
      now: simulation.now,
      setup,
      member(id) {
        const member = members.find((each) => each.id === id);
        const held = reservations.find(({ memberId }) => memberId === id);
        return member && { ...member, reservedCallId: held?.id ?? null, inCall: held?.inCall ?? false };
      },
      isAwaitedByEarlierCall: (id) => earlier.some(({ call }) => awaitedMembers(call).includes(id)),
    };
  }

  function commit(running, { call, entries, effects, groupAnswer }) {
    if (call === running.call) return false;
    running.call = saved(call);
    running.entries.push(...entries);
    running.effects.push(...effects);
    const group = setup.groups.get(groupAnswer?.groupId);
    if (group) group.lastAnsweredMemberId = groupAnswer.memberId;

    // What an ended call fails to clean up is for the switchboard's sweep, which is not simulated.
    const failed = effects.filter((effect) => {
      if (!hasEnded(call) && simulation.fails(effect)) return (running.hadFailure = true);
      if (phones.perform(effect, call.id)) return false;
      if (!running.hadFailure) throw new Error(`The phone system would refuse ${JSON.stringify(effect)}`);
      return true;
    });
    running.failures.push(...failed);
    return true;
  }

  function run(running, result) {
    const changed = commit(running, result);
    for (let effect = running.failures.shift(); effect; effect = running.failures.shift()) {
      commit(running, step(running.call, { type: 'effect_failed', effect }, factsFor(running)));
      if (hasEnded(running.call) && effect.type === 'hang_up') phones.endLine(effect.lineId);
    }
    if (changed) afterStep(simulation, running);
    return changed;
  }

  function wakeWaiting() {
    const waiting = live().filter(({ call }) => awaitedMembers(call).length > 0);
    if (waiting.some((each) => run(each, step(each.call, { type: 'availability_changed' }, factsFor(each)))))
      wakeWaiting();
  }

  function send(running, event) {
    const result = step(running.call, event, factsFor(running));
    if (!result.refusal && run(running, result)) wakeWaiting();
    return result;
  }

  function start(result) {
    if (result.refusal) return result;
    const running = {
      call: null,
      entries: [],
      effects: [],
      failures: [],
      view: () => liveCallOf(running.call, simulation.now),
      send: (event) => send(running, event),
      command: ({ id, name, isAdmin }, type, details = {}, key = null) =>
        send(running, { type: 'command', command: { type, ...details }, actor: { id, name, isAdmin }, key }),
    };
    calls.push(running);
    run(running, result);
    return running;
  }

  const report = (line, event) =>
    send(
      calls.find(({ call }) => call.id === line.callId),
      { lineId: line.id, ...event },
    );

  const simulation = {
    now: Date.parse('2027-03-22T10:00:00Z'),
    /** Decides which commands the phone system fails to carry out. */
    fails: (_effect) => false,
    setup,
    members,
    phones,
    calls,
    live,
    wakeWaiting,
    report,
    lineOf: (party) => [...phones.lines.values()].findLast(({ number }) => number === (party.mobileNumber ?? party)),
    arrive(fromE164 = outsider) {
      const id = idOf('call', calls.length);
      const [number] = setup.numbers.values();
      const lineId = `${id}-caller`;
      phones.addLine(lineId, { callId: id, number: fromE164 });
      const arrival = { id, lineId, number, fromE164, callerName: null, lastHandled: null, rangAt: simulation.now };
      return start(receiveCall(arrival, factsFor(null)));
    },
    place(member, colleague = null) {
      const [number] = setup.numbers.values();
      const to = colleague ? { memberId: colleague.id } : { e164: outsider, name: null };
      return start(placeCall({ id: idOf('call', calls.length), memberId: member.id, number, to }, factsFor(null)));
    },
    ring(line) {
      line.rang ||= !line.up;
      report(line, { type: 'line_ringing' });
    },
    pickUp(line) {
      line.up = true;
      report(line, { type: 'line_answered' });
    },
    press(line, digit) {
      line.pressedOne ||= digit === '1';
      report(line, { type: 'digit', digit });
    },
    hangUp(line, cause = 'normal') {
      phones.endLine(line.id);
      report(line, { type: 'line_ended', cause });
    },
    finishPlayback(line, failed = false) {
      const [playbackId] = line.playbacks;
      line.playbacks.delete(playbackId);
      report(line, { type: 'playback_ended', playbackId, failed });
    },
    pass(seconds) {
      const end = simulation.now + seconds * 1000;
      for (;;) {
        const [due] = live().sort((one, other) => nextDeadline(one.call) - nextDeadline(other.call));
        if (!due || nextDeadline(due.call) > end) break;
        simulation.now = Math.max(simulation.now, nextDeadline(due.call));
        const { call } = due;
        if (send(due, { type: 'deadline' }).call === call) throw new Error('A deadline came and changed nothing');
      }
      simulation.now = end;
    },
  };
  return simulation;
}
