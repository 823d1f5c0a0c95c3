import type { LiveCall } from '@shared/contracts/live-calls';
import { setTimeout as wait } from 'node:timers/promises';
import { step } from '../call-flow/step';
import { liveCallOf } from '../call-flow/views';
import { isDatabaseDown } from '../database/failures';
import { createBoard } from './board';
import { CallRunner, type RunnerContext } from './call-runner';
import { createCompanyNumbers } from './company-numbers';
import { createLink } from './link';
import { createNewCalls } from './new-calls';
import { withinPatience, type Order } from './orders';
import type { Parts, Persist } from './parts';
import { createReceipts } from './receipts';
import { linesDown } from './refusals';
import { unfinishedCallsOn } from './saved-calls';

const outageRetryMs = 100;
const drainMs = 2000;

export type Controller = ReturnType<typeof createController>;

/** Runs the calls of one phone system, for as long as this process has its lock. */
export function createController(parts: Parts) {
  const { db, clock, log, telephony, hooks } = parts;
  const stopping = new AbortController();
  const runners = new Map<string, CallRunner>();
  const receipts = createReceipts(db, log);
  const background = new Set<Promise<unknown>>();
  let hasLock = true;
  let hasStarted = false;

  const persist: Persist = async (work) => {
    for (let isLogged = false; ; await wait(outageRetryMs)) {
      stopping.signal.throwIfAborted();
      try {
        if (hasLock) return await work();
      } catch (error) {
        if (!isDatabaseDown(error)) throw error;
        if (!isLogged) log.warn({ err: error }, 'a call waits for the database');
        isLogged = true;
      }
    }
  };

  function inBackground(work: Promise<unknown>) {
    const tracked = work
      .catch((error: unknown) => stopping.signal.aborted || log.warn({ err: error }, 'work beside a call failed'))
      .finally(() => background.delete(tracked));
    background.add(tracked);
  }

  const board = createBoard(parts, persist, (callId) => runners.get(callId)?.wake());
  const context: RunnerContext = {
    ...parts,
    persist,
    board,
    runners,
    owners: new Map(),
    stopped: stopping.signal,
    notePerformed: receipts.note,
    tellHooks: (tell) => hooks.forEach((joined) => inBackground(Promise.resolve(joined).then(tell))),
  };
  const numbers = createCompanyNumbers(parts, (): unknown => link.isUp() && inBackground(numbers.sendOutageNumbers()));
  const newCalls = createNewCalls(context, numbers);
  const link = createLink(context, {
    inBackground,
    hasLock: () => hasLock,
    receive: newCalls.receive,
    recovered: () => inBackground(persist(numbers.sendOutageNumbers)),
  });

  const hasBusyCalls = () => hasLock && [...runners.values()].some(({ queue }) => queue.isBusy());
  const isBusy = () => hasBusyCalls() || (hasLock && background.size > 0);

  async function waitWhile(condition: () => boolean, patienceMs = Infinity) {
    for (const until = performance.now() + patienceMs; condition() && performance.now() < until;) await wait(1);
  }

  return {
    isReady: () => hasStarted && hasLock && link.isUp(),
    idle: () => waitWhile(isBusy),
    isRunning: (callId: string) => runners.has(callId),

    async start() {
      await board.load();
      const saved = await persist(() => unfinishedCallsOn(db, telephony.node));
      for (const one of saved) {
        const runner = new CallRunner(context, one.call.id);
        void runner.queue.park();
        runner.restore(one);
      }
      link.connect();
      hasStarted = true;
    },

    /** The lock went with the database. Events queue up with their times until it is back. */
    suspend: () => void (hasLock = false),
    async resume() {
      // A standby may have had the phone system meanwhile, and it reports only to the server that connected last.
      const disconnected = link.disconnect();
      hasLock = true;
      await disconnected;
      if (hasStarted) link.connect();
    },

    /** Null when there is no such call going on here. */
    async execute(order: Order): Promise<LiveCall | null> {
      const runner =
        runners.get(order.callId) ?? (order.type === 'dial' ? new CallRunner(context, order.callId) : null);
      if (!runner || (order.type === 'command' && runner.call?.orgId !== order.orgId)) return null;
      return withinPatience((assertInTime) =>
        runner.queue.add(async () => {
          if (order.type === 'command') {
            await runner.advance(order.orgId, (facts, call) => {
              assertInTime();
              return call && step(call, order, facts);
            });
          } else if (!runner.call) await newCalls.place(runner, order, assertInTime);
          return runner.call && liveCallOf(runner.call, clock.now());
        }),
      );
    },

    /** Finishes the steps under way and leaves every line as it is. */
    async stop() {
      await waitWhile(hasBusyCalls, drainMs);
      stopping.abort(linesDown());
      board.stop();
      numbers.stop();
      await waitWhile(hasBusyCalls, drainMs);
      for (const runner of runners.values()) runner.disarm();
      await link.disconnect();
      if (hasLock) await receipts.flush();
    },
  };
}
