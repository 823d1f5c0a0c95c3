import type { Call } from './call';
import { onCommand } from './commands';
import { onDeadline } from './deadlines';
import type { FlowEvent, Refused, Step } from './events';
import type { Facts } from './facts';
import { hasEnded } from './holdings';
import { onLineEvent } from './line-events';
import type { LineCommand } from './lines';
import { rulesOf } from './phases';
import { endCall } from './phases/ended';
import { refusals } from './refusals';
import { onEffectFailed } from './repair';
import { askAgainToAccept } from './ring';
import { beginTurn, settle, unchangedStep } from './settle';
import type { Turn } from './turn';

type CommandEvent = Extract<FlowEvent, { type: 'command' }>;

const rememberedCommands = 50;

function stepCommand(call: Call, { command, actor, key }: CommandEvent, facts: Facts): Step | Refused {
  const commandKey = key && `${actor.id} ${command.type} ${key}`;
  if (commandKey && call.recentCommandKeys.includes(commandKey)) return unchangedStep(call);
  if (hasEnded(call)) {
    return command.type === 'hang_up' || command.type === 'decline' ? unchangedStep(call) : { refusal: refusals.ended };
  }
  const turn = beginTurn(call, facts);
  const refusal = onCommand(turn, actor, command);
  if (refusal) return { refusal };
  if (commandKey) turn.call.recentCommandKeys = [...call.recentCommandKeys, commandKey].slice(-rememberedCommands);
  return settle(call, turn);
}

function apply(turn: Turn, event: Exclude<FlowEvent, CommandEvent>) {
  switch (event.type) {
    case 'deadline':
      return onDeadline(turn);
    case 'effect_failed':
      return onEffectFailed(turn, event.effect);
    case 'keys_lost':
      askAgainToAccept(turn);
      return rulesOf(turn.call.phase).keysLost?.(turn, turn.call.phase);
    case 'phone_system_lost':
      return endCall(turn, 'fault');
    case 'availability_changed':
      // Every step looks for free members as it settles.
      return;
    default:
      return onLineEvent(turn, event);
  }
}

/** What the event says has ended by itself need not be ended. */
function isNeedless(effect: LineCommand, event: FlowEvent) {
  if (effect.type === 'hang_up') return event.type === 'line_ended' && event.lineId === effect.lineId;
  if (effect.type === 'stop_playback') return event.type === 'playback_ended' && event.playbackId === effect.playbackId;
  return (
    effect.type === 'stop_recording' && event.type === 'recording_ended' && event.recordingId === effect.recordingId
  );
}

/** The call flow: what one event does to one call. It changes nothing that it is given. */
export function step(call: Call, event: Exclude<FlowEvent, CommandEvent>, facts: Facts): Step;
export function step(call: Call, event: FlowEvent, facts: Facts): Step | Refused;
export function step(call: Call, event: FlowEvent, facts: Facts): Step | Refused {
  if (event.type === 'command') return stepCommand(call, event, facts);
  if (hasEnded(call)) return unchangedStep(call);
  const turn = beginTurn(call, facts);
  apply(turn, event);
  const settled = settle(call, turn);
  return { ...settled, effects: settled.effects.filter((effect) => !isNeedless(effect, event)) };
}
