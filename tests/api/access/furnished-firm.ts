import { recordings } from '@/drizzle/schema';
import { encodeWav } from '@/server/audio/wav';
import { settle } from '../../scenarios/support/settle';
import { createFirm } from '../../support/firm';

/** A firm with one of everything, a logged call and a ringing one among them. */
export async function furnishedFirm(server) {
  const firm = await createFirm(server);
  const { admin, agents, orgId } = firm;
  const create = async (path, body) => (await admin.post(path, body)).id;
  const group = await create('/groups', { name: 'Sales', memberIds: [agents[0].id], ringTimeoutSec: 60 });
  const message = await create('/messages', { name: 'Welcome', text: 'Welcome' });
  const e164 = firm.nextNumber();
  const number = await create('/numbers', { e164, entryTargetType: 'group', entryTargetId: group });

  async function callIn() {
    const line = server.network.call({ from: firm.nextOutsider(), to: e164 });
    await settle(server.network, server);
    return { line, id: (await admin.get('/calls/live')).items[0].id };
  }
  const missed = await callIn();
  server.network.hangUp(missed.line);
  await settle(server.network, server);
  const file = await server.services.audio.files.save(orgId, encodeWav(new Int16Array(8000)));
  const [recording] = await server.db
    .insert(recordings)
    .values({ orgId, callId: missed.id, kind: 'voicemail', startedAt: new Date(), durationSec: 1, file })
    .returning();

  const ids = {
    group,
    message,
    number,
    member: agents[1].id,
    licence: (await admin.get('/licences')).items.find((licence) => !licence.memberId).id,
    schedule: await create('/schedules', { name: 'Office', weekly: [{ day: 1, open: '08:00', close: '16:00' }] }),
    menu: await create('/menus', {
      name: 'Main',
      greetingMessageId: message,
      options: [{ digit: '1', targetType: 'group', targetId: group }],
    }),
    contact: await create('/contacts', { name: 'Test Oy', numbers: ['0401234567'] }),
    call: missed.id,
    callBack: (await admin.get('/call-backs')).items[0].id,
    recording: recording.id,
    liveCall: (await callIn()).id,
    unusedNumber: firm.nextNumber(),
  };
  return { ...firm, ids };
}
