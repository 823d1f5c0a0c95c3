import type { NamedTarget } from '@shared/contracts/targets';
import type { TestCallStep } from '@shared/contracts/test-call';
import type { TimelineEntry } from '@shared/contracts/timeline';
import type { Audio } from '../audio/audio';
import type { Playback } from '../call-flow/call';
import type { Facts } from '../call-flow/facts';
import type { Sound } from '../call-flow/lines';
import { prompts } from '../call-flow/prompts';
import { hindranceOf } from '../call-flow/standing';

function skippedAt(facts: Facts, target: NamedTarget): TestCallStep[] {
  const memberIds = target.type === 'member' ? [target.id] : (facts.setup.groups.get(target.id)?.memberIds ?? []);
  const members = memberIds.flatMap((id) => {
    const member = facts.member(id);
    const reason = member && (hindranceOf(member) ?? (member.inCall ? 'in_call' : null));
    if (!reason) return [];
    return {
      id,
      name: member.name,
      reason,
      returnsAt: member.returnsAt ? new Date(member.returnsAt).toISOString() : null,
    };
  });
  return members.length > 0 ? [{ type: 'skipped', members }] : [];
}

export function stepsOfEntry(facts: Facts, entry: TimelineEntry): TestCallStep[] {
  switch (entry.type) {
    case 'route':
      return [entry, ...skippedAt(facts, entry.target)];
    case 'menu_digit':
      return [{ type: 'key', digit: entry.digit, valid: entry.valid }];
    case 'menu_timeout':
      return [{ type: 'no_key' }];
    case 'voicemail':
      return [{ type: 'voicemail' }];
    case 'hangup':
      return [{ type: 'hung_up' }];
    default:
      return [];
  }
}

function textOf({ setup }: Facts, sound: Sound) {
  if (sound.kind === 'prompt') return prompts[sound.name][sound.language];
  if (sound.kind === 'file')
    return [...setup.messages.values()].find(({ audioFile }) => audioFile === sound.file)?.text ?? null;
  return sound.kind === 'speech' ? sound.text : null;
}

/** The tone is left out, since the `voicemail` step stands for it. */
export function stepsOfPlayback(facts: Facts, audio: Audio, { sounds, name }: Playback) {
  const spoken = sounds.filter(({ kind }) => kind !== 'tone');
  return Promise.all(
    spoken.map(async (sound) => {
      const exists = sound.kind !== 'file' || (await audio.files.exists(sound.file));
      const audioUrl = exists ? audio.previewUrl(sound) : null;
      return { type: 'sound', messageName: name, text: textOf(facts, sound), audioUrl } as const;
    }),
  );
}
