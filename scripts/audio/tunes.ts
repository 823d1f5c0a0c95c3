import { callSampleRate, encodeWav } from '../../server/audio/wav';
import { renderLoop, sine, struck, type Note } from './synthesiser';

const electricPiano = struck(0.012, [
  [1, 1, 0.9],
  [2, 0.35, 0.5],
  [3, 0.1, 0.25],
]);
const vibraphone = struck(0.006, [
  [1, 1, 0.8],
  [2, 0.08, 0.4],
  [3, 0.12, 0.12],
]);
const marimba = struck(0.003, [
  [1, 1, 0.2],
  [4, 0.25, 0.04],
]);

/** Eight bars in F major. A melody is [beat, pitch] pairs. It keeps to the band that a phone line carries. */
// prettier-ignore
const holdBars: { chord: number[]; melody: [number, number][] }[] = [
  { chord: [53, 60, 64, 69], melody: [[0, 81], [1.5, 79], [2, 76], [3, 72]] },
  { chord: [57, 60, 64, 67], melody: [[0, 76], [2.5, 74], [3, 76]] },
  { chord: [58, 62, 65, 69], melody: [[0, 77], [1.5, 81], [2, 84], [3, 81]] },
  { chord: [60, 64, 67, 69], melody: [[0, 79], [3, 76]] },
  { chord: [50, 60, 65, 69], melody: [[0, 77], [1.5, 76], [2, 74], [3, 81]] },
  { chord: [58, 62, 65, 69], melody: [[0, 79], [1, 77], [2.5, 74]] },
  { chord: [55, 62, 65, 70], melody: [[0, 74], [1.5, 77], [2, 82], [3, 81]] },
  { chord: [60, 64, 67, 70], melody: [[0, 79], [2.5, 76], [3, 79]] },
];
const chordPattern = [0, 1, 2, 3, 2, 3, 1, 2];
const beatSec = 0.75;

export function holdMusic(): Buffer {
  const notes = holdBars.flatMap(({ chord, melody }, bar): Note[] => {
    const at = (beat: number) => (bar * 4 + beat) * beatSec;
    return [
      ...chordPattern.map((tone, eighth) => ({
        pitch: chord[tone] ?? 0,
        atSec: at(eighth / 2),
        instrument: electricPiano,
        level: eighth === 0 ? 0.6 : 0.32,
      })),
      ...melody.map(([beat, pitch]) => ({ pitch, atSec: at(beat), instrument: vibraphone, level: 0.7 })),
    ];
  });
  return encodeWav(renderLoop(notes, holdBars.length * 4 * beatSec, callSampleRate, 0.4));
}

/** Two rising figures and a rest, which the app repeats. */
export function ringtone(): Buffer {
  const sampleRate = 16_000;
  const figure = (startSec: number, pitches: number[]) =>
    pitches.map((pitch, index) => ({ pitch, atSec: startSec + index * 0.125, instrument: marimba, level: 1 }));
  const notes = [...figure(0, [77, 81, 84, 81]), ...figure(0.75, [79, 84, 86, 89])];
  return encodeWav(renderLoop(notes, 2.5, sampleRate, 0.8), sampleRate);
}

export function voicemailTone(): Buffer {
  const lengthSec = 0.4;
  const samples = Int16Array.from({ length: lengthSec * callSampleRate }, (_, index) => {
    const seconds = index / callSampleRate;
    return 0.35 * 0x7fff * Math.min(1, seconds / 0.01, (lengthSec - seconds) / 0.03) * sine(1000, seconds);
  });
  return encodeWav(samples);
}
