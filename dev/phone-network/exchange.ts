import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LineEvent } from '../../server/call-flow/lines';
import type { Clock } from '../../server/clock';
import type { TelephonyListener } from '../../server/switchboard/telephony';
import type { Line } from './line';

/** The phone system's own state, which outlives any server that connects to it. */
export class Exchange extends EventEmitter<{ change: []; ending: [Line]; play: [Line, Buffer] }> {
  readonly lines = new Map<string, Line>();
  readonly bridgeIds = new Set<string>();
  listener: TelephonyListener | null = null;
  /** Grows with every command, event and fetch, so that a test can tell when nothing more is happening. */
  activity = 0;
  private readonly underWay = new Set<Promise<unknown>>();
  private readonly timers = new Map<Line, (() => void)[]>();

  constructor(readonly clock: Clock) {
    super();
    this.setMaxListeners(0);
  }

  track<T>(work: Promise<T>): Promise<T> {
    this.activity++;
    const settled: Promise<unknown> = Promise.allSettled([work]).then(() => this.underWay.delete(settled));
    this.underWay.add(settled);
    return work;
  }

  async idle(): Promise<void> {
    while (this.underWay.size > 0) await Promise.all(this.underWay);
  }

  /** Delivered a moment later and in order, as over a socket, and lost unless the same server is still connected. */
  notify(deliver: (listener: TelephonyListener) => void): void {
    const { listener } = this;
    if (listener) void this.track(nextTurn().then(() => this.listener === listener && deliver(listener)));
  }

  report(event: LineEvent): void {
    if ('lineId' in event && this.lines.get(event.lineId)?.controlled === false) return;
    this.notify((listener) => listener.reported(event));
  }

  /** Runs `task` after a while, unless the line ends first. */
  after(line: Line, delayMs: number, task: () => void): () => void {
    const cancel = this.clock.at(this.clock.now() + Math.ceil(delayMs), () => {
      task();
      this.emit('change');
    });
    this.timers.set(line, [...(this.timers.get(line) ?? []), cancel]);
    return cancel;
  }

  answer(line: Line): void {
    if (line.status === 'up' || line.status === 'ended') return;
    line.status = 'up';
    line.answeredAt = this.clock.now();
    if (!line.arrival) this.report({ type: 'line_answered', lineId: line.id });
    if (!line.controlled) this.bridgedWith(line).forEach((other) => this.answer(other));
    this.emit('change');
  }

  end(line: Line, ending: NonNullable<Line['ending']>): void {
    if (line.status === 'ended') return;
    // Only the dialplan hangs up the other side by itself.
    const partners = line.controlled ? [] : this.bridgedWith(line);
    this.emit('ending', line);
    this.report({ type: 'line_ended', lineId: line.id, cause: ending.by === 'phone' ? ending.cause : 'normal' });
    Object.assign(line, { status: 'ended', ending, bridgeId: null, sound: null, background: null });
    this.timers.get(line)?.forEach((cancel) => cancel());
    this.timers.delete(line);
    this.lines.delete(line.id);
    partners.forEach((partner) => this.end(partner, { by: 'switchboard', reason: 'normal' }));
    this.emit('change');
  }

  /** The parties whose voices reach this line. */
  heardBy(line: Line): Line[] {
    return line.status === 'up' ? this.bridgedWith(line).filter((other) => other.status === 'up' && !other.muted) : [];
  }

  inBridge(bridgeId: string): Line[] {
    return [...this.lines.values()].filter((line) => line.bridgeId === bridgeId);
  }

  private bridgedWith(line: Line): Line[] {
    return line.bridgeId === null ? [] : this.inBridge(line.bridgeId).filter((other) => other !== line);
  }
}
