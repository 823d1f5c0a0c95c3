import { wavSeconds } from '@/server/audio/wav';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createReception } from '../support/reception';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

const minute = 60_000;
const atSource = () => server.network.storedRecordingIds();

async function openRecordingFirm(options = {}) {
  const firm = await createReception(server, { number: { recordCalls: true }, ...options });
  const folder = join(server.settings.audioDir, firm.orgId);

  async function call(meanwhile, from = undefined) {
    const x = await firm.ring(from);
    const { id } = await firm.callOf(x);
    await meanwhile(x);
    await firm.hangUp(x);
    return id;
  }
  async function passUntil(isSo) {
    for (let second = 0; second < 60 && !isSo(); second++) await firm.pass(1);
  }

  return {
    ...firm,
    folder,
    files: async () => (await readdir(folder, { recursive: true })).filter((name) => /^recordings.*\./.test(name)),
    trail: async () =>
      (await firm.admin.get('/audit')).items
        .filter(({ subjectType }) => subjectType === 'recording')
        .map(({ actorName, action }) => `${actorName} ${action}`)
        .reverse(),
    converse: (from = undefined) =>
      call(async () => {
        await passUntil(() => firm.phoneOf(firm.a));
        await firm.accept(firm.a);
        await firm.pass(3);
      }, from),
    leaveVoicemail: () =>
      call(async (x) => {
        await passUntil(() => server.network.isLeavingVoicemail(x));
        await firm.pass(3);
      }),
  };
}

test('a recording is stored, removed from the phone system, and served in ranges until its link expires', async () => {
  const { converse, logged, b } = await openRecordingFirm();
  const { events } = await b.listen();
  const call = await logged(await converse());
  expect(call).toMatchObject({ hasRecording: true, recordings: [{ kind: 'conversation', url: call.recordingUrl }] });
  expect(atSource()).toEqual([]);
  await expect.poll(() => events.find(({ type }) => type === 'call_record')?.call.hasRecording).toBe(true);

  const whole = Buffer.from(await (await fetch(call.recordingUrl)).arrayBuffer());
  expect(wavSeconds(whole)).toBeGreaterThan(2.9);
  expect(call.recordings[0].durationSec).toBe(Math.round(wavSeconds(whole)));
  const part = await fetch(call.recordingUrl, { headers: { Range: 'bytes=100-199' } });
  expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([206, whole.subarray(100, 200)]);

  const other = await logged(await converse());
  expect((await fetch(call.recordingUrl.replace(call.recordings[0].id, other.recordings[0].id))).status).toBe(404);
  server.clock.advance(17 * minute);
  expect((await fetch(call.recordingUrl)).status).toBe(404);
});

test('a link stops working when its member loses their licence', async () => {
  const { converse, admin, b } = await openRecordingFirm();
  const { recordingUrl } = await b.get(`/calls/${await converse()}`);
  await admin.patch(`/members/${b.id}`, { licensed: false });
  expect((await fetch(recordingUrl)).status).toBe(404);
});

test('listening, export and deletion are audited, and opening the call is not', async () => {
  const { converse, admin, b, trail, files, logged } = await openRecordingFirm();
  const id = await converse('+358401234567');
  const listen = async () => {
    const { recordingUrl } = await b.get(`/calls/${id}`);
    await Promise.all(
      ['0-1', '2-99', '0-99'].map((range) => fetch(recordingUrl, { headers: { Range: `bytes=${range}` } })),
    );
  };
  await b.get(`/calls/${id}`);
  expect(await trail()).toEqual([]);
  await listen();
  server.clock.advance(60 * minute);
  await listen();

  const [recording] = (await logged(id)).recordings;
  const { url, fileName } = await admin.post(`/recordings/${recording.id}/export`);
  expect(fileName).toMatch(/^luuri-[\d-]{17}-358401234567\.wav$/);
  expect((await fetch(url, { method: 'HEAD' })).headers.get('Content-Disposition')).toBe(
    `attachment; filename="${fileName}"`,
  );

  expect(await files()).toHaveLength(1);
  await admin.delete(`/recordings/${recording.id}`);
  expect(await files()).toEqual([]);
  expect(await logged(id)).toMatchObject({ status: 'completed', hasRecording: false, recordingUrl: null });
  expect((await fetch(recording.url)).status).toBe(404);
  expect(await trail()).toEqual([
    'Benjamin Berg listened',
    'Benjamin Berg listened',
    'Maija Mäkelä exported',
    'Maija Mäkelä deleted',
  ]);
});

test('a recording that could not be fetched is tried again, also by the next server', async () => {
  const { converse, logged } = await openRecordingFirm();
  const fetching = vi.spyOn(server.services.telephony, 'fetchRecording').mockRejectedValue(new Error('timed out'));
  const id = await converse();
  expect([(await logged(id)).hasRecording, atSource().length]).toEqual([false, 1]);

  await server.restart(() => fetching.mockRestore());
  await expect.poll(atSource).toEqual([]);
  expect((await logged(id)).hasRecording).toBe(true);
});

test('a disk that takes no files drops no call, and the audio waits on the phone system', async () => {
  const { converse, logged, folder, pass } = await openRecordingFirm();
  await rm(folder, { recursive: true, force: true });
  await writeFile(folder, 'A file where the folder should be makes every write fail.');
  const id = await converse();
  await pass(90);
  expect(await logged(id)).toMatchObject({ status: 'completed', hasRecording: false });
  expect(atSource()).toHaveLength(1);

  await rm(folder);
  await expect.poll(() => pass(30).then(atSource)).toEqual([]);
  expect((await logged(id)).hasRecording).toBe(true);
});

test('a deleted recording does not come back from a copy that was left on the phone system', async () => {
  const { converse, logged, admin, pass, files } = await openRecordingFirm();
  const deleting = vi.spyOn(server.services.telephony, 'deleteRecording').mockRejectedValue(new Error('timed out'));
  const id = await converse();
  await admin.delete(`/recordings/${(await logged(id)).recordings[0].id}`);
  deleting.mockRestore();
  await expect.poll(() => pass(30).then(atSource)).toEqual([]);
  expect([(await logged(id)).recordings, await files()]).toEqual([[], []]);
});

test('a voicemail can be played from its entry under To call back, and a silent one counts as none left', async () => {
  const { leaveVoicemail, logged, a } = await openRecordingFirm({ group: { memberIds: [] }, number: {} });
  const spoken = await leaveVoicemail();
  const { telephony } = server.services;
  const { fetchRecording } = telephony;
  vi.spyOn(telephony, 'fetchRecording').mockImplementation(async (id) => (await fetchRecording(id))?.fill(0, 44));
  const silent = await leaveVoicemail();

  expect(await logged(spoken)).toMatchObject({
    status: 'voicemail',
    hasVoicemail: true,
    recordings: [{ kind: 'voicemail' }],
  });
  expect(await logged(silent)).toMatchObject({ status: 'voicemail', hasVoicemail: false, recordingUrl: null });
  expect((await a.get('/call-backs')).items.map(({ voicemailCallId }) => voicemailCallId)).toEqual([null, spoken]);
  expect(atSource()).toEqual([]);
});

test('a retention time removes the older audio of its own organisation only', async () => {
  const keeping = await openRecordingFirm();
  const expiring = await openRecordingFirm({ recordingRetentionDays: 30 });
  const [kept, expired] = [await keeping.converse(), await expiring.converse()];
  server.clock.advance(29 * 24 * 60 * minute);
  const recent = await expiring.converse();
  server.clock.advance(2 * 24 * 60 * minute);

  await expect.poll(expiring.trail).toEqual(['null deleted']);
  const calls = await Promise.all([keeping.logged(kept), expiring.logged(expired), expiring.logged(recent)]);
  expect(calls.map(({ hasRecording }) => hasRecording)).toEqual([true, false, true]);
  expect(await expiring.files()).toHaveLength(1);
});
