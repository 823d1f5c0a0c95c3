import type { Holiday } from '@shared/contracts/schedules';
import type { Language } from '@shared/language';
import { addDays, dayMs } from '@shared/schedule/wall-clock';
import type { HolidaysTypes } from 'date-holidays';

/** Eves such as Midsummer's and Christmas's are listed as bank holidays, and offices close on them too. */
function closesOffices({ type, date }: HolidaysTypes.Holiday, country: string): boolean {
  const isFinnishNewYearsEve = country === 'FI' && date.includes('-12-31');
  return type === 'public' || (type === 'bank' && date.includes('00:00:00') && !isFinnishNewYearsEve);
}

/** From `today` to the end of next year. */
export async function comingHolidays(country: string, language: Language, today: string): Promise<Holiday[]> {
  // The rules of every country take a while to load, and most servers are seldom asked for them.
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays(country);
  const year = Number(today.slice(0, 4));
  const names = new Map<string, string>();
  for (const holiday of [year, year + 1].flatMap((each) => calendar.getHolidays(each, language))) {
    if (!closesOffices(holiday, country)) continue;
    const name = holiday.name.charAt(0).toUpperCase() + holiday.name.slice(1);
    const days = Math.max(1, Math.round((holiday.end.getTime() - holiday.start.getTime()) / dayMs));
    for (let day = 0; day < days; day++) names.set(addDays(holiday.date.slice(0, 10), day), name);
  }
  return Array.from(names, ([date, name]) => ({ date, name })).filter(({ date }) => date >= today);
}
