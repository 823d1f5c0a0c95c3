import type { LRUCache } from 'lru-cache';
import type { Background, HangUpReason, LineCommand, Sound } from '../call-flow/lines';
import { path, unless, type AriClient } from './ari-client';
import type { Bridge, Playback } from './ari-types';
import { codecs, contexts, trunkEndpoint } from './names';
import { spellNumber } from './number-format';
import { onceSettled, unlessExists, unlessGone, unlessMissing } from './outcomes';
import type { Recordings } from './recordings';

const hangUpReasons: Record<HangUpReason, string> = {
  normal: 'normal',
  answered_elsewhere: 'answered_elsewhere',
  busy: 'busy',
  congestion: 'congestion',
  unknown_number: 'unallocated',
};

const backgrounds: Record<Background, string> = { ringback: 'ring', music: 'moh' };

/** How the bridge routes say that a channel has gone, or is not where it was thought to be. */
const notThere = [400, 422];

/**
 * A bridge of two relays packets with their sender's numbering, and after a transfer a recorder drops the new party's
 * as late. `video_sfu` is ARI's one way to ask for a bridge that always mixes, and so numbers its own.
 */
const [relaying, remixing] = ['mixing', 'mixing,video_sfu'];

const channel = (lineId: string) => path`/channels/${lineId}`;
const bridge = (bridgeId: string) => path`/bridges/${bridgeId}`;

export async function isPlaying(ari: AriClient, playbackId: string) {
  const playback = await unlessMissing(ari.get<Playback>(path`/playbacks/${playbackId}`));
  return playback !== null && playback.state !== 'done' && playback.state !== 'failed';
}

interface Parts {
  ari: AriClient;
  recordings: Recordings;
  numberFormat: string;
  soundUrl: (sound: Sound) => string;
  /** Callers taken charge of on this connection and not yet answered, who need one request to answer and not three. */
  leftRinging: LRUCache<string, true>;
}

export function createPerformer({ ari, recordings, numberFormat, soundUrl, leftRinging }: Parts) {
  /** Stops the dialplan's countdown to the outage number. */
  const takeCharge = (lineId: string) =>
    unlessGone(ari.post(`${channel(lineId)}/variable`, { variable: 'TIMEOUT(absolute)', value: '0' }));

  async function answer(lineId: string) {
    if (!leftRinging.delete(lineId)) {
      // Both requests would wait behind a playback, which only an answered line can have.
      const line = await unlessMissing(ari.get<{ state: string }>(channel(lineId)));
      if (!line || line.state === 'Up') return;
      await takeCharge(lineId);
    }
    await unlessGone(ari.post(`${channel(lineId)}/answer`));
  }

  /** Gives the lines that are in the bridge already. */
  async function openBridge(bridgeId: string, type: string) {
    const existed = (await unlessExists(ari.post(bridge(bridgeId), { type }))) === null;
    return existed ? (await ari.get<Bridge>(bridge(bridgeId))).channels : [];
  }

  async function joinBridge({ bridgeId, lineIds, recorded }: Extract<LineCommand, { type: 'join_bridge' }>) {
    const present = await onceSettled([404], () => openBridge(bridgeId, recorded ? remixing : relaying));
    const add = (lineId: string) => unless(notThere, ari.post(`${bridge(bridgeId)}/addChannel`, { channel: lineId }));
    await Promise.all(lineIds.filter((lineId) => !present.includes(lineId)).map(add));
  }

  async function play(lineId: string, playbackId: string, sounds: Sound[]) {
    if (await isPlaying(ari, playbackId)) return;
    const media = sounds.map((sound) => `sound:${soundUrl(sound)}`);
    await unlessGone(ari.post(path`/channels/${lineId}/play/${playbackId}`, { media }));
  }

  function carryOut(command: LineCommand): Promise<unknown> {
    switch (command.type) {
      case 'dial':
        return unlessExists(
          ari.post(channel(command.lineId), {
            endpoint: `PJSIP/${spellNumber(command.to, numberFormat)}@${trunkEndpoint}`,
            callerId: spellNumber(command.callerId, numberFormat),
            timeout: Math.ceil(command.timeoutSec),
            formats: codecs.join(),
            context: contexts.dialled,
            extension: 's',
          }),
        );
      case 'signal_ringing':
        // The dialplan has sent the ringing already.
        return takeCharge(command.lineId).then(() => leftRinging.set(command.lineId, true));
      case 'answer':
        return answer(command.lineId);
      case 'hang_up':
        return unlessGone(ari.delete(channel(command.lineId), { reason: hangUpReasons[command.reason] }));
      case 'play':
        return play(command.lineId, command.playbackId, command.sounds);
      case 'stop_playback':
        return unlessMissing(onceSettled([409], () => ari.delete(path`/playbacks/${command.playbackId}`)));
      case 'start_background':
        return unlessGone(ari.post(`${channel(command.lineId)}/${backgrounds[command.background]}`));
      case 'stop_background':
        return unlessGone(ari.delete(`${channel(command.lineId)}/${backgrounds[command.background]}`));
      case 'join_bridge':
        return joinBridge(command);
      case 'leave_bridge':
        return unlessMissing(
          unless(notThere, ari.post(`${bridge(command.bridgeId)}/removeChannel`, { channel: command.lineId })),
        );
      case 'destroy_bridge':
        return unlessGone(ari.delete(bridge(command.bridgeId)));
      case 'set_muted':
        return unlessGone(
          (command.muted ? ari.post : ari.delete)(`${channel(command.lineId)}/mute`, { direction: 'in' }),
        );
      case 'send_digits':
        return unlessGone(ari.post(`${channel(command.lineId)}/dtmf`, { dtmf: command.digits }));
      case 'record_voicemail':
        return recordings.recordVoicemail(command.lineId, command.recordingId, command.maxSec);
      case 'record_conversation':
        return recordings.recordConversation(command.lineId, command.recordingId);
      case 'set_recording_paused':
        return recordings.setPaused(command.recordingId, command.paused);
      case 'stop_recording':
        return recordings.stop(command.recordingId);
    }
  }

  return async (command: LineCommand) => {
    // A request that meets its channel in mid hang-up gets a 500, and a moment later finds it gone.
    await onceSettled(command.type === 'dial' ? [] : [500], () => carryOut(command));
  };
}
