import { afterGap } from '../events/bus';
import { organisationEvents } from '../events/topics';
import { outlineOf } from './outline';
import type { Parts, Persist } from './parts';
import { callsOnOtherNodes } from './saved-calls';
import { stepNews, type CallOutline, type StepNews } from './topics';

type Posted = Pick<StepNews, 'orgId' | 'callId' | 'outline' | 'memberIds'>;
type Place = { callId: string; startedAt: number };
type Entry = CallOutline & Place & { awaited: Set<string>; isOwn: boolean };

const byArrival = (first: Place, second: Place) =>
  first.startedAt - second.startedAt || first.callId.localeCompare(second.callId);

export type Board = ReturnType<typeof createBoard>;

/** Every live call on every phone system, in outline. It wakes those that wait for a member whose lot has changed. */
export function createBoard(
  { db, bus, telephony, processId }: Parts,
  persist: Persist,
  wakeCall: (id: string) => void,
) {
  const byOrganisation = new Map<string, Map<string, Entry>>();
  /** For each load under way, the calls of which there is newer word than it will bring. */
  const overtaken = new Set<Set<string>>();
  const callsOf = (orgId: string) => [...(byOrganisation.get(orgId)?.values() ?? [])];
  const waitingIn = (orgId: string) => callsOf(orgId).filter(({ awaited }) => awaited.size > 0);

  function wake(orgId: string, memberIds?: string[]) {
    if (memberIds?.length === 0) return;
    const concerned = waitingIn(orgId).filter(({ awaited }) => memberIds?.some((id) => awaited.has(id)) ?? true);
    for (const { callId } of concerned.sort(byArrival)) wakeCall(callId);
  }

  function post({ orgId, callId, outline, memberIds }: Posted, isOwn: boolean) {
    const calls = byOrganisation.get(orgId) ?? new Map<string, Entry>();
    const before = calls.get(callId)?.awaited ?? new Set();
    const awaited = new Set(outline?.awaitedIds);
    if (outline) byOrganisation.set(orgId, calls.set(callId, { ...outline, callId, awaited, isOwn }));
    else if (calls.delete(callId) && calls.size === 0) byOrganisation.delete(orgId);
    // A member newly awaited counts too, having perhaps been freed while the step was being saved.
    const changed = [...before, ...awaited].filter((id) => before.has(id) !== awaited.has(id));
    wake(orgId, [...memberIds, ...changed]);
  }

  async function load() {
    const heard = new Set<string>();
    overtaken.add(heard);
    const saved = await persist(() => callsOnOtherNodes(db, telephony.node)).finally(() => overtaken.delete(heard));
    const latest = new Map<string, Posted>();
    for (const orgId of byOrganisation.keys()) {
      for (const { callId, isOwn } of callsOf(orgId)) {
        if (!isOwn) latest.set(callId, { orgId, callId, outline: null, memberIds: [] });
      }
    }
    for (const { call } of saved) {
      latest.set(call.id, { orgId: call.orgId, callId: call.id, outline: outlineOf(call), memberIds: [] });
    }
    for (const posted of latest.values()) if (!heard.has(posted.callId)) post(posted, false);
    for (const orgId of byOrganisation.keys()) wake(orgId);
  }

  const listeners = [
    bus.listen(stepNews, (news) => {
      for (const heard of overtaken) heard.add(news.callId);
      // This process also closes the abandoned calls of other phone systems.
      if (news.sender !== processId || byOrganisation.get(news.orgId)?.get(news.callId)?.isOwn === false)
        post(news, false);
    }),
    bus.listen(organisationEvents, ({ orgId, events }) => {
      if (events.some((event) => event.type === 'setup' && event.resource !== 'contacts')) wake(orgId);
      else
        wake(
          orgId,
          events.flatMap((event) => (event.type === 'state' ? event.memberId : [])),
        );
    }),
    bus.listen(afterGap, () => load().catch(() => {})),
  ];

  return {
    load,
    wake,
    postOwn: (posted: Posted) => post(posted, true),
    countIn: (orgId: string) => byOrganisation.get(orgId)?.size ?? 0,
    isOwnLeg: (orgId: string, callerId: string) =>
      callsOf(orgId).some(({ echoCallerIds }) => echoCallerIds.includes(callerId)),
    /** Tells whether a call that came before `place` is waiting for a member. */
    awaitedAheadOf(orgId: string, place: Place) {
      let ahead: Entry[] | undefined;
      return (memberId: string) => {
        ahead ??= waitingIn(orgId).filter((other) => other.callId !== place.callId && byArrival(other, place) < 0);
        return ahead.some(({ awaited }) => awaited.has(memberId));
      };
    },
    stop: () => listeners.forEach((stop) => stop()),
  };
}
