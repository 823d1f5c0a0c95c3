import type { Named } from '@shared/contracts/fields';
import type { CallCommand, FlowEvent } from '../../server/call-flow/events';
import type { EndCause, LineCommand, Sound } from '../../server/call-flow/lines';
import { liveCallOf } from '../../server/call-flow/views';
import type { Random } from './random';
import type { Simulation } from './simulation';

const promptSec = 3;

/** Acts a call out as callers and members would: they choose keys, lose patience, answer, hold and transfer. */
export function actOut(simulation: Simulation, random: Random, colleagueIds: string[]) {
  const { setup } = simulation.facts;
  const live = () => liveCallOf(simulation.call, simulation.now);
  const ended = (lineId: string, cause: EndCause = 'normal'): FlowEvent => ({ type: 'line_ended', lineId, cause });
  const tap = (member: Named | null | undefined, command: CallCommand): FlowEvent | null =>
    member ? { type: 'command', command, actor: { ...member, isAdmin: false }, key: null } : null;

  let outsideLineId = simulation.call.direction === 'inbound' ? simulation.call.providerCallId : null;
  let conversationPlanned = false;
  let leftVoicemail = false;

  function ringMember(lineId: string, member: Named, claimed: boolean) {
    const reactionSec = random.between(3, 14);
    if (claimed || random.chance(0.8)) {
      simulation.after(reactionSec - 1, () => tap(claimed ? null : member, { type: 'answer' }));
      simulation.after(reactionSec, () => ({ type: 'line_answered', lineId }));
    } else if (random.chance(0.3)) {
      simulation.after(reactionSec, () => ended(lineId, random.pick(['declined', 'busy'] as const)));
    }
  }

  function ringOutsider(lineId: string) {
    outsideLineId = lineId;
    if (random.chance(0.8)) simulation.after(random.between(4, 18), () => ({ type: 'line_answered', lineId }));
    else if (random.chance(0.4)) simulation.after(2, () => ended(lineId, 'busy'));
  }

  function listen(lineId: string, playbackId: string, sounds: Sound[]) {
    const lengthOf = (sound: Sound) =>
      [...setup.messages.values()].find(({ audioFile }) => sound.kind === 'file' && sound.file === audioFile)
        ?.durationSec ?? promptSec;
    const lengthSec = sounds.reduce((sum, sound) => sum + lengthOf(sound), 0);
    simulation.after(lengthSec, () => ({ type: 'playback_ended', lineId, playbackId, failed: false }));

    const menu = lineId === outsideLineId && setup.menus.get(live().at?.id ?? '');
    if (!menu || random.chance(0.06)) return;
    const wantsPerson = random.chance(0.8);
    const options = menu.options.filter(({ targetType }) => !wantsPerson || targetType !== 'message');
    const digit = (random.chance(0.95) && random.favourEarly(options)?.digit) || '7';
    const gaveUp = random.chance(0.03);
    simulation.after(random.between(2, lengthSec + 2), () =>
      gaveUp ? ended(lineId) : { type: 'digit', lineId, digit },
    );
  }

  function respond(effect: LineCommand) {
    if (effect.type === 'dial') {
      const { lineId, to } = effect;
      const ring = live().rings.find(({ member }) => simulation.facts.member(member.id)?.mobileNumber === to);
      simulation.after(1, () => ({ type: 'line_ringing', lineId }));
      if (ring) ringMember(lineId, ring.member, ring.claimed);
      else ringOutsider(lineId);
    } else if (effect.type === 'play') {
      listen(effect.lineId, effect.playbackId, effect.sounds);
    } else if (effect.type === 'record_voicemail') {
      leftVoicemail = random.chance(0.6);
      simulation.after(leftVoicemail ? 8 : 0.5, () => ended(effect.lineId));
    }
  }

  function nextMove(): FlowEvent | null {
    const { handler, memberIds, direction } = simulation.call;
    const targetId = random.pick(colleagueIds.filter((id) => !memberIds.includes(id)));
    conversationPlanned = false;
    if (targetId && direction === 'inbound' && random.chance(0.14)) {
      const mode = random.chance(0.6) ? 'blind' : 'announced';
      const note = random.pick([null, null, 'About last week’s quote', 'Asks for you by name']) ?? null;
      return tap(handler, { type: 'transfer', targetType: 'member', targetId, mode, note });
    }
    if (random.chance(0.1)) {
      simulation.after(random.between(10, 45), () => tap(handler, { type: 'resume' }));
      return tap(handler, { type: 'hold' });
    }
    return outsideLineId && random.chance(0.6) ? ended(outsideLineId) : tap(handler, { type: 'hang_up' });
  }

  function converse() {
    const { status, transfer } = live();
    if (transfer?.stage === 'consulting') {
      simulation.after(random.between(8, 25), () => tap(transfer.from, { type: 'complete_transfer' }));
    } else if (status === 'answered' && !transfer && !conversationPlanned) {
      conversationPlanned = true;
      // Recorded calls are kept short, since their audio is stored whole.
      const longestSec = simulation.call.mayRecord ? 45 : random.chance(0.25) ? 600 : 200;
      simulation.after(random.between(20, longestSec), nextMove);
    }
  }

  function losePatience(): FlowEvent | null {
    const { direction, answeredAt, reachedMessageAt, providerCallId } = simulation.call;
    return direction === 'inbound' && (answeredAt ?? reachedMessageAt) === null ? ended(providerCallId) : null;
  }

  simulation.after(random.between(15, 150), losePatience);
  simulation.run(({ effects }) => {
    effects.forEach(respond);
    converse();
  });
  return { leftVoicemail };
}
