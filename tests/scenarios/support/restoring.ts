import { liveCalls } from '@/drizzle/schema';
import { CallRunner } from '@/server/switchboard/call-runner';
import { sum } from 'drizzle-orm';
import pLimit from 'p-limit';
import { vi } from 'vitest';

/** Keys are held back like any other event, so nobody need be asked to press one again. */
async function withNoKeysLost(restore) {
  const { apply } = CallRunner.prototype;
  const spy = vi.spyOn(CallRunner.prototype, 'apply').mockImplementation(async function (event, at) {
    if (event.type !== 'keys_lost') await apply.call(this, event, at);
  });
  await restore().finally(() => spy.mockRestore());
}

/**
 * Makes the switchboard forget its calls after every step and take them up again from the database. The phone system's
 * events are held back and given one at a time, and what has not been given yet is left out of what recovery is told.
 */
export function createRestoring() {
  const inTurn = pLimit(1);
  const held = [];
  let listener;
  let isRestoring = false;
  let work = async () => {};

  const isHeld = (field, id) => held.some((each) => each[field] === id);

  function hold(event) {
    held.push(event);
    void inTurn(() => work());
  }

  function withoutHeldEvents(snapshot) {
    const changed = new Set(held.flatMap(({ type, lineId }) => (type.startsWith('line_') ? lineId : [])));
    const lines = [
      ...snapshot.lines.filter(({ lineId }) => !changed.has(lineId)),
      ...[...changed].map((lineId) => ({ lineId, status: 'dialling', arrival: null })),
    ];
    const hasArrived = ({ lineId }) => !held.some((each) => each.type === 'arrived' && each.lineId === lineId);
    return { ...snapshot, lines: lines.filter(hasArrived) };
  }

  const telephony = (real) => ({
    ...real,
    connect(given) {
      listener = given;
      if (isRestoring) return given.connected();
      real.connect({
        connected: () => listener.connected(),
        disconnected: () => listener.disconnected(),
        arrived: (arrival) => hold({ type: 'arrived', ...arrival }),
        reported: hold,
      });
    },
    disconnect: async () => isRestoring || real.disconnect(),
    snapshot: async () => withoutHeldEvents(await real.snapshot()),
    isPlaying: async (id) => (await real.isPlaying(id)) || isHeld('playbackId', id),
    isRecording: async (id) => (await real.isRecording(id)) || isHeld('recordingId', id),
  });

  function takeHoldOf({ db, switchboard }) {
    const { idle, command, dial, releaseControl, seekControl } = switchboard;
    let stepsRestored = null;

    async function restoreIfStepped() {
      await idle();
      const [{ steps }] = await db.select({ steps: sum(liveCalls.revision) }).from(liveCalls);
      if (steps === stepsRestored) return;
      stepsRestored = steps;
      await withNoKeysLost(async () => {
        isRestoring = true;
        await releaseControl();
        await seekControl();
        isRestoring = false;
        await idle();
      });
    }

    work = async () => {
      for (await restoreIfStepped(); held.length > 0; await restoreIfStepped()) {
        const event = held.shift();
        listener[event.type === 'arrived' ? 'arrived' : 'reported'](event);
      }
    };
    const afterWork = (action) => (order) => inTurn(() => work().then(() => action(order)));
    Object.assign(switchboard, {
      idle: afterWork(idle),
      command: afterWork(command),
      dial: afterWork(dial),
      releaseControl: afterWork(() => {
        work = async () => {};
        return releaseControl();
      }),
    });
    return switchboard.idle();
  }

  return {
    telephony,
    attach(server) {
      const { restart } = server;
      server.restart = (meanwhile) => restart(meanwhile).then(() => takeHoldOf(server.services));
      return takeHoldOf(server.services);
    },
  };
}
