import type { Language } from '@shared/language';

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
