import { ensureDemoCompany } from '@/dev/demo/company';
import { addPastCalls } from '@/dev/demo/past-calls';
import { demoLogins } from '@/dev/demo/people';
import { loadCast } from '@/dev/history/load-cast';
import { simulateDay } from '@/dev/history/simulate-day';
import { calls, members } from '@/drizzle/schema';
import { isSilent } from '@/server/audio/wav';
import { DateTime } from 'luxon';
import { beforeAll, expect, test } from 'vitest';
import { startTestDemo } from '../support/demo';
import { signedIn } from '../support/firm';

let services;
const as = (login) => signedIn(services, demoLogins[login].email, services.settings.publicUrl);
const today = DateTime.now().setZone('Europe/Helsinki');

beforeAll(async () => {
  const demo = await startTestDemo();
  services = demo.services;
  return demo.stop;
});

test('the company has a month of calls that its reports and menu figures show', async () => {
  const admin = as('admin');
  const { totals } = await admin.get(`/reports?from=${today.minus({ days: 31 }).toISODate()}&to=${today.toISODate()}`);
  expect(totals.answered).toBeGreaterThan(400);
  expect(totals.answeredPercent).toBeGreaterThan(65);
  expect(Math.min(totals.missed, totals.voicemail)).toBeGreaterThan(10);
  expect((await admin.get('/menus/usage')).items.map(({ visits }) => visits > 100)).toEqual([true, true]);
  expect((await admin.get('/calls/live')).items).toEqual([]);
});

test.each(['hasRecording', 'hasVoicemail'])('a past call with %s can be listened to', async (flag) => {
  const call = (await services.db.select().from(calls)).find((row) => row[flag]);
  const { recordingUrl } = await as('agent').get(`/calls/${call.id}`);
  const response = await fetch(recordingUrl);
  expect([response.status, isSilent(Buffer.from(await response.arrayBuffer()))]).toEqual([200, false]);
});

test('its set-up is one that the API accepts when saved again', async () => {
  const admin = as('admin');
  for (const path of ['/numbers', '/groups', '/menus', '/schedules']) {
    for (const record of (await admin.get(path)).items) {
      expect(await admin.request('PATCH', `${path}/${record.id}`, record)).toMatchObject({ status: 200 });
    }
  }
});

test('one licence has expired, and the empty organisation can take a foreign member and number', async () => {
  expect((await as('expired').get('/me')).licence.state).toBe('expired');
  const admin = as('empty');
  expect((await admin.get('/numbers')).items).toEqual([]);
  const member = await admin.post('/members', {
    email: 'sven@kaisla.example',
    name: 'Sven',
    mobileNumber: '+46701740605',
  });
  const number = {
    e164: '+46846500400',
    kind: 'local',
    label: 'Stockholm',
    entryTargetType: 'member',
    entryTargetId: member.id,
  };
  expect(await admin.post('/numbers', number)).toMatchObject(number);
});

test('a second start adds nothing', async () => {
  const count = () => Promise.all([services.db.$count(members), services.db.$count(calls)]);
  const before = await count();
  const sameDay = { ...services, clock: { now: () => today.toMillis() } };
  await addPastCalls(sameDay, await ensureDemoCompany(sameDay), null);
  expect(await count()).toEqual(before);
});

test('a seed always gives the same day', async () => {
  const cast = await loadCast(services.db, await ensureDemoCompany(services), today.toMillis());
  const day = (seed) => simulateDay(cast, '2027-03-29', 20, seed);
  expect(day('one')).toEqual(day('one'));
  expect(day('one')).not.toEqual(day('two'));
});
