import { setTimeout as pause } from 'node:timers/promises';
import type { Arrival, TelephonySnapshot } from '../switchboard/telephony';
import type { AriClient } from './ari-client';
import type { Bridge, Channel } from './ari-types';
import { contexts } from './names';

const isControlled = ({ dialplan }: Channel) => dialplan.app_name === 'Stasis';

export const isCaller = ({ dialplan }: Channel) => dialplan.context === contexts.caller;

export const isControlledCaller = (channel: Channel) => isCaller(channel) && isControlled(channel);

/** Until it is answered, a channel made through ARI runs `AppDial2`. One made by the dialplan runs `AppDial`. */
export const isDialled = ({ dialplan }: Channel) =>
  dialplan.context === contexts.dialled || dialplan.app_name === 'AppDial2';

export function arrivalOf({ id, caller, dialplan, creationtime }: Channel): Arrival {
  // A withheld number can still stand in From, so the dialplan passes the Privacy header along.
  const [, privacy = ''] = dialplan.app_data.split(',');
  const isShown = /^[+\d().-]+$/.test(caller.number) && !/id|user|header/i.test(privacy);
  return { lineId: id, from: isShown ? caller.number : null, to: dialplan.exten, rangAt: Date.parse(creationtime) };
}

function lineOf(channel: Channel): TelephonySnapshot['lines'][number] {
  const { id: lineId, state } = channel;
  if (isCaller(channel)) return { lineId, status: state === 'Up' ? 'up' : 'ringing', arrival: arrivalOf(channel) };
  // A line answered while no server listened takes no commands yet. Its answer is reported when it does.
  const waiting = state === 'Ringing' ? 'ringing' : 'dialling';
  return { lineId, status: isControlled(channel) ? 'up' : waiting, arrival: null };
}

const isReturning = (channel: Channel) => isDialled(channel) && channel.state === 'Up' && !isControlled(channel);
const returnPausesMs = [100, 100, 100, 200];

/** Waits for the dialplan to bring back those who picked up meanwhile, lest their rings be timed out as unanswered. */
async function settledChannels(ari: AriClient, [pauseMs, ...later] = returnPausesMs): Promise<Channel[]> {
  const channels = await ari.get<Channel[]>('/channels');
  return pauseMs && channels.some(isReturning) ? settledChannels(ari, await pause(pauseMs, later)) : channels;
}

/** Leaves out recorders, callers still in the dialplan's hands and calls to an outage number. */
export async function takeSnapshot(ari: AriClient): Promise<TelephonySnapshot> {
  const [info, channels, bridges] = await Promise.all([
    ari.get<{ status: { startup_time: string } }>('/asterisk/info?only=status'),
    settledChannels(ari),
    ari.get<Bridge[]>('/bridges'),
  ]);
  return {
    startedAt: Date.parse(info.status.startup_time),
    lines: channels.filter((channel) => isControlledCaller(channel) || isDialled(channel)).map(lineOf),
    bridges: bridges
      .filter(({ creator }) => creator === 'Stasis')
      .map((bridge) => ({ bridgeId: bridge.id, lineIds: bridge.channels })),
  };
}
