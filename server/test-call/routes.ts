import { testCallEndpoints, type TestCallRequest } from '@shared/contracts/test-call';
import type { Facts } from '../call-flow/facts';
import type { DialledNumber } from '../call-flow/start';
import { found } from '../http/refusals';
import { route } from '../http/route';
import type { Services } from '../services';
import { runTestCall } from './run-test-call';

/** Who is in a call now says nothing of a time further off than this. */
const presentMs = 5 * 60_000;

/** A test call does not stand in line with real callers, so a member who is only being rung counts as free. */
function withoutOtherCallers(facts: Facts, isPresent: boolean): Facts {
  return {
    ...facts,
    isAwaitedByEarlierCall: () => false,
    member(id) {
      const member = facts.member(id);
      return !member || (isPresent && member.inCall) ? member : { ...member, reservedCallId: null, inCall: false };
    },
  };
}

/** A menu is tried through a number that leads straight to it. */
function numberToDial({ setup }: Facts, { startType, startId }: TestCallRequest): DialledNumber {
  if (startType === 'number') return found(setup.numbers.get(startId));
  const { id } = found(setup.menus.get(startId));
  const targets = { entryTargetType: 'menu', entryTargetId: id, closedTargetType: 'menu', closedTargetId: id } as const;
  return { id, e164: '', scheduleId: null, recordCalls: false, ...targets };
}

export const testCallRoutes = ({ switchboard, audio, clock }: Services) => [
  route(testCallEndpoints.run, async ({ actor, body }) => {
    const at = body.at ? Date.parse(body.at) : clock.now();
    const facts = withoutOtherCallers(
      await switchboard.factsAt(actor.orgId, at),
      Math.abs(at - clock.now()) < presentMs,
    );
    return runTestCall(facts, audio, numberToDial(facts, body), body.inputs);
  }),
];
