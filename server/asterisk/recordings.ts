import { path, type AriClient } from './ari-client';
import { application } from './names';
import { onceSettled, unlessGone, unlessMissing } from './outcomes';

/** A conversation is recorded on a snoop channel, which follows its line through bridges and ends with it. */
const snoopOf = (recordingId: string) => `snoop-${recordingId}`;

export type Recordings = ReturnType<typeof createRecordings>;

export function createRecordings(ari: AriClient) {
  const exists = async (resource: string) => (await unlessMissing(ari.get(resource))) !== null;
  const live = (id: string) => path`/recordings/live/${id}`;
  const stored = (id: string) => path`/recordings/stored/${id}`;
  const hasBegun = async (id: string) => (await exists(live(id))) || exists(stored(id));
  const dropSnoop = (id: string) => unlessGone(ari.delete(path`/channels/${snoopOf(id)}`));
  const record = (channelId: string, name: string, options?: object) =>
    ari.post(path`/channels/${channelId}/record`, { name, format: 'wav', ...options });

  return {
    isLive: (id: string) => exists(live(id)),
    dropSnoop,

    async recordVoicemail(lineId: string, id: string, maxDurationSeconds: number) {
      if (!(await hasBegun(id))) await unlessGone(record(lineId, id, { maxDurationSeconds, terminateOn: '#' }));
    },

    async recordConversation(lineId: string, id: string) {
      if (await hasBegun(id)) return;
      const snoopId = snoopOf(id);
      if (!(await exists(path`/channels/${snoopId}`))) {
        await unlessGone(ari.post(path`/channels/${lineId}/snoop/${snoopId}`, { app: application, spy: 'both' }));
      }
      await unlessMissing(onceSettled([409], () => record(snoopId, id)));
    },

    setPaused: (id: string, paused: boolean) =>
      unlessMissing(onceSettled([409], () => (paused ? ari.post : ari.delete)(`${live(id)}/pause`))),

    async stop(id: string) {
      await unlessMissing(onceSettled([409], () => ari.post(`${live(id)}/stop`)));
      await dropSnoop(id);
    },

    fetch: async (id: string) => ((await exists(live(id))) ? null : unlessMissing(ari.download(`${stored(id)}/file`))),

    async delete(id: string) {
      await unlessMissing(ari.delete(stored(id)));
    },
  };
}
