import type { Format } from '@/lib/format/format';
import type { CallRecord } from '@shared/contracts/call-records';

/** A day's heading when it has no call. */
export interface LogLine {
  key: string;
  day: string;
  call?: CallRecord;
  index: number;
  offset: number;
  length: number;
}

/** Lays out calls, newest first, under their days. Knowing every line's place lets the list skip measuring. */
export function layOutDays(calls: CallRecord[], f: Format, heights: { heading: number; call: number }): LogLine[] {
  const lines: LogLine[] = [];
  let offset = 0;
  let day = '';
  let dayStart: string | undefined;

  function add(key: string, length: number, call?: CallRecord) {
    lines.push({ key, day, call, index: lines.length, offset, length });
    offset += length;
  }

  for (const call of calls) {
    // Converting a time to a timezone is slow, so it is done once a day and not once a call.
    if (!dayStart || call.startedAt < dayStart) {
      day = f.dayOf(call.startedAt);
      dayStart = f.instant(day, '00:00');
      add(day, heights.heading);
    }
    add(call.id, heights.call, call);
  }
  return lines;
}
