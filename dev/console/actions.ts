import { numberProblems, readPhoneNumber } from '@shared/phone/phone-number';
import { DateTime } from 'luxon';
import type { PhoneNetwork } from '../phone-network/phone-network';
import type { ConsoleAction, OrganisationView } from './protocol';

function placeCall(
  call: Extract<ConsoleAction, { type: 'call' }>,
  network: PhoneNetwork,
  organisations: OrganisationView[],
) {
  const organisation = organisations.find(({ numbers }) => numbers.some(({ e164 }) => e164 === call.to));
  if (!organisation) return 'No organisation has that number any more.';
  const caller = call.from === null ? null : readPhoneNumber(call.from, organisation.country);
  if (caller?.problem) return numberProblems[caller.problem].en;
  const asIf = call.asIf === null ? null : DateTime.fromISO(call.asIf, { zone: organisation.timezone });
  if (asIf && !asIf.isValid) return 'Give the whole date and time.';
  network.call({ from: caller?.e164 ?? null, to: call.to, rangAt: asIf?.toMillis() });
  return null;
}

/** Gives what was wrong with the action, or null once it is done. */
export function perform(
  action: ConsoleAction,
  network: PhoneNetwork,
  watch: { autoPickUp: boolean },
  organisations: OrganisationView[],
): string | null {
  if (action.type === 'call') return placeCall(action, network, organisations);
  if ('lineId' in action) {
    const line = network.liveLines().find(({ id }) => id === action.lineId);
    if (!line) return null;
    if (action.type === 'press') network.press(line, action.digit);
    else if (action.type === 'pick_up') network.pickUp(line);
    else network.hangUp(line, action.type === 'busy' ? 'busy' : undefined);
  } else if (action.type === 'set_sim') network.setBehaviour(action.number, action.sim);
  else if (action.type === 'set_auto_pick_up') watch.autoPickUp = action.on;
  else if (action.on) network.start();
  else network.stop();
  return null;
}
