import type { TestCall, TestCallInput, TestCallStep } from '@shared/contracts/test-call';
import { isOpenAt } from '@shared/schedule/opening-hours';
import type { Audio } from '../audio/audio';
import type { Call, Playback } from '../call-flow/call';
import type { Step } from '../call-flow/events';
import type { Facts } from '../call-flow/facts';
import { nextDeadline, phasePlayback } from '../call-flow/holdings';
import type { LineEvent } from '../call-flow/lines';
import { ringsOf } from '../call-flow/ring';
import { receiveCall, type DialledNumber } from '../call-flow/start';
import { step } from '../call-flow/step';
import { named } from '../call-flow/turn';
import { stepsOfEntry, stepsOfPlayback } from './steps';

const lineId = 'test-caller';

const isQueued = (call: Call) => call.phase.name === 'ringing' && ringsOf(call).length === 0;

function nextOf(call: Call): TestCall['next'] {
  if (call.phase.name === 'ringing') return { type: 'ringing', members: ringsOf(call).map(({ member }) => member) };
  if (call.phase.name !== 'menu') return null;
  const { menu } = call.phase;
  return {
    type: 'menu',
    menu: named(menu),
    digits: menu.options.map(({ digit }) => digit),
    timeoutSec: menu.timeoutSec,
  };
}

/** Runs the call flow with the inputs for a caller and with its own clock, and performs none of its effects. */
export async function runTestCall(
  facts: Facts,
  audio: Audio,
  number: DialledNumber,
  inputs: TestCallInput[],
): Promise<TestCall> {
  const steps: TestCallStep[] = [];
  let { now } = facts;

  function describe({ call, entries, rungMemberIds }: Step) {
    steps.push(...entries.flatMap((entry) => stepsOfEntry(facts, entry)));
    const rings = ringsOf(call).filter(({ member }) => rungMemberIds.includes(member.id));
    if (rings[0])
      steps.push({ type: 'ring', members: rings.map(({ member }) => member), seconds: (rings[0].until - now) / 1000 });
    return call;
  }

  const schedule = facts.setup.schedules.get(number.scheduleId ?? '');
  if (schedule)
    steps.push({
      type: 'hours',
      schedule: named(schedule),
      open: isOpenAt(schedule, now, facts.setup.organisation.timezone),
    });
  const arrival = { id: 'test-call', lineId, number, fromE164: '', callerName: null, lastHandled: null, rangAt: now };
  let call = describe(receiveCall(arrival, facts));

  function send(event: LineEvent | { type: 'deadline' }) {
    call = describe(step(call, event, { ...facts, now }));
  }

  function waitForDeadline() {
    now = nextDeadline(call) ?? now;
    send({ type: 'deadline' });
  }

  async function listenTo(playback: Playback) {
    const sounds = await stepsOfPlayback(facts, audio, playback);
    steps.push(...sounds);
    const failed = sounds.some(({ audioUrl }) => audioUrl === null);
    send({ type: 'playback_ended', lineId, playbackId: playback.id, failed });
    if (failed) waitForDeadline();
  }

  function waitInQueue() {
    const since = now;
    const queue = { type: 'queue' as const, seconds: 0 };
    steps.push(queue);
    while (isQueued(call) && steps.at(-1) === queue) waitForDeadline();
    queue.seconds = (now - since) / 1000;
  }

  async function goOnUntilInputIsNeeded() {
    for (let playback = phasePlayback(call); playback || isQueued(call); playback = phasePlayback(call)) {
      if (playback) await listenTo(playback);
      else waitInQueue();
    }
  }

  function give(input: TestCallInput) {
    const [ring] = ringsOf(call);
    if (input === 'answer' && ring) {
      send({ type: 'line_answered', lineId: ring.lineId });
      send({ type: 'digit', lineId: ring.lineId, digit: '1' });
      steps.push({ type: 'answered', member: ring.member, recorded: call.recording !== null });
    } else if (input === 'no_answer' && ring) {
      steps.push({ type: 'no_answer' });
      waitForDeadline();
    } else if (call.phase.name === 'menu' && input !== 'answer' && input !== 'no_answer') {
      if (input === 'wait') waitForDeadline();
      else send({ type: 'digit', lineId, digit: input });
    }
  }

  await goOnUntilInputIsNeeded();
  for (const input of inputs) {
    give(input);
    await goOnUntilInputIsNeeded();
  }
  return { steps, next: nextOf(call) };
}
