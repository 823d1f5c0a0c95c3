import type { StateChoice } from '@/lib/presence/state-queue';
import type { Member } from '@shared/contracts/members';
import { ReturnTime } from './return-time';
import { StateButtons } from './state-buttons';
import { StateNote } from './state-note';

interface Props {
  member: Member;
  recentNotes: string[];
  onChoose: (choice: StateChoice) => unknown;
}

/** Every tap is a whole choice. Another state starts without the old one's return time and note. */
export function StateChooser({
  member: { state, chosenState, stateUntil, note, workingHours },
  recentNotes,
  onChoose,
}: Props) {
  const present = { state: chosenState, stateUntil, note };
  const outsideHours = chosenState === 'available' && state === 'off_duty';
  return (
    <>
      <StateButtons
        value={outsideHours ? state : chosenState}
        onChange={(tapped) =>
          onChoose(tapped === chosenState ? present : { state: tapped, stateUntil: null, note: null })
        }
      />
      {chosenState !== 'available' && (
        <ReturnTime
          value={stateUntil}
          workingHours={workingHours}
          onChange={(until) => onChoose({ ...present, stateUntil: until })}
        />
      )}
      {/* Outside working hours a note would count as choosing Available, and the phone would start to ring. */}
      {!outsideHours && (
        <StateNote value={note} recent={recentNotes} onChange={(written) => onChoose({ ...present, note: written })} />
      )}
    </>
  );
}
