import type { Hunt } from './call';
import { candidatesOf } from './hunt';
import { isClaimed, startRing } from './ring';
import { hasMobile, standingOf } from './standing';
import { timings } from './timings';
import { note, type Turn } from './turn';

function ringFreeMembers(turn: Turn, hunt: Hunt) {
  const free = candidatesOf(turn, hunt)
    .filter(hasMobile)
    .filter((member) => standingOf(turn, member) === 'free');
  const roundStart = hunt.rings[0]?.since ?? turn.now;
  const until = Math.max(roundStart + hunt.ringMs, turn.now + timings.shortestRing);
  for (const member of hunt.allAtOnce ? free : free.slice(0, 1)) startRing(turn, hunt, member, until);
}

function waitForMembers(turn: Turn, hunt: Hunt): boolean {
  const standings = candidatesOf(turn, hunt).map((member) => standingOf(turn, member));
  const anyRung = standings.includes('rung');
  if (anyRung) hunt.patientUntil ??= turn.now + hunt.ringMs;
  const limit = Math.max(
    anyRung ? (hunt.patientUntil ?? 0) : 0,
    anyRung || standings.includes('in_call') ? (hunt.queueUntil ?? 0) : 0,
  );
  if (limit <= turn.now) return false;

  if (hunt.idleUntil === null) note(turn, { type: 'queue', target: hunt.target });
  const checkAt =
    hunt.idleUntil !== null && hunt.idleUntil > turn.now ? hunt.idleUntil : turn.now + timings.availabilityCheck;
  hunt.idleUntil = Math.min(limit, checkAt);
  return true;
}

const wantsMore = ({ allAtOnce, rings }: Hunt) => (allAtOnce ? !rings.some(isClaimed) : rings.length === 0);

/** Rings whoever is next, or waits for them. False when there is nobody left to hope for. */
export function advanceHunt(turn: Turn, hunt: Hunt): boolean {
  if (wantsMore(hunt)) ringFreeMembers(turn, hunt);
  hunt.awaited = wantsMore(hunt) ? candidatesOf(turn, hunt).map(({ id }) => id) : [];
  if (hunt.rings.length === 0) return waitForMembers(turn, hunt);
  hunt.idleUntil = null;
  if (!hunt.allAtOnce) hunt.patientUntil = null;
  return true;
}
