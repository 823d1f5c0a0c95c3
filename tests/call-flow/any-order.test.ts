import { nextDeadline, reservationsOf, resourcesOf } from '@/server/call-flow/holdings';
import { partsOf } from '@/server/call-flow/views';
import { liveCall } from '@shared/contracts/live-calls';
import { limits } from '@shared/limits';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { expect, test } from 'vitest';
import { anyHappening, happen } from './support/happenings';
import { anySketch, buildFirm } from './support/set-ups';
import { createSimulation } from './support/simulation';

// What the model's phones do is judged against what the app is shown, and never against the flow's own wiring.

const linesOf = ({ phones }, { call }) => [...phones.lines.values()].filter(({ callId }) => callId === call.id);
const memberOn = ({ members }, line) => members.find(({ mobileNumber }) => mobileNumber === line.number);

/** The two who should hear each other, if any, each as a member's id or `outside`. */
function conversationIn(view) {
  const { transfer, connectedMemberIds, direction } = view;
  const parties = direction === 'internal' ? connectedMemberIds : ['outside', ...connectedMemberIds];
  if (transfer?.stage === 'swapped') return parties.filter((id) => id !== transfer.consultingWith.id);
  if (transfer?.consultingWith) return [transfer.from.id, transfer.consultingWith.id];
  return view.status === 'answered' ? parties : [];
}

function checkHearing(simulation, running) {
  const view = running.view();
  const lines = linesOf(simulation, running);
  const partyOn = (line) => memberOn(simulation, line)?.id ?? 'outside';
  const talking = lines.filter((line) => conversationIn(view).includes(partyOn(line)) && line.playbacks.size === 0);
  for (const line of lines) {
    const heard = simulation.phones.hearing(line);
    if (talking.includes(line)) {
      const audible = talking.filter((other) => other !== line && !view.mutedMemberIds.includes(partyOn(other)));
      assert.deepEqual(
        heard,
        audible.map(({ number }) => number),
      );
    } else {
      assert.ok(heard.length <= 1 && !heard[0]?.startsWith('+'), `${line.number} overhears ${heard}`);
    }
    if (
      partyOn(line) === 'outside' &&
      !line.dialled &&
      ['ringing', 'queued', 'on_hold', 'transferred'].includes(view.status)
    ) {
      assert.ok(heard.length === 1 || nextDeadline(running.call) - simulation.now < 500, 'a caller waits in silence');
    }
  }
  for (const { lineId, paused, voicemail } of simulation.phones.recordings.values()) {
    const line = lines.find(({ id }) => id === lineId);
    if (!line || voicemail) continue;
    assert.equal(!paused, talking.includes(line) && view.recording === 'on');
    assert.ok(
      ['recording_notice', 'message 2'].some((notice) => line.heard.includes(notice)),
      'recorded unannounced',
    );
  }
}

function checkAcceptance(simulation, running) {
  for (const line of linesOf(simulation, running)) {
    const member = memberOn(simulation, line);
    if (!member || !line.bridge) continue;
    const tapped = running.tappedBy?.includes(member.id) || (running.call.fromMemberId === member.id && line.rang);
    assert.ok(member.connectOnPickup || line.pressedOne || tapped, 'connected without accepting');
  }
}

const longestWaitAloneMs = 200_000;

function checkStep(simulation, running) {
  const { call } = running;
  const view = liveCall.parse(running.view());
  const reserved = simulation.calls.flatMap((each) => reservationsOf(each.call).map(({ memberId }) => memberId));
  assert.equal(new Set(reserved).size, reserved.length, 'a member is held by two calls');
  checkAcceptance(simulation, running);

  const hasPerson = ['answered', 'on_hold'].includes(view.status);
  if (!view.endedAt && !hasPerson) assert.ok(nextDeadline(call) - simulation.now <= longestWaitAloneMs, 'no deadline');

  // Between a failed command and its repair the phones may lag behind.
  if (call.repair?.dueAt) return;
  const lineIds = linesOf(simulation, running).map(({ id }) => id);
  assert.deepEqual(
    lineIds.sort(),
    resourcesOf(call)
      .lines.map(({ lineId }) => lineId)
      .sort(),
  );
  checkHearing(simulation, running);
}

function checkEnd({ phones, calls }) {
  assert.deepEqual([...phones.lines.keys(), ...phones.bridges, ...phones.recordings.keys()], []);
  for (const { call, entries, view } of calls) {
    const { status, answeredAt, missReason, direction, talkSec } = view();
    assert.deepEqual(reservationsOf(call), []);
    assert.ok((answeredAt ? ['completed', 'failed'] : ['missed', 'voicemail', 'failed']).includes(status), status);
    assert.equal(missReason === null, answeredAt !== null);
    assert.equal(entries.at(-1).type, 'hangup');
    const parts = partsOf(call);
    const credited = parts.reduce((sum, part) => sum + part.talkSec, 0);
    if (direction !== 'internal') assert.ok(Math.abs(credited - talkSec) <= parts.length, 'talk time does not add up');
  }
}

const anyDay = fc.tuple(anySketch, fc.array(anyHappening, { maxLength: 120, size: 'max' }));

test('under any order of events nobody overhears, no caller is stranded, and every call ends with nothing left', () => {
  const phases = new Set();
  fc.assert(
    fc.property(anyDay, ([sketch, happenings]) => {
      const simulation = createSimulation(buildFirm(sketch), (_simulation, running) => {
        phases.add(running.call.phase.name);
        checkStep(simulation, running);
      });
      for (const happening of happenings) happen(simulation, happening);
      simulation.pass(limits.callLengthSec);
      checkEnd(simulation);
    }),
    { seed: 4, numRuns: 400 },
  );
  expect(phases.size, `the runs reach every phase: ${[...phases]}`).toBe(13);
}, 200_000);

test('an event about a line, playback or recording that has gone, or an early deadline, changes nothing', () => {
  fc.assert(
    fc.property(anyDay, ([sketch, happenings]) => {
      const simulation = createSimulation(buildFirm(sketch));
      for (const happening of happenings) happen(simulation, happening);
      simulation.wakeWaiting();
      const { lines, recordings } = simulation.phones;
      for (const running of simulation.calls) {
        const stale = running.effects.flatMap(({ type, lineId, playbackId, recordingId }) => {
          if (type === 'play' && !lines.get(lineId)?.playbacks.has(playbackId)) {
            return { type: 'playback_ended', lineId, playbackId, failed: false };
          }
          if (recordingId && !recordings.has(recordingId))
            return { type: 'recording_ended', recordingId, failed: true };
          if (type !== 'dial') return [];
          if (lines.has(lineId)) return lines.get(lineId).up ? { type: 'line_answered', lineId } : [];
          return ['line_ringing', 'line_answered', 'digit', 'line_ended'].map((late) => ({
            type: late,
            lineId,
            digit: '1',
            cause: 'busy',
          }));
        });
        const { call } = running;
        for (const event of [...stale, { type: 'deadline' }]) {
          const result = running.send(event);
          assert.equal(result.call, call, JSON.stringify(event));
          assert.deepEqual(result.effects, []);
        }
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
