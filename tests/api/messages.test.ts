import { encodeWav } from '@/server/audio/wav';
import { limits } from '@shared/limits';
import { isGreetingOutdated } from '@shared/routing/greeting';
import { readdir, rm } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

const hourMs = 3_600_000;
const tone = (seconds, loudness = 8000) =>
  encodeWav(Int16Array.from({ length: seconds * 8000 }, (_, index) => loudness * Math.sin(index / 3)));
const speak = vi.fn(async (text) => tone(text.split(' ').length));

let server, firm, admin;
beforeAll(async () => void (server = await startTestServer({ speech: { speak } })));
afterAll(() => server.stop());
beforeEach(async () => {
  firm = await createFirm(server, { agents: 0, language: 'fi' });
  admin = firm.admin;
  speak.mockClear();
});

async function audioOf({ audioUrl }) {
  const response = await fetch(audioUrl);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}
const folder = () => server.services.audio.files.path(`${firm.orgId}/messages`);
const edit = (message, changes) => admin.patch(`/messages/${message.id}`, changes);

test('a text is spoken in the organisation’s language unless another is given', async () => {
  const message = await admin.post('/messages', { name: 'Closed', text: 'Olemme nyt kiinni' });
  expect(message).toMatchObject({ source: 'text', language: 'fi', durationSec: 3, takesVoicemail: true });
  await edit(message, { name: 'Evening', text: message.text });
  await edit(message, { language: 'sv' });
  expect(speak.mock.calls).toEqual([
    [message.text, 'fi'],
    [message.text, 'sv'],
  ]);
});

test('the preview is the saved audio, unless the text has changed since', async () => {
  const words = { text: 'We are closed', language: 'en' };
  const { audioToken, ...preview } = await admin.post('/messages/speech', words);
  const saved = await admin.post('/messages', { name: 'Closed', ...words, audioToken });
  expect(await audioOf(saved)).toBe(await audioOf(preview));
  expect(speak).toHaveBeenCalledOnce();
  expect(await edit(saved, { text: 'Closed', audioToken })).toMatchObject({ text: 'Closed', durationSec: 1 });
});

test('a recording is saved from its preview, and can give way to a text and back', async () => {
  const { audioToken, ...preview } = await admin.post('/messages/audio', tone(2));
  const saved = await admin.post('/messages', { name: 'Welcome', text: null, audioToken });
  const recording = { source: 'recording', text: null, durationSec: 2 };
  expect(await audioOf(saved)).toBe(await audioOf(preview));
  expect(await edit(saved, { ...saved, name: 'Hello' })).toMatchObject(recording);
  expect(await edit(saved, { text: 'Hello' })).toMatchObject({ source: 'text', durationSec: 1 });
  expect(await edit(saved, { audioToken })).toMatchObject(recording);
});

test.each([
  ['audio_empty', Buffer.alloc(0)],
  ['audio_silent', tone(1, 0)],
  ['audio_broken', Buffer.from('This is a letter, not a sound.')],
])('an upload is refused as %s', async (code, bytes) => {
  expect(await admin.request('post', '/messages/audio', bytes)).toMatchObject({ status: 400, body: { code } });
});

test('a message needs its text, or a recording made in this organisation', async () => {
  const other = await createFirm(server, { agents: 0 });
  const { audioToken } = await other.admin.post('/messages/audio', tone(1));
  for (const [field, content] of [
    ['text', {}],
    ['text', { text: 'a'.repeat(2001) }],
    ['audioToken', { source: 'recording' }],
    ['audioToken', { audioToken }],
  ]) {
    const { status, body } = await admin.request('post', '/messages', { name: 'Welcome', ...content });
    expect([status, ...Object.keys(body.fields)]).toEqual([400, field]);
  }
});

test('the standard voicemail plays, can be reworded and cannot be deleted', async () => {
  const standard = await admin.get(`/messages/${firm.voicemailMessageId}`);
  expect(await audioOf(await edit(standard, { text: 'Speak up' }))).not.toBe(await audioOf(standard));
  const { body } = await admin.request('delete', `/messages/${standard.id}`);
  expect(body.usedBy).toMatchObject([{ type: 'organisation', as: 'voicemail' }]);
});

test('a greeting that is said anew catches up with its menu’s keys, and an open editor can still save', async () => {
  const message = await admin.post('/messages', { name: 'Welcome', text: 'Welcome' });
  const options = [{ digit: '1', targetType: 'repeat' }];
  const menu = await admin.post('/menus', {
    name: 'Main',
    greetingMessageId: message.id,
    options,
    greetingKeys: '2=back',
  });
  const standing = async () =>
    (await admin.get('/menus')).items.map((each) => [isGreetingOutdated(each), each.version]);
  await edit(message, { name: 'Hello' });
  expect(await standing()).toEqual([[true, menu.version]]);
  await edit(message, { audioToken: (await admin.post('/messages/audio', tone(1))).audioToken });
  expect(await standing()).toEqual([[false, menu.version]]);
});

test('saves count towards the limit on making audio', async () => {
  for (let saves = 0; saves < limits.messagePreviewsPerMemberPerMinute; saves++)
    await admin.patch(`/messages/${firm.voicemailMessageId}`, {});
  for (const path of ['/messages', '/messages/speech'])
    expect((await admin.request('post', path, { name: 'Hi', text: 'Hi', language: 'en' })).status).toBe(429);
  expect(speak).not.toHaveBeenCalled();
});

test('a lost file shows as missing audio, and saving the text brings it back', async () => {
  const message = await admin.post('/messages', { name: 'Closed', text: 'Closed' });
  const original = await audioOf(message);
  await rm(folder(), { recursive: true });
  expect((await admin.get(`/messages/${message.id}`)).audioUrl).toBeNull();
  expect(await audioOf(await edit(message, { text: 'Closed' }))).toBe(original);
});

test('drafts are cleaned up, and dropped files only once no call can still want them', async () => {
  const fileCount = async () => (await readdir(folder())).length;
  const replaced = await admin.post('/messages', { name: 'Replaced', text: 'Old' });
  const deleted = await admin.post('/messages', { name: 'Deleted', text: 'Gone' });
  await admin.post('/messages/audio', tone(1));

  server.clock.advance(26 * hourMs);
  await edit(replaced, { text: 'New' });
  await admin.delete(`/messages/${deleted.id}`);
  expect(await fileCount()).toBe(4);

  await server.restart(() => server.clock.advance(5 * hourMs));
  await expect.poll(fileCount).toBe(3);
  await server.restart(() => server.clock.advance(24 * hourMs));
  await expect.poll(fileCount).toBe(1);
  await audioOf(await admin.get(`/messages/${replaced.id}`));
});
