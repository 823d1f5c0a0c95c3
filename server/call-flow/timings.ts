import { limits } from '@shared/limits';

const seconds = (count: number) => count * 1000;

/** Every wait in a call that administrators do not set, in ms. */
export const timings = {
  memberRing: seconds(30),
  transferRing: seconds(20),
  outsideRing: seconds(60),
  /** For a member who becomes free while the rest of the group is already ringing. */
  shortestRing: seconds(10),
  claim: seconds(15),
  acceptAfterPrompt: seconds(6),
  voicemail: seconds(180),
  /** Working hours begin without any event, so a waiting call also looks for itself. */
  availabilityCheck: seconds(15),
  /** Phone networks may drop a call that has rung unanswered for longer. */
  longestUnanswered: seconds(90),
  /** How long past its length a sound or a voicemail may run before its end counts as lost. */
  overrun: seconds(20),
  /** A hang-up also fails what was playing, so a failure counts only if the line outlives it. */
  failedPlayback: 300,
  firstRepair: 250,
  /** Two members who pick up, or hang up, this close together did not know of each other. */
  crossingPickUp: 500,
  crossingHangUp: seconds(1),
  doubleTap: seconds(2),
  longestCall: seconds(limits.callLengthSec),
} as const;
