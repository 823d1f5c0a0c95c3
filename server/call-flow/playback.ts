import type { RoutedMessage } from '@shared/routing/routing-setup';
import type { Playback } from './call';
import type { Sound } from './lines';
import type { PromptName } from './prompts';
import { timings } from './timings';
import { newId, type Turn } from './turn';

export function playSounds(turn: Turn, sounds: Sound[]): Playback {
  return { id: newId(turn), sounds, name: null, failed: false, until: turn.now + timings.overrun };
}

export function playPrompt(turn: Turn, name: PromptName, ...after: Sound[]): Playback {
  return playSounds(turn, [{ kind: 'prompt', name, language: turn.facts.setup.organisation.language }, ...after]);
}

export function playMessage(turn: Turn, { audioFile, language, name, durationSec }: RoutedMessage): Playback {
  const playback = playSounds(turn, [
    audioFile ? { kind: 'file', file: audioFile } : { kind: 'prompt', name: 'voicemail', language },
  ]);
  return { ...playback, name, until: playback.until + durationSec * 1000 };
}
