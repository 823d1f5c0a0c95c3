import { members } from '@/drizzle/schema';
import type { LiveCall } from '@shared/contracts/live-calls';
import { and, eq, inArray } from 'drizzle-orm';
import { organisationEvents } from '../../server/events/topics';
import type { Services } from '../../server/services';
import type { Line } from '../phone-network/line';
import type { PhoneNetwork } from '../phone-network/phone-network';

/** How long a person takes to lift the phone. */
const reachMs = 500;

/** Follows the calls as a device would, and lifts a member's phone when they tap Answer or Call. */
export function watchCalls({ bus, db, clock }: Services, network: PhoneNetwork, onChange: () => void) {
  const liveCalls = new Map<string, LiveCall>();
  const mobileNumbers = new Map<string, string | null>();
  const reachedFor = new WeakSet<Line>();
  const ringOn = (line: Line) =>
    [...liveCalls.values()]
      .flatMap((call) => call.rings)
      .find(({ member }) => !line.arrival && mobileNumbers.get(member.id) === line.number);

  const watch = {
    autoPickUp: true,
    progress: { rang: false, answered: false, transferStarted: false, transferred: false },
    isToAccept: (line: Line) => line.status === 'up' && Boolean(ringOn(line)?.pickedUp),
  };

  function pickUpClaimed() {
    for (const line of network.liveLines()) {
      if (!watch.autoPickUp || line.status !== 'ringing' || reachedFor.has(line) || !ringOn(line)?.claimed) continue;
      reachedFor.add(line);
      clock.at(clock.now() + reachMs, () => network.pickUp(line));
    }
  }

  function noteProgress(call: LiveCall) {
    const { progress } = watch;
    if (call.direction !== 'inbound') return;
    progress.rang ||= call.rings.length > 0;
    progress.answered ||= call.answeredAt !== null;
    progress.transferStarted ||= call.transfer !== null;
    progress.transferred ||= call.memberIds.indexOf(call.handlerMemberId ?? '') > 0;
  }

  network.onChange(pickUpClaimed);
  bus.listen(organisationEvents, async ({ orgId, events }) => {
    const calls = events.flatMap((event) => (event.type === 'call' || event.type === 'call_ended' ? event.call : []));
    for (const call of calls) {
      noteProgress(call);
      if (call.endedAt) liveCalls.delete(call.id);
      else liveCalls.set(call.id, call);
    }
    const rungIds = calls.flatMap((call) => call.rings.map(({ member }) => member.id));
    if (rungIds.length > 0) {
      const rung = await db
        .select()
        .from(members)
        .where(and(eq(members.orgId, orgId), inArray(members.id, rungIds)));
      for (const { id, mobileNumber } of rung) mobileNumbers.set(id, mobileNumber);
      pickUpClaimed();
    }
    onChange();
  });

  return watch;
}
