import type { LineView } from '../protocol';
import { Icon } from './parts';
import { useScene } from './scene';

const soundIcons = { speech: 'graphic_eq', music: 'music_note', ringback: 'ring_volume' };

/** What the person on this line hears, in words. */
export function Earpiece({ line }: { line: LineView }) {
  const { nameOf, spell } = useScene();

  function describe(): [icon: string, text: string] {
    const { ending, status, placed, sound, talkingWith } = line;
    if (ending) return ['call_end', ending];
    if (status === 'ringing' && !placed) return ['ring_volume', `Call from ${spell(line.shows)}`];
    if (sound) return [soundIcons[sound.kind], sound.kind === 'speech' ? `“${sound.text}”` : sound.text];
    if (line.leavingVoicemail) return ['voicemail', 'Leaving a voicemail. Hang up when you have said enough.'];
    if (talkingWith.length > 0) return ['record_voice_over', `Talking with ${talkingWith.map(nameOf).join(' and ')}`];
    return status === 'up' ? ['volume_mute', 'Silence'] : ['more_horiz', 'Connecting…'];
  }

  const [icon, text] = describe();
  return (
    <p className="earpiece" role="status">
      <Icon name={icon} />
      <span className="grow">{text}</span>
      {line.recorded && <span className="badge danger">Recording</span>}
    </p>
  );
}
