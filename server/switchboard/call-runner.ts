import { setTimeout as wait } from 'node:timers/promises';
import type { Call } from '../call-flow/call';
import { cannotBeBackdated, lineLeftInSilence, mayConnect } from '../call-flow/delays';
import type { FlowEvent, Refused, Step } from '../call-flow/events';
import type { Facts } from '../call-flow/facts';
import { hasEnded, nextDeadline, resourcesOf } from '../call-flow/holdings';
import type { LineCommand } from '../call-flow/lines';
import { step } from '../call-flow/step';
import { liveCallOf } from '../call-flow/views';
import type { Board } from './board';
import { createCallQueue } from './call-queue';
import { perform } from './effects';
import type { CallHooks } from './hooks';
import { planInterlude } from './interlude';
import { outlineOf } from './outline';
import type { Parts, Persist } from './parts';
import { asRefusal } from './refusals';
import { savedCall, type SavedCall } from './saved-calls';

export interface RunnerContext extends Parts {
  persist: Persist;
  stopped: AbortSignal;
  board: Board;
  runners: Map<string, CallRunner>;
  /** By the id of a line, a bridge or a recording. */
  owners: Map<string, CallRunner>;
  notePerformed(call: Call): void;
  tellHooks(tell: (hooks: CallHooks) => unknown): void;
}

type Decide = (facts: Facts, call: Call | null) => Step | Refused | null;

/** An event older than this has waited out an outage. */
const lateMs = 2000;
const cleanUpPausesMs = [250, 1000];

/** Runs one call: decides each step, saves it, and then carries it out. */
export class CallRunner {
  /** As last saved. Null before the first step. */
  call: Call | null = null;
  /** Effects of the last step that may not have reached the phone system. */
  unsent: LineCommand[] = [];
  /** The caller has gone to the outage number, so the call is only to be logged. */
  isHandedBack = false;
  readonly queue = createCallQueue(() => this.leaveIfOver());
  private ownedIds: string[] = [];
  private lastStepAt = 0;
  private deadline: { time: number; cancel(): void } | undefined;
  private stopInterlude: (() => Promise<void>) | undefined;
  private isWakePending = false;
  private hasCallerLeft = false;
  /** Lines that have ended, also those whose event still waits in the queue. */
  private readonly endedLineIds = new Set<string>();

  constructor(
    private readonly context: RunnerContext,
    readonly id: string,
    private readonly arrivedLineId?: string,
  ) {
    context.runners.set(id, this);
    if (arrivedLineId) this.own([arrivedLineId]);
  }

  restore({ call, effects }: SavedCall) {
    this.unsent = effects ?? [];
    this.lastStepAt = call.talk.since;
    this.hold(call);
    this.context.board.postOwn({ orgId: call.orgId, callId: call.id, outline: outlineOf(call), memberIds: [] });
  }

  /** Queues an event, stamped with the time that it happened. */
  send(event: FlowEvent) {
    const at = this.context.clock.now();
    const callerLineId = this.arrivedLineId ?? this.call?.providerCallId;
    if (event.type === 'line_ended') this.endedLineIds.add(event.lineId);
    if (event.type === 'line_ended' && event.lineId === callerLineId) this.hasCallerLeft = true;
    const silentLineId = this.call && lineLeftInSilence(this.call, event);
    if (silentLineId) this.stopInterlude ??= planInterlude(this.context, silentLineId);
    void this.queue.add(async () => {
      await this.guarded(() => this.apply(event, at));
      if (silentLineId) await this.endInterlude();
    });
  }

  wake() {
    if (!this.isWakePending) this.send({ type: 'availability_changed' });
    this.isWakePending = true;
  }

  /** A job that cannot be done ends the call, which would otherwise keep its caller and members for ever. */
  async guarded(job: () => Promise<unknown>) {
    const { log, stopped } = this.context;
    try {
      await job();
    } catch (error) {
      if (stopped.aborted) return;
      log.error({ err: error, callId: this.id }, 'call step failed');
      await this.apply({ type: 'phone_system_lost' }).catch(() => {});
      if (!this.call || !hasEnded(this.call)) await this.letGo();
    }
  }

  /** This and `advance` are for the job that is running. */
  async apply(event: FlowEvent, at = this.context.clock.now()) {
    if (event.type === 'availability_changed') this.isWakePending = false;
    const decide: Decide = (facts, call) => (call && !this.isOvertaken(event, at) ? step(call, event, facts) : null);
    if (this.call) await this.advance(this.call.orgId, decide, at);
  }

  /** Decides again with fresh facts for as long as another call wins the race for a member. */
  async advance(orgId: string, decide: Decide, at = this.context.clock.now()): Promise<void> {
    const { firms, board, clock, persist, saveStep, telephony } = this.context;
    const before = this.call;
    const firm = await persist(() => firms.current(orgId));
    const now = Math.max(at, this.lastStepAt);
    const isAwaited = board.awaitedAheadOf(orgId, { callId: this.id, startedAt: before?.startedAt ?? Infinity });
    const decided = decide(firm.factsAt(now, isAwaited), before);
    if (decided?.refusal) throw asRefusal(decided.refusal);
    if (!decided || decided.call === before) return this.armDeadline();

    if (clock.now() - now > lateMs && !this.hasCallerLeft && cannotBeBackdated(decided)) {
      return this.advance(orgId, decide);
    }

    const { outcome, news } = await saveStep({ firm, node: telephony.node, now, before, step: decided }, persist);
    if (outcome === 'members_changed') {
      board.wake(orgId, news.memberIds);
      return this.advance(orgId, decide, at);
    }
    if (outcome === 'call_changed' && !(await this.wasSaved(decided.call))) return this.letGo();

    this.lastStepAt = now;
    this.hold(decided.call);
    board.postOwn(news);
    await this.endInterlude();
    await this.carryOut(decided.effects.filter(({ type }) => type !== 'dial' || !this.hasCallerLeft));
    this.tellHooks(before, decided, now);
  }

  async carryOut(effects: LineCommand[]) {
    const { call, context, queue } = this;
    if (!call || effects.length === 0 || this.isHandedBack) return;
    let failed = await perform(context, effects);
    // An ended call has no further step in which to try again.
    for (const pause of hasEnded(call) ? cleanUpPausesMs : []) {
      if (failed.length > 0 && !queue.isParking()) failed = await perform(context, await wait(pause, failed));
    }
    // While the link is down a failure says nothing of the phone that was dialled, so recovery sends it again.
    if (failed.length > 0 && (queue.isParking() || context.stopped.aborted)) return void this.unsent.push(...failed);
    context.notePerformed(call);
    for (const effect of failed) this.send({ type: 'effect_failed', effect });
  }

  disarm() {
    this.deadline?.cancel();
    this.deadline = undefined;
  }

  /** An answer that has waited out an outage connects nobody if either party has given up meanwhile. */
  private isOvertaken(event: FlowEvent, at: number) {
    if (!mayConnect(event) || this.context.clock.now() - at <= lateMs) return false;
    return this.hasCallerLeft || this.endedLineIds.has(event.lineId);
  }

  private endInterlude() {
    const stop = this.stopInterlude;
    this.stopInterlude = undefined;
    return stop?.();
  }

  private tellHooks(before: Call | null, { call, rungMemberIds }: Step, now: number) {
    const { tellHooks } = this.context;
    if (call.answeredAt && !before?.answeredAt) tellHooks((hooks) => hooks.callAnswered?.(liveCallOf(call, now)));
    if (rungMemberIds.length === 0 || this.hasCallerLeft) return;
    tellHooks((hooks) => hooks.membersRung?.(liveCallOf(call, now), rungMemberIds));
  }

  /** A save is repeated when its answer was lost, and then finds itself already there. */
  private async wasSaved(call: Call) {
    const saved = await this.context.persist(() => savedCall(this.context.db, call.orgId, call.id));
    return JSON.stringify(saved?.call) === JSON.stringify(call);
  }

  /** Clears the phone system of a call that can no longer be saved. */
  private async letGo() {
    const { call, context, arrivedLineId } = this;
    const { lines = arrivedLineId ? [{ lineId: arrivedLineId }] : [], bridgeIds = [] } = call ? resourcesOf(call) : {};
    this.call = null;
    if (call) context.board.postOwn({ orgId: call.orgId, callId: call.id, outline: null, memberIds: [] });
    await perform(context, [
      ...lines.map(({ lineId }) => ({ type: 'hang_up', lineId, reason: 'congestion' }) as const),
      ...bridgeIds.map((bridgeId) => ({ type: 'destroy_bridge', bridgeId }) as const),
    ]);
  }

  private hold(call: Call) {
    const { lines, bridgeIds, recordingIds } = resourcesOf(call);
    this.call = call;
    this.own([...lines.map(({ lineId }) => lineId), ...bridgeIds, ...recordingIds]);
    this.armDeadline();
  }

  private own(ids: string[]) {
    for (const id of this.ownedIds) this.context.owners.delete(id);
    for (const id of (this.ownedIds = ids)) this.context.owners.set(id, this);
  }

  private armDeadline() {
    const time = this.call && nextDeadline(this.call);
    if (time === this.deadline?.time) return;
    this.disarm();
    if (time === null || this.context.stopped.aborted) return;
    const cancel = this.context.clock.at(time, () => {
      this.deadline = undefined;
      this.send({ type: 'deadline' });
    });
    this.deadline = { time, cancel };
  }

  private leaveIfOver() {
    if (this.call && !hasEnded(this.call)) return;
    this.disarm();
    this.own([]);
    this.context.runners.delete(this.id);
  }
}
