import type { MenuOption, VoiceMenu } from '@shared/contracts/menus';
import type { Party, PhaseNamed } from '../call';
import { blame } from '../miss-reason';
import { playMessage } from '../playback';
import { route, takeHop } from '../route';
import { named, note, type Turn } from '../turn';
import type { PhaseRules } from './phase-rules';

function awaitKey(turn: Turn, phase: PhaseNamed<'menu'>) {
  phase.playback = null;
  phase.until = turn.now + phase.menu.timeoutSec * 1000;
}

/** The phase keeps its own copy of the menu, so the keys do what the greeting said even if it is edited meanwhile. */
function greet(turn: Turn, caller: Party, known: VoiceMenu, retries: number) {
  const { menus, messages } = turn.facts.setup;
  const current = structuredClone(menus.get(known.id) ?? known);
  const phase: PhaseNamed<'menu'> = { name: 'menu', caller, menu: current, retries, playback: null, until: null };
  const greeting = messages.get(current.greetingMessageId);
  if (greeting) phase.playback = playMessage(turn, greeting);
  else awaitKey(turn, phase);
  turn.call.phase = phase;
}

export function enterMenu(turn: Turn, caller: Party, entered: VoiceMenu) {
  const { menuTrail } = turn.call;
  if (menuTrail.includes(entered.id)) menuTrail.length = menuTrail.indexOf(entered.id);
  menuTrail.push(entered.id);
  blame(turn.call, 'left_in_menu');
  greet(turn, caller, entered, 0);
}

function follow(turn: Turn, phase: PhaseNamed<'menu'>, option: MenuOption) {
  const { call } = turn;
  const previousId = call.menuTrail.at(-2);
  if (option.targetId !== null) {
    const { digit, targetType, targetId } = option;
    route(turn, phase.caller, { target: { type: targetType, id: targetId }, reason: 'key', digit });
  } else if (option.targetType === 'back' && previousId) {
    call.menuChoice = null;
    route(turn, phase.caller, { target: { type: 'menu', id: previousId }, reason: 'key' });
  } else if (takeHop(turn)) {
    greet(turn, phase.caller, phase.menu, phase.retries);
  } else {
    route(turn, phase.caller, { target: null, reason: 'dead_end' });
  }
}

export const menu: PhaseRules<'menu'> = {
  seats: ({ caller, playback }) => [{ party: caller, hears: playback ?? 'silence' }],
  status: () => 'in_menu',
  played: awaitKey,
  pressed(turn, phase, digit) {
    const { options, maxRetries, invalidTargetType: type, invalidTargetId: id } = phase.menu;
    const option = options.find((each) => each.digit === digit);
    note(turn, { type: 'menu_digit', menu: named(phase.menu), digit, valid: option !== undefined });
    turn.call.tried = [];
    if (option) follow(turn, phase, option);
    else if (phase.retries < maxRetries) greet(turn, phase.caller, phase.menu, phase.retries + 1);
    else route(turn, phase.caller, { target: { type, id }, reason: 'invalid' });
  },
  keysLost(turn, phase) {
    if (!phase.playback) greet(turn, phase.caller, phase.menu, phase.retries);
  },
  timedOut(turn, phase) {
    const { timeoutTargetType: type, timeoutTargetId: id } = phase.menu;
    note(turn, { type: 'menu_timeout', menu: named(phase.menu) });
    route(turn, phase.caller, { target: { type, id }, reason: 'timeout' });
  },
};
