import type { Aside, Ring } from './call';
import type { LineEvent } from './lines';
import { playPrompt } from './playback';
import type { PromptName } from './prompts';
import { timings } from './timings';
import { tell, type Turn } from './turn';

type Listener = Pick<Aside, 'lineId' | 'member'>;

export const asideDeadline = (aside: Aside) => (aside.playback ? aside.playback.until : aside.until);

export function sayAside(turn: Turn, { lineId, member }: Listener, prompt: PromptName) {
  turn.call.asides.push({ lineId, member, playback: playPrompt(turn, prompt) });
}

function sayTaken(turn: Turn, listeners: Listener[], takerName: string) {
  for (const listener of listeners) sayAside(turn, listener, 'call_taken');
  const members = listeners.map(({ member }) => member);
  tell(turn, members, 'taken', takerName);
}

/** Lets go of the phones that lost the call to a colleague. */
export function dismiss(turn: Turn, losers: Ring[], takerName: string) {
  for (const { lineId, member, dial, connectOnPickup } of losers) {
    turn.answeredElsewhere.add(lineId);
    // A member who accepts by picking up may be doing so right now, and would be cut off without a word.
    const until = turn.now + timings.crossingPickUp;
    if (connectOnPickup) turn.call.asides.push({ lineId, member, playback: null, dial, takerName, until });
  }
  const listeners = losers.filter(({ pickedUp }) => pickedUp);
  sayTaken(turn, listeners, takerName);
}

function endAside({ call }: Turn, aside: Aside) {
  call.asides = call.asides.filter((other) => other !== aside);
}

export function onAsideEvent(turn: Turn, event: Extract<LineEvent, { lineId: string }>) {
  const aside = turn.call.asides.find(({ lineId }) => lineId === event.lineId);
  if (!aside) return;
  if (event.type === 'line_ended' || (event.type === 'playback_ended' && event.playbackId === aside.playback?.id)) {
    endAside(turn, aside);
  } else if (event.type === 'line_answered' && !aside.playback) {
    endAside(turn, aside);
    sayTaken(turn, [aside], aside.takerName);
  }
}

export function expireAsides(turn: Turn) {
  for (const aside of turn.call.asides.filter((each) => asideDeadline(each) <= turn.now)) {
    if (!aside.playback) turn.answeredElsewhere.add(aside.lineId);
    endAside(turn, aside);
  }
}
