import type { OutsideCall } from '@/tests/scenarios/support/phone-world';
import { createToneSpeech, type ToneSpeech } from '@/tests/scenarios/support/tone-speech';
import { createVoices } from '@/tests/scenarios/support/tones';
import { setTimeout as pause } from 'node:timers/promises';
import { createEar } from './ear';
import type { SipCall } from './sip/call';
import { userIn } from './sip/message';
import { startTrunk, type Dialling, type TrunkOptions } from './sip/trunk';

export interface SipPhonesOptions extends TrunkOptions {
  speech?: ToneSpeech;
}

/** The phones of a world, over SIP and RTP. `switchboardPort` says where the trunk sends its calls. */
export async function startSipPhones(switchboardPort: () => number, options: SipPhonesOptions = {}) {
  const { speech = createToneSpeech() } = options;
  const voices = createVoices();
  const trunk = await startTrunk(voices.toneOf, options);
  const lines = new Map<SipCall, ReturnType<typeof toLine>>();
  trunk.onCall((call) => lines.set(call, toLine(call)));

  function toLine(call: SipCall) {
    const ear = createEar(call.media, voices.tones, speech);
    const isToldOfRinging = () => call.state === 'ringing' && call.statuses.includes(180);
    return {
      ...ear,
      /** The line's SIP messages. */
      sip: call,
      number: call.party,
      callerId: call.placedByParty ? null : userIn(call.invite.header('From')),
      status: () => call.state,
      // Networks name who answered, which the switchboard must keep to itself.
      pickUp: async () => call.respond(200, { 'P-Asserted-Identity': `<sip:${call.party}@${trunk.address}>` }),
      refuse: async () => call.respond(603),
      hangUp: async () => call.hangUp(),
      press: (keys: string, { holdMs }: { holdMs?: number } = {}) => call.media.press(keys, holdMs),
      digitsReceived: call.media.digitsReceived,
      hearing: async () => (isToldOfRinging() ? ['ringback' as const] : ear.hearing()),
    };
  }

  return {
    trunk,
    speech,
    async dial({ from, to, spelled = from, withheld, ...sip }: OutsideCall & Partial<Dialling>) {
      // The harder form of a withheld number: it stands in From all the same.
      const headers = withheld ? { Privacy: 'id' } : {};
      return lines.get(await trunk.dial({ port: switchboardPort(), party: from, from: spelled, to, headers, ...sip }));
    },
    setHandset: trunk.setHandset,
    ringsAt: (number: string) =>
      [...lines.values()].filter((line) => line.number === number && !line.sip.placedByParty),
    voicesIn: async (recording: Buffer) => voices.heardIn(recording),
    pass: (seconds: number) => pause(seconds * 1000),
  };
}
