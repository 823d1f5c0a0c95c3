import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { Bus } from '../events/bus';
import type { Firms } from './firms';
import type { CallHooks } from './hooks';
import type { SaveStep } from './save-step';
import type { Telephony } from './telephony';

export interface Basics {
  processId: string;
  /** A pool that only calls use. */
  db: Database;
  bus: Bus;
  clock: Clock;
  log: Logger;
  telephony: Telephony;
  hooks: Set<CallHooks>;
}

/** What the switchboard has in every process, in control or standing by. */
export interface Parts extends Basics {
  firms: Firms;
  saveStep: SaveStep;
}

/** Runs database work, waiting out any outage. Rejects when this process gives up control. */
export type Persist = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** How long calls that nobody can control keep their members, before they are closed as failed. */
export const abandonAfterMs = 60_000;
