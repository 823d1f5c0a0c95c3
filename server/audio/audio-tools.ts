import type { Language } from '@shared/language';
import { limits } from '@shared/limits';

/** Speech and conversion stop here: just far enough past the limit to show that it was passed. */
export const cutOffSec = limits.messageSec + 2;

export interface Speech {
  /** WAV at the engine's own sample rate. */
  speak(text: string, language: Language): Promise<Buffer>;
}

export interface AudioConverter {
  /** Levelled 8 kHz mono WAV, as the phone system plays it. Null when the bytes are not audio. */
  toCallAudio(input: Buffer): Promise<Buffer | null>;
  /** Call audio in a form that iOS, Android and browsers all play. */
  toPlayable(wav: Buffer): Promise<{ data: Buffer; extension: string }>;
}
