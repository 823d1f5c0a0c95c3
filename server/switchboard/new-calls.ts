import { limits } from '@shared/limits';
import { v7 as uuidByTime } from 'uuid';
import type { HangUpReason } from '../call-flow/lines';
import { placeCall, receiveCall } from '../call-flow/start';
import { CallRunner, type RunnerContext } from './call-runner';
import type { CompanyNumbers } from './company-numbers';
import { perform } from './effects';
import { identify, readCaller } from './identify-caller';
import type { DialOrder } from './orders';
import { tooManyCalls } from './refusals';
import { patienceSec, type Arrival } from './telephony';

// While the database is down a caller fares as when the server is: ringing, and then the outage number.
const ringAfterMs = 500;
const handBackAfterMs = patienceSec * 1000;

/** The two ways in which a call begins. */
export function createNewCalls(context: RunnerContext, numbers: CompanyNumbers) {
  const { db, clock, log, telephony, board, persist, owners } = context;
  /** Calls that are admitted but not yet on the board, so that a burst cannot slip past the limit. */
  const admitted = new Map<CallRunner, string>();

  async function withRoom(runner: CallRunner, orgId: string, begin: () => Promise<void>) {
    const beginning = [...admitted].filter(([other, otherOrgId]) => otherOrgId === orgId && !other.call);
    if (board.countIn(orgId) + beginning.length >= limits.concurrentCallsPerOrganisation) return false;
    admitted.set(runner, orgId);
    await begin().finally(() => admitted.delete(runner));
    return true;
  }

  /** Resolves to the reason, if the call is refused. */
  async function admit(runner: CallRunner, arrival: Arrival, at: number): Promise<HangUpReason | undefined> {
    const dialled = await persist(() => numbers.find(arrival.to));
    if (!dialled) return 'unknown_number';
    const { orgId } = dialled;
    const fromE164 = readCaller(arrival, dialled);
    let refusal: HangUpReason | undefined;

    const hadRoom = await withRoom(runner, orgId, async () => {
      const known = await persist(() => identify(db, orgId, fromE164));
      const incoming = { id: runner.id, lineId: arrival.lineId, rangAt: arrival.rangAt, fromE164, ...known };
      await runner.advance(
        orgId,
        (facts) => {
          const number = facts.setup.numbers.get(dialled.id);
          if (number?.e164 !== dialled.e164) refusal = 'unknown_number';
          else if (board.isOwnLeg(orgId, fromE164)) refusal = 'busy';
          else return receiveCall({ ...incoming, number }, facts);
          return null;
        },
        at,
      );
    });
    return hadRoom ? refusal : 'congestion';
  }

  return {
    receive(arrival: Arrival) {
      const { lineId } = arrival;
      if (owners.has(lineId)) return;
      const at = clock.now();
      // The id orders callers who came in the same millisecond.
      const runner = new CallRunner(context, uuidByTime(), lineId);
      const timers = [
        clock.at(at + ringAfterMs, () => runner.call ?? perform(context, [{ type: 'signal_ringing', lineId }])),
        clock.at(at + handBackAfterMs, () => {
          // With the link lost, another server may have taken the caller.
          if (runner.call || runner.queue.isParking()) return;
          telephony.handBack(lineId).catch((error: unknown) => log.warn({ err: error }, 'caller not handed back'));
          runner.send({ type: 'line_ended', lineId, cause: 'network' });
          runner.isHandedBack = true;
        }),
      ];
      void runner.queue.add(() =>
        runner.guarded(async () => {
          const reason = await admit(runner, arrival, at).finally(() => timers.forEach((cancel) => cancel()));
          if (!reason || runner.isHandedBack) return;
          log.info({ to: arrival.to, reason }, 'call refused');
          await perform(context, [{ type: 'hang_up', lineId, reason }]);
        }),
      );
    },

    async place(runner: CallRunner, { orgId, memberId, numberId, to }: DialOrder, assertInTime: () => void) {
      const party = 'e164' in to ? { ...to, name: (await identify(db, orgId, to.e164)).callerName } : to;
      const hadRoom = await withRoom(runner, orgId, () =>
        runner.advance(orgId, (facts) => {
          assertInTime();
          const number = facts.setup.numbers.get(numberId ?? '') ?? null;
          return placeCall({ id: runner.id, memberId, number, to: party }, facts);
        }),
      );
      if (!hadRoom) throw tooManyCalls();
    },
  };
}
