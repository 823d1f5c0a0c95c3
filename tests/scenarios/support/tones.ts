import { callSampleRate as sampleRate, decodeWav } from '@/server/audio/wav';

// Every voice and sound in a scenario is a tone of its own, so that audio can be told apart by ear.

export const soundTones = { ringback: 425, music: 600, speech: 700 };

export function tone(hz: number, seconds: number): Int16Array {
  return Int16Array.from(
    { length: Math.round(seconds * sampleRate) },
    (_, index) => 8000 * Math.sin((2 * Math.PI * hz * index) / sampleRate),
  );
}

/** The amplitude of one frequency in the samples, by Goertzel's method. */
function amplitudeAt(samples: Int16Array, hz: number): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * hz) / sampleRate);
  let last = 0;
  let beforeLast = 0;
  for (const sample of samples) {
    const next = sample + coefficient * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return (2 * Math.sqrt(Math.abs(last ** 2 + beforeLast ** 2 - coefficient * last * beforeLast))) / samples.length;
}

/** The amplitude of a tone as loud as the samples. */
export function loudness(samples: Int16Array): number {
  return Math.sqrt((2 * samples.reduce((sum, sample) => sum + sample ** 2, 0)) / samples.length);
}

export const faintest = 500;

/** Whether the tone carries a real share of one 20 ms frame. Tones 50 Hz apart are distinct in a frame that long. */
export function hasTone(frame: Int16Array, hz: number): boolean {
  const amplitude = amplitudeAt(frame, hz);
  return amplitude > faintest && amplitude > loudness(frame) / 2;
}

export function framesOf(samples: Int16Array): Int16Array[] {
  const size = sampleRate / 50;
  return Array.from({ length: Math.floor(samples.length / size) }, (_, n) =>
    samples.subarray(n * size, (n + 1) * size),
  );
}

/** Gives each name the next free tone between two frequencies. */
export function createToneBook(lowestHz: number, highestHz: number) {
  const tones = new Map<string, number>();
  return {
    tones: tones as ReadonlyMap<string, number>,
    toneOf(name: string): number {
      const hz = tones.get(name) ?? lowestHz + 50 * tones.size;
      if (hz > highestHz) throw new Error(`No tone is left for "${name}"`);
      tones.set(name, hz);
      return hz;
    },
  };
}

export const fromWav = (wav: Buffer) => decodeWav(wav).samples;

/** A tone for each party, by number. */
export function createVoices() {
  const voices = createToneBook(800, 1600);
  return {
    ...voices,
    heardIn(recording: Buffer) {
      const frames = framesOf(fromWav(recording));
      const heard = [...voices.tones].filter(([, hz]) => frames.filter((frame) => hasTone(frame, hz)).length > 5);
      return heard.map(([number]) => number).sort();
    },
  };
}
