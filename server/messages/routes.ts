import { messages } from '@/drizzle/schema';
import { messageEndpoints, type VoiceMessage } from '@shared/contracts/messages';
import { minuteMs } from '@shared/schedule/wall-clock';
import { rowVersions } from '../database/row-versions';
import { keptList } from '../http/kept-list';
import { route } from '../http/route';
import type { Services } from '../services';
import { listByName, setupRecords, type SetupRow } from '../setup/setup-records';
import { noteNewGreeting } from './greetings';
import type { MessageAudio } from './message-audio';
import { filesChangedAt, keepAWhile } from './message-files';

/** A small part of the time that a link to a message's audio lasts. */
const linksRenewedMs = 5 * minuteMs;

export function messageRoutes(services: Services, { preview, newContent, changedContent }: MessageAudio) {
  const { audio } = services;
  const records = setupRecords(services, 'message', { nameOf: ({ name }) => name });

  async function toMessage({ audioFile: file, ...message }: SetupRow<'message'>): Promise<VoiceMessage> {
    const { language } = message;
    if (!file) return { ...message, audioUrl: audio.previewUrl({ kind: 'prompt', name: 'voicemail', language }) };
    return { ...message, audioUrl: (await audio.files.exists(file)) ? audio.previewUrl({ kind: 'file', file }) : null };
  }

  // Audio is made before the set-up is locked, so that a long text holds up nobody else's save.
  return [
    route(messageEndpoints.speak, ({ actor, body }) => preview(actor, body)),
    route(messageEndpoints.upload, ({ actor, body }) => preview(actor, { bytes: body })),
    keptList(services, messageEndpoints.list, {
      edition: (db, { id }, now) =>
        Promise.all([rowVersions(db, id, messages), filesChangedAt(services, id), Math.floor(now / linksRenewedMs)]),
      read: async (db, organisation) =>
        listByName(organisation, await Promise.all((await records.list(db, organisation.id)).map(toMessage))),
    }),
    route(messageEndpoints.get, ({ actor, id }) => records.get(actor, id).then(toMessage)),
    route(messageEndpoints.create, async ({ actor, body: { name, takesVoicemail, ...wanted } }) => {
      const { language = actor.organisation.language } = wanted;
      const content = await newContent(actor, { ...wanted, language });
      return toMessage(await records.create(actor, { name, takesVoicemail, language, ...content }));
    }),
    route(messageEndpoints.update, async ({ actor, id, body }) => {
      const { source: _source, text: _text, audioToken: _audioToken, ...fields } = body;
      const before = await records.get(actor, id);
      const content = await changedContent(actor, before, body);
      if (content) await keepAWhile(services, before.audioFile);
      const edit = content ? { version: before.version, ...fields, ...content } : fields;
      const isSaidAnew = content && (content.source === 'recording' || content.text !== before.text);
      const saved = await records.update(actor, id, async (_stored, change) => {
        if (isSaidAnew) await noteNewGreeting(change, id);
        return edit;
      });
      return toMessage(saved);
    }),
    route(messageEndpoints.remove, ({ actor, id }) =>
      records.remove(actor, id, ({ audioFile }) => keepAWhile(services, audioFile)),
    ),
  ];
}
