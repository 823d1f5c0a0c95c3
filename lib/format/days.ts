/** A day (YYYY-MM-DD) as an instant that reads as that day in UTC. */
export const noonOf = (day: string) => new Date(`${day}T12:00:00Z`);

export const addDays = (day: string, days: number) =>
  new Date(noonOf(day).getTime() + days * 86_400_000).toISOString().slice(0, 10);
