// The parts of Asterisk's REST model that Luuri reads.

export interface Channel {
  id: string;
  name: string;
  state: string;
  caller: { number: string };
  creationtime: string;
  dialplan: { context: string; exten: string; app_name: string; app_data: string };
}

export interface Bridge {
  id: string;
  creator: string;
  channels: string[];
}

export interface Playback {
  id: string;
  target_uri: string;
  state: 'queued' | 'playing' | 'continuing' | 'done' | 'failed';
}

export type AriEvent =
  | { type: 'StasisStart' | 'StasisEnd' | 'ChannelStateChange'; channel: Channel }
  | { type: 'ChannelDestroyed'; channel: Channel; cause: number; tech_cause?: number }
  | { type: 'ChannelDtmfReceived'; channel: Channel; digit: string }
  | { type: 'PlaybackFinished'; playback: Playback }
  | { type: 'RecordingFinished' | 'RecordingFailed'; recording: { name: string } }
  | { type: 'ChannelUserevent' | 'ApplicationReplaced' };

export const eventTypes: AriEvent['type'][] = [
  'StasisStart',
  'StasisEnd',
  'ChannelStateChange',
  'ChannelDestroyed',
  'ChannelDtmfReceived',
  'PlaybackFinished',
  'RecordingFinished',
  'RecordingFailed',
  'ChannelUserevent',
  'ApplicationReplaced',
];
