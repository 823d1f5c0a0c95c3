import type { Named } from '@shared/contracts/fields';
import type { Target } from '@shared/contracts/targets';
import type { RouteReason } from '@shared/contracts/timeline';
import type { Party, Route } from './call';
import { endCall } from './phases/ended';
import { enterMenu } from './phases/menu';
import { enterMessage } from './phases/message';
import { ringGroup, ringMember } from './phases/ringing';
import { takeHop } from './route';
import { named, note, type Turn } from './turn';

function find(turn: Turn, caller: Party, { type, id }: Target) {
  const { facts } = turn;
  const found = <Item extends Named>(item: Item | undefined, enter: (turn: Turn, caller: Party, item: Item) => void) =>
    item && { name: item.name, enter: () => enter(turn, caller, item) };
  switch (type) {
    case 'member':
      return found(facts.member(id), ringMember);
    case 'group':
      return found(facts.setup.groups.get(id), ringGroup);
    case 'menu':
      return found(facts.setup.menus.get(id), enterMenu);
    case 'message':
      return found(facts.setup.messages.get(id), enterMessage);
  }
}

function routeToVoicemail(turn: Turn, caller: Party, reason: RouteReason) {
  const { messages, organisation } = turn.facts.setup;
  const message = messages.get(organisation.voicemailMessageId);
  if (!message) return endCall(turn, 'fault');
  note(turn, { type: 'route', target: { type: 'message', ...named(message) }, reason });
  enterMessage(turn, caller, { ...message, takesVoicemail: true });
}

/** A loop, too many hops or a target that has been deleted ends in voicemail. */
export function followRoute(turn: Turn, caller: Party, { target, reason, digit }: Route) {
  if (!target) return routeToVoicemail(turn, caller, reason);
  const next = find(turn, caller, target);
  if (!next || turn.call.tried.includes(target.id) || !takeHop(turn)) return routeToVoicemail(turn, caller, 'dead_end');
  turn.call.tried.push(target.id);
  note(turn, { type: 'route', target: { type: target.type, id: target.id, name: next.name }, reason });
  if (digit) turn.call.menuChoice = { digit, name: next.name };
  next.enter();
}
