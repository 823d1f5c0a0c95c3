import type { Audio } from '../../server/audio/audio';
import type { Sound } from '../../server/call-flow/lines';
import { prompts } from '../../server/call-flow/prompts';
import type { Line } from '../phone-network/line';
import type { PhoneNetwork } from '../phone-network/phone-network';
import type { Directory } from './directory';
import type { LineView } from './protocol';

const backgroundNames = { music: 'Hold music', ringback: 'Ringing…' };

function wordsOf(sound: Sound, directory: Directory): string {
  if (sound.kind === 'tone') return 'Beep';
  if (sound.kind === 'speech') return sound.text;
  if (sound.kind === 'prompt') return prompts[sound.name][sound.language];
  const message = directory.messageIn(sound.file);
  return message?.text ?? message?.name ?? 'A voice message';
}

function describeEnding({ ending, arrival, answeredAt }: Line): string | null {
  if (!ending) return null;
  if (ending.by === 'phone') return ending.cause === 'no_answer' ? 'Missed call' : 'You hung up';
  if (ending.reason === 'unknown_number') return 'The number is not in use';
  if (ending.reason === 'congestion') return 'The switchboard could not be reached';
  if (ending.reason === 'busy') return 'The number is busy';
  return arrival || answeredAt ? 'The other end hung up' : 'Missed call';
}

export function viewLine(
  line: Line,
  network: PhoneNetwork,
  audio: Audio,
  directory: Directory,
): Omit<LineView, 'toAccept'> {
  const { id, number, shows, status, answeredAt, arrival, receivedDigits } = line;
  const { voices, sound, background } = network.hears(line);
  const speech = sound && {
    key: `speech ${line.heard.length}`,
    kind: 'speech' as const,
    text: wordsOf(sound, directory),
    url: new URL(audio.soundUrl(sound)).pathname,
  };
  const loop = background && {
    key: background,
    kind: background,
    text: backgroundNames[background],
    url: `/console/${background}.wav`,
  };
  return {
    ...{ id, number, shows, status, answeredAt, receivedDigits },
    placed: arrival !== null,
    asIf: arrival && Math.abs(arrival.rangAt - line.startedAt) > 1000 ? arrival.rangAt : null,
    ending: describeEnding(line),
    sound: speech ?? loop,
    talkingWith: voices.map((voice) => voice.number),
    leavingVoicemail: network.isLeavingVoicemail(line),
    recorded: network.isRecorded(line),
  };
}
