import type { Report } from '@shared/contracts/reports';

export type Hour = Report['byHour'][number];

/** From the bottom of a bar up. */
export const stack = ['answered', 'voicemail', 'missed'] as const;

export const callsIn = (hour: Hour) => hour.answered + hour.missed + hour.voicemail;

/** The office day, widened to take in every hour that had calls. */
export function hoursToDraw(byHour: Hour[]) {
  const busy = byHour.filter(callsIn).map(({ hour }) => hour);
  return byHour.slice(Math.min(8, ...busy), Math.max(16, ...busy) + 1);
}

/** Round whole numbers from 0 to at least `highest`, in at most four steps. */
export function axisTicks(highest: number) {
  const least = Math.max(1, highest / 4);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = ([1, 2, 3, 4, 5].find((factor) => factor * magnitude >= least) ?? 10) * magnitude;
  return Array.from({ length: Math.ceil((highest || 4) / step) + 1 }, (_, index) => index * step);
}
