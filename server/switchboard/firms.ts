import { afterGap } from '../events/bus';
import { organisationEvents } from '../events/topics';
import { createFirmCache, type FirmCache } from './firm-cache';
import type { Basics } from './parts';
import { stepNews } from './topics';

export type Firms = ReturnType<typeof createFirms>;

/** Long enough for a run of edits to be reloaded once. */
const reloadAfterMs = 100;

/** The cache of each organisation that has had a call, kept right by the events on the bus. */
export function createFirms({ db, bus, log, processId }: Basics) {
  const caches = new Map<string, FirmCache>();
  const toReload = new Set<FirmCache>();
  let timer: NodeJS.Timeout | undefined;

  // Reloading ahead of the next call keeps the time that it takes away from a caller.
  function outdate(firm: FirmCache) {
    firm.outdateAll();
    toReload.add(firm);
    clearTimeout(timer);
    timer = setTimeout(async () => {
      for (const outdated of toReload) {
        toReload.delete(outdated);
        await outdated.refresh().catch((error: unknown) => log.warn({ err: error }, 'set-up not reloaded'));
      }
    }, reloadAfterMs);
  }

  const listeners = [
    bus.listen(organisationEvents, ({ orgId, events }) => {
      const firm = caches.get(orgId);
      if (!firm) return;
      for (const event of events) {
        if (event.type === 'state') firm.outdateMember(event.memberId, event.presence.stateRevision);
        if (event.type === 'setup' && event.resource !== 'contacts') outdate(firm);
      }
    }),
    bus.listen(stepNews, ({ sender, orgId, memberIds, groupAnswer }) => {
      const firm = caches.get(orgId);
      if (!firm || sender === processId) return;
      for (const memberId of memberIds) firm.outdateMember(memberId);
      if (groupAnswer) firm.noteGroupAnswer(groupAnswer);
    }),
    bus.listen(afterGap, () => caches.forEach(outdate)),
  ];

  return {
    /** Has every change that was committed before the call, by any process. */
    async current(orgId: string): Promise<FirmCache> {
      const firm = caches.get(orgId) ?? createFirmCache(db, orgId);
      caches.set(orgId, firm);
      await bus.caughtUp();
      await firm.refresh();
      return firm;
    },
    stop() {
      clearTimeout(timer);
      toReload.clear();
      for (const stop of listeners) stop();
    },
  };
}
