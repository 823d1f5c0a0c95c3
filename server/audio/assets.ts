import { resolve } from 'node:path';
import type { Sound } from '../call-flow/lines';

/** Where a sound that ships with Luuri lies. Every npm script runs in the project's root, built or not. */
export const assetPath = (sound: Extract<Sound, { kind: 'prompt' | 'tone' }>) =>
  resolve('assets/prompts', sound.kind === 'tone' ? 'tone.wav' : `${sound.language}/${sound.name}.wav`);
