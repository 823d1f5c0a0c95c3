/** A sound's level, from -1 to 1, some seconds after its note began. */
type Instrument = (frequency: number, seconds: number) => number;

export interface Note {
  /** MIDI number: 60 is middle C. */
  pitch: number;
  atSec: number;
  instrument: Instrument;
  level: number;
}

const ringOutSec = 4;

export const sine = (frequency: number, seconds: number) => Math.sin(2 * Math.PI * frequency * seconds);

/** A struck note: `partials` are [multiple of the pitch, level, seconds to fade to a third]. */
export const struck =
  (attackSec: number, partials: [number, number, number][]): Instrument =>
  (frequency, seconds) =>
    Math.min(1, seconds / attackSec, ringOutSec - seconds) *
    partials.reduce(
      (sum, [multiple, level, fadeSec]) =>
        sum + level * Math.exp(-seconds / fadeSec) * sine(frequency * multiple, seconds),
      0,
    );

/** What rings on past the end is mixed into the beginning, so that the loop has no seam. */
export function renderLoop(notes: Note[], lengthSec: number, sampleRate: number, peak: number): Int16Array {
  const mix = new Float64Array(Math.round(lengthSec * sampleRate));
  for (const { pitch, atSec, instrument, level } of notes) {
    const frequency = 440 * 2 ** ((pitch - 69) / 12);
    const start = Math.round(atSec * sampleRate);
    for (let offset = 0; offset < ringOutSec * sampleRate; offset++) {
      const index = (start + offset) % mix.length;
      mix[index] = (mix[index] ?? 0) + level * instrument(frequency, offset / sampleRate);
    }
  }
  const loudest = mix.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return Int16Array.from(mix, (sample) => Math.round((sample / loudest) * peak * 0x7fff));
}
