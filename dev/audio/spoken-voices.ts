import type { Audio } from '../../server/audio/audio';
import { callSampleRate, decodeWav } from '../../server/audio/wav';

const dialogue = [
  ['member', 'Hello, how can I help?'],
  ['outsider', 'Hi, I am calling about a heat pump.'],
  ['member', 'Certainly. What is the address?'],
  ['outsider', 'We are in Espoo, in a house with two floors.'],
  ['member', 'Would Thursday morning suit you?'],
  ['outsider', 'Thursday morning is good. Thank you!'],
] as const;

const voicemails = [
  'Hello, our heat pump is making a strange noise. Could you call me back today? Thank you.',
  'Hi, I have a question about your latest invoice. Please ring me when you can.',
  'Good evening. I would like a quote for a summer cottage. You can reach me on this number.',
];

/** Played faster, a voice is higher. The last digit of a party's number chooses. */
const slowest = 0.9;
const speedOf = (number: string | null) => slowest + 0.035 * (Number(number?.at(-1)) || 0);
const pauseSamples = callSampleRate / 5;

const atSpeed = (samples: Int16Array, speed: number) =>
  new Int16Array(Math.floor(samples.length / speed)).map((_, index) => samples[Math.floor(index * speed)] ?? 0);

/** What the stand-in phones say, so that recordings and voicemails are worth listening to. */
export async function prepareSpokenVoices(prepareMessage: Audio['prepareMessage']) {
  const say = async (text: string) => decodeWav((await prepareMessage({ text, language: 'en' })).wav).samples;
  const turns = await Promise.all(dialogue.map(async ([role, text]) => ({ role, samples: await say(text) })));
  const messages = await Promise.all(voicemails.map(say));
  const slotOf = (samples: Int16Array) => Math.ceil(samples.length / slowest) + pauseSamples;

  return {
    /** One side of a conversation: silent while the other side has its turn. */
    conversation(role: 'member' | 'outsider', number: string | null): Int16Array {
      const track = new Int16Array(turns.reduce((sum, turn) => sum + slotOf(turn.samples), 0));
      let offset = 0;
      for (const turn of turns) {
        if (turn.role === role) track.set(atSpeed(turn.samples, speedOf(number)), offset);
        offset += slotOf(turn.samples);
      }
      return track;
    },
    voicemail(number: string | null): Int16Array {
      const message = messages[(Number(number?.at(-2)) || 0) % messages.length] ?? new Int16Array();
      return atSpeed(message, speedOf(number));
    },
  };
}

export type SpokenVoices = Awaited<ReturnType<typeof prepareSpokenVoices>>;
