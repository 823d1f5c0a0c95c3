import type { TimelineEntry } from '@shared/contracts/timeline';
import type { Call } from '../../server/call-flow/call';
import type { FlowEvent, Step } from '../../server/call-flow/events';
import type { Facts } from '../../server/call-flow/facts';
import { nextDeadline } from '../../server/call-flow/holdings';
import { step } from '../../server/call-flow/step';

/** One call going through the real call flow, on a time line of its own and with no phones. */
export class Simulation {
  call: Call;
  now: number;
  readonly timeline: { at: number; entry: TimelineEntry }[] = [];
  private readonly planned: { at: number; decide: () => FlowEvent | null }[] = [];

  constructor(
    private readonly first: Step,
    readonly facts: Facts,
  ) {
    this.call = first.call;
    this.now = facts.now;
  }

  /** `decide` is asked when the time comes, and gives null if the moment has passed. */
  after(seconds: number, decide: () => FlowEvent | null): void {
    this.planned.push({ at: this.now + seconds * 1000, decide });
    this.planned.sort((one, other) => one.at - other.at);
  }

  /** Runs the call to its end. `react` sees each step and plans what people and phones do next. */
  run(react: (taken: Step) => void): void {
    const take = (taken: Step) => {
      this.call = taken.call;
      this.timeline.push(...taken.entries.map((entry) => ({ at: this.now, entry })));
      react(taken);
    };
    take(this.first);
    for (let deadline = nextDeadline(this.call); deadline !== null; deadline = nextDeadline(this.call)) {
      const next = (this.planned[0]?.at ?? Infinity) <= deadline ? this.planned.shift() : undefined;
      this.now = Math.max(this.now + 1, next?.at ?? deadline);
      const event: FlowEvent | null = next ? next.decide() : { type: 'deadline' };
      const result = event && step(this.call, event, { ...this.facts, now: this.now });
      if (result && !result.refusal) take(result);
    }
  }
}
