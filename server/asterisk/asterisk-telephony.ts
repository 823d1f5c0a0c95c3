import { LRUCache } from 'lru-cache';
import { hostname } from 'node:os';
import type { Logger } from 'pino';
import { systemClock } from '../clock';
import { patienceSec, type Arrival, type TelephonyFactory, type TelephonyListener } from '../switchboard/telephony';
import { createAriClient, path } from './ari-client';
import { followEvents } from './ari-events';
import type { AriEvent, Channel } from './ari-types';
import { arrivalOf, isCaller, isControlledCaller, takeSnapshot } from './channels';
import { createPerformer, isPlaying } from './commands';
import { lineEventOf } from './line-events';
import { contexts, probeEndpoint } from './names';
import { createOutageTable } from './outage-numbers';
import { unlessGone, unlessMissing } from './outcomes';
import { createRecordings } from './recordings';
import type { AriSettings } from './settings';

/** A loopback address means a different Asterisk on every machine. */
const nodeName = (url: string) => new URL(url).host.replace(/^(localhost|127\.0\.0\.1|\[::1\])(?=:)/, hostname());

export function createAsteriskTelephony(settings: AriSettings, log: Logger): TelephonyFactory {
  const { ARI_URL: url, SIP_NUMBER_FORMAT: numberFormat } = settings;

  return (soundUrl) => {
    const ari = createAriClient(url);
    const recordings = createRecordings(ari);
    const leftRinging = new LRUCache<string, true>({ max: 1000 });
    let stopFollowing: (() => Promise<void>) | undefined;

    async function announce(arrival: Arrival, listener: TelephonyListener) {
      // A server that was frozen reads of callers who have since gone to the outage number.
      if (systemClock.now() - arrival.rangAt >= patienceSec * 1000) {
        const channel = await unlessMissing(ari.get<Channel>(path`/channels/${arrival.lineId}`));
        if (!channel || !isControlledCaller(channel)) return;
      }
      listener.arrived(arrival);
    }

    async function hasHungUp(lineId: string) {
      const resource = path`/channels/${lineId}/variable?variable=CHANNEL(checkhangup)`;
      return (await unlessGone(ari.get<{ value: string }>(resource)))?.value !== '0';
    }

    async function relay(event: AriEvent, listener: TelephonyListener) {
      if (event.type === 'StasisStart' && isCaller(event.channel)) return announce(arrivalOf(event.channel), listener);
      const lineEvent = lineEventOf(event);
      // Asterisk also calls a playback failed when its listener hangs up.
      if (lineEvent?.type === 'playback_ended' && lineEvent.failed && (await hasHungUp(lineEvent.lineId))) return;
      if (lineEvent) listener.reported(lineEvent);
      if (event.type === 'RecordingFailed') await recordings.dropSnoop(event.recording.name);
    }

    return {
      node: nodeName(url),
      connect(listener) {
        stopFollowing = followEvents(
          ari,
          {
            connected() {
              leftRinging.clear();
              listener.connected();
            },
            disconnected: () => listener.disconnected(),
            received: (event) => relay(event, listener),
          },
          log,
        );
      },
      disconnect: async () => stopFollowing?.(),
      isReachable: () => ari.get('/asterisk/ping').then(Boolean, () => false),
      isTrunkUp: () =>
        ari.get<{ state: string }>(`/endpoints/PJSIP/${probeEndpoint}`).then(
          ({ state }) => state !== 'offline',
          () => false,
        ),
      perform: createPerformer({ ari, recordings, numberFormat, soundUrl, leftRinging }),
      async handBack(lineId) {
        await unlessGone(ari.post(path`/channels/${lineId}/continue`, { context: contexts.outage, extension: 's' }));
      },
      snapshot: () => takeSnapshot(ari),
      isPlaying: (playbackId) => isPlaying(ari, playbackId),
      isRecording: recordings.isLive,
      fetchRecording: recordings.fetch,
      deleteRecording: recordings.delete,
      setOutageNumbers: createOutageTable(ari, numberFormat),
    };
  };
}
