import { setTimeout as wait } from 'node:timers/promises';
import type { CallRunner, RunnerContext } from './call-runner';
import { createOrphans } from './orphans';
import { abandonAfterMs } from './parts';
import { catchUp, closeAsLost, wasLostInRestart } from './recovery';
import type { Arrival, TelephonyListener, TelephonySnapshot } from './telephony';

const snapshotRetryMs = 250;

interface LinkUser {
  receive(arrival: Arrival): void;
  recovered(): void;
  hasLock(): boolean;
  inBackground(work: Promise<unknown>): void;
}

/** Hands the phone system's events to their calls. Over a gap it parks the calls, and afterwards brings them up to date. */
export function createLink(context: RunnerContext, { receive, recovered, hasLock, inBackground }: LinkUser) {
  const { telephony, clock, log, runners, owners, stopped } = context;
  const orphans = createOrphans(context);
  let gap: { since: number; parked: Promise<unknown>[]; cancelLimit(): void } | undefined;
  /** Set while recovering. What the snapshot says of these lines may be out of date. */
  let recovery: { reportedLineIds: Set<string> } | undefined;

  const resumeAll = (firstJob: (runner: CallRunner) => Promise<void>) =>
    Promise.all(
      [...runners.values()].map((runner) => runner.queue.resume(() => runner.guarded(() => firstJob(runner)))),
    );

  function openGap() {
    const since = gap?.since ?? clock.now();
    const giveUp = () => recovery ?? resumeAll((runner) => closeAsLost(runner, since));
    recovery = undefined;
    gap?.cancelLimit();
    const parked = [...runners.values()].map(({ queue }) => queue.park());
    gap = { since, parked, cancelLimit: clock.at(since + abandonAfterMs, giveUp) };
  }

  function closeGap(snapshot: TelephonySnapshot, reportedLineIds: Set<string>) {
    const statuses = new Map(snapshot.lines.map(({ lineId, status }) => [lineId, status]));
    const lostAt = Math.min(gap?.since ?? Infinity, snapshot.startedAt);
    gap?.cancelLimit();
    gap = recovery = undefined;
    const caughtUp = resumeAll((runner) =>
      runner.call && wasLostInRestart(runner.call, snapshot.startedAt, statuses)
        ? closeAsLost(runner, lostAt)
        : catchUp(context, runner, statuses),
    );
    const lines = snapshot.lines.filter(({ lineId }) => !reportedLineIds.has(lineId));
    for (const { arrival, status } of lines) if (arrival && status !== 'up') receive(arrival);
    inBackground(orphans.clear({ ...snapshot, lines }));
    inBackground(caughtUp.then(() => context.tellHooks((hooks) => hooks.recordingEnded?.(null))));
    log.info({ node: telephony.node, calls: runners.size }, 'in control of the phone system');
    recovered();
  }

  async function recover() {
    const own = (recovery = { reportedLineIds: new Set<string>() });
    // A step that is still being carried out could add lines that the snapshot would lack.
    await Promise.all(gap?.parked ?? []);
    while (recovery === own) {
      const snapshot = await telephony.snapshot().catch((error: unknown) => log.warn({ err: error }, 'no snapshot'));
      if (!snapshot) await wait(snapshotRetryMs);
      else if (recovery === own) closeGap(snapshot, own.reportedLineIds);
    }
  }

  const unlessStopped =
    <Args extends unknown[]>(handle: (...args: Args) => void) =>
    (...args: Args) =>
      stopped.aborted || handle(...args);

  const listener: TelephonyListener = {
    connected: unlessStopped(() => inBackground(recover())),
    disconnected: unlessStopped(() => {
      openGap();
      // A standby that can reach the database may have taken over, and reconnecting would take its events away.
      if (!hasLock()) inBackground(telephony.disconnect());
    }),
    arrived: unlessStopped((arrival) => {
      recovery?.reportedLineIds.add(arrival.lineId);
      receive(arrival);
    }),
    reported: unlessStopped((event) => {
      const owner = owners.get(event.type === 'recording_ended' ? event.recordingId : event.lineId);
      owner?.send(event);
      if (event.type === 'recording_ended') context.tellHooks((hooks) => hooks.recordingEnded?.(event.recordingId));
      if (event.type !== 'line_ended') return;
      recovery?.reportedLineIds.add(event.lineId);
      if (!owner) inBackground(orphans.lineEnded(event.lineId));
    }),
  };

  return {
    isUp: () => !gap && !stopped.aborted,
    connect: unlessStopped(() => {
      openGap();
      telephony.connect(listener);
    }),
    disconnect() {
      openGap();
      if (stopped.aborted) gap?.cancelLimit();
      return telephony.disconnect();
    },
  };
}
