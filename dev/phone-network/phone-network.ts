import type { EndCause } from '../../server/call-flow/lines';
import type { Clock } from '../../server/clock';
import { Exchange } from './exchange';
import { backgroundOf, type Line } from './line';
import { createLink } from './link';
import { createPlaybacks } from './playbacks';
import { createRecordings } from './recordings';
import { createTrunk, type Behaviour } from './trunk';
import { toneVoices, type VoiceOf } from './voices';

interface PhoneNetworkOptions {
  /** Tells two phone systems on one database apart. */
  node?: string;
  /** What each party says into recordings. */
  voiceOf?: VoiceOf;
}

/** Stands in for Asterisk, the operator's trunk and every phone beyond it. */
export function createPhoneNetwork(clock: Clock, options: PhoneNetworkOptions = {}) {
  const exchange = new Exchange(clock);
  const trunk = createTrunk(exchange);
  const playbacks = createPlaybacks(exchange);
  const recordings = createRecordings(exchange, options.voiceOf ?? toneVoices());
  const link = createLink({ exchange, trunk, playbacks, recordings }, options.node ?? 'stand-in');

  const liveLines = () => [...exchange.lines.values()];
  const voicemailOn = (line: Line) => recordings.runningOn(line).find(({ kind }) => kind === 'voicemail');

  return {
    telephony: link.telephony,

    /** A phone dials a company number. `rangAt` makes the call as if at another time. */
    call(call: { from: string | null; to: string; rangAt?: number }): Line {
      const line = trunk.callIn(call);
      if (!link.isRunning()) exchange.end(line, { by: 'switchboard', reason: 'congestion' });
      return line;
    },
    pickUp(line: Line): void {
      if (!line.arrival) exchange.answer(line);
    },
    /** On a phone that is still being rung, this declines the call. */
    hangUp(line: Line, cause: EndCause = line.arrival || line.status === 'up' ? 'normal' : 'declined'): void {
      exchange.end(line, { by: 'phone', cause });
    },
    press(line: Line, digit: string): void {
      if (line.status !== 'up') return;
      exchange.report({ type: 'digit', lineId: line.id, digit });
      const voicemail = voicemailOn(line);
      if (voicemail && digit === '#') recordings.stop(voicemail.id);
      exchange.emit('change');
    },
    setBehaviour(number: string, behaviour: Behaviour): void {
      trunk.behaviours.set(number, behaviour);
      exchange.emit('change');
    },
    behaviourOf: (number: string): Behaviour => trunk.behaviours.get(number) ?? 'rings',

    /** Every line so far, oldest first, the ended ones too. */
    lines: trunk.history as readonly Line[],
    liveLines,
    /** The newest live line of the phone with this number. */
    lineOf: (number: string) => liveLines().findLast((line) => line.number === number),
    bridgeIds: () => [...exchange.bridgeIds],
    storedRecordingIds: recordings.storedIds,
    hears: (line: Line) => ({ voices: exchange.heardBy(line), sound: line.sound, background: backgroundOf(line) }),
    isLeavingVoicemail: (line: Line) => voicemailOn(line) !== undefined,
    isRecorded: (line: Line) => recordings.runningOn(line).some(({ paused }) => !paused),
    onChange(listener: () => void): () => void {
      exchange.on('change', listener);
      return () => exchange.off('change', listener);
    },
    onPlay: (listener: (line: Line, wav: Buffer) => void) => void exchange.on('play', listener),
    /** Resolves when no command, event or fetch is on its way. */
    idle: () => exchange.idle(),
    activity: () => exchange.activity,

    /** The server loses the phone system. Calls go on, commands fail and events are lost. */
    dropLink: () => link.setLinked(false),
    restoreLink: () => link.setLinked(true),
    /** The phone system goes down, and every call with it. No timer is left running. */
    stop: link.stop,
    start: link.start,
  };
}

export type PhoneNetwork = ReturnType<typeof createPhoneNetwork>;
