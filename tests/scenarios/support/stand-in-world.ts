import type { Line } from '@/dev/phone-network/line';
import { createPhoneNetwork } from '@/dev/phone-network/phone-network';
import type { Behaviour } from '@/dev/phone-network/trunk';
import type { Handset, Heard, PhoneLine, PhoneWorld } from './phone-world';
import { passTime, settle } from './settle';
import { createVoices, tone } from './tones';

const behaviours: Record<Handset, Behaviour> = {
  rings: 'rings',
  operator_voicemail: 'voicemail',
  busy: 'busy',
  unreachable: 'unreachable',
  unknown_number: 'unknown_number',
  trunk_refuses: 'network',
};

/** `server` gives the test server once it exists, so that time never moves on while it is still working. */
export function createStandInWorld({ clock, speech, server }): PhoneWorld {
  const voices = createVoices();
  /** A caller's own number, which the trunk may spell otherwise or withhold. */
  const callers = new Map<Line, string>();
  const messages = new Map<Line, string[]>();
  const phoneLines = new Map<Line, PhoneLine>();
  const partyOf = (line: Line) => callers.get(line) ?? line.number;
  const network = createPhoneNetwork(clock, { voiceOf: (line) => tone(voices.toneOf(partyOf(line)), 1) });
  const settled = () => settle(network, server());
  network.onPlay((line, wav) => messages.set(line, [...(messages.get(line) ?? []), speech.textOf(wav)]));

  function act(action: () => void) {
    action();
    return settled();
  }

  function statusOf({ status, arrival, answeredAt, ending }: Line) {
    if (status === 'dialling') return 'ringing';
    return arrival && answeredAt === null && ending?.by === 'switchboard' ? 'refused' : status;
  }

  function phoneLineOf(line: Line): PhoneLine {
    const phoneLine = phoneLines.get(line) ?? {
      number: partyOf(line),
      callerId: line.arrival ? null : line.shows,
      status: () => statusOf(line),
      pickUp: () => act(() => network.pickUp(line)),
      refuse: () => act(() => network.hangUp(line)),
      hangUp: () => act(() => network.hangUp(line)),
      async press(keys) {
        for (const key of keys) await act(() => network.press(line, key));
      },
      digitsReceived: () => line.receivedDigits,
      async hearing() {
        const { voices: parties, sound, background } = network.hears(line);
        return [...parties.map(partyOf), sound && 'speech', background].filter(Boolean).sort() as Heard[];
      },
      messagesHeard: () => messages.get(line) ?? [],
    };
    phoneLines.set(line, phoneLine);
    return phoneLine;
  }

  return {
    telephony: network.telephony,
    async dial({ from, to, spelled = from, withheld }) {
      const line = network.call({ from: withheld ? null : spelled, to });
      await act(() => callers.set(line, from));
      return phoneLineOf(line);
    },
    setHandset: (number, handset) => network.setBehaviour(number, behaviours[handset]),
    ringsAt: (number) => network.lines.filter((line) => !line.arrival && line.number === number).map(phoneLineOf),
    voicesIn: async (recording) => voices.heardIn(recording),
    pass: (seconds) => passTime(clock, seconds, settled),
    leftovers: async () => ({ lines: network.liveLines().map(({ id }) => id), bridges: network.bridgeIds() }),
    close: async () => network.stop(),
  };
}
