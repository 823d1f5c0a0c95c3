import { framesOf, tone } from '@/tests/scenarios/support/tones';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { codecs, type CodecName } from './g711';

const keyType = 101;
const keys = '0123456789*#';
const frameMs = 20;
const frameSamples = 160;
const framesBetweenKeys = 8;

export type Media = Awaited<ReturnType<typeof openMedia>>;

/** One party's RTP: it sends a steady tone and key presses, and decodes what comes back. */
export async function openMedia(voiceHz: number, codecName: CodecName = 'alaw') {
  const codec = codecs[codecName];
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  const voice = Uint8Array.from(framesOf(tone(voiceHz, frameMs / 1000))[0], codec.encode);
  const source = randomInt(2 ** 31);
  const listeners: ((frame: Int16Array) => void)[] = [];
  /** What to do at each coming frame in place of speaking. */
  const upcoming: (() => void)[] = [];
  const keysReceived = new Map<number, string>();
  const closed = once(socket, 'close');
  let open = true;
  let remotePort = 0;
  // Phones start numbering anywhere. Each new voice starts well behind the last, which is the hard case.
  let sequence = -100 * voiceHz;
  let framesSent = 0;
  let timer: NodeJS.Timeout;

  socket.on('message', (packet, { port }) => {
    // Asterisk may still be sending an ended call to this port.
    if (port !== remotePort) return;
    const [type, payload] = [packet[1] & 0x7f, packet.subarray(12)];
    if (type === keyType) keysReceived.set(packet.readUInt32BE(4), keys[payload[0]]);
    if (type !== codec.type || !listeners.length) return;
    const frame = new Int16Array(payload).map(codec.decode);
    for (const listener of listeners) listener(frame);
  });

  function send(type: number, frame: number, payload: Uint8Array, marked = false) {
    const header = Buffer.from([0x80, type | (marked ? 0x80 : 0), ...Array(10).fill(0)]);
    header.writeUInt16BE(++sequence & 0xffff, 2);
    header.writeUInt32BE((frame + 1) * frameSamples, 4);
    header.writeUInt32BE(source, 8);
    socket.send([header, payload], remotePort, '127.0.0.1');
  }

  const speak = () => send(codec.type, framesSent, voice);

  /** RFC 4733: every packet of a key carries its first frame's time, and the last is sent three times. */
  function sendKey(key: string, framesHeld: number, isLast: boolean) {
    const payload = Buffer.from([keys.indexOf(key), isLast ? 0x8a : 0x0a, 0, 0]);
    payload.writeUInt16BE((framesHeld + 1) * frameSamples, 2);
    for (let copy = 0; copy < (isLast ? 3 : 1); copy++) send(keyType, framesSent - framesHeld, payload, !framesHeld);
  }

  return {
    sdp: [
      'v=0',
      `o=- ${source} 1 IN IP4 127.0.0.1`,
      's=-',
      'c=IN IP4 127.0.0.1',
      't=0 0',
      `m=audio ${socket.address().port} RTP/AVP ${codec.type} ${keyType}`,
      `a=rtpmap:${codec.type} ${codec.name}/8000`,
      `a=rtpmap:${keyType} telephone-event/8000`,
      'a=sendrecv\r\n',
    ].join('\r\n'),
    start(remoteSdp: string) {
      if (timer || !open) return;
      remotePort = Number(/m=audio (\d+)/.exec(remoteSdp)[1]);
      const startedAt = performance.now();
      timer = setInterval(() => {
        for (; framesSent < (performance.now() - startedAt) / frameMs; framesSent++) (upcoming.shift() ?? speak)();
      }, frameMs);
    },
    onFrame: (listener: (frame: Int16Array) => void) => listeners.push(listener),
    digitsReceived: () => [...keysReceived.values()].join(''),
    async press(pressed: string, holdMs = 120) {
      const frames = Math.round(holdMs / frameMs);
      for (const key of pressed) {
        upcoming.push(...Array(framesBetweenKeys).fill(speak));
        for (let held = 0; held < frames; held++) upcoming.push(() => sendKey(key, held, held === frames - 1));
      }
      await Promise.race([closed, new Promise<void>((done) => upcoming.push(() => done(speak())))]);
    },
    close() {
      clearInterval(timer);
      if (open) socket.close();
      open = false;
    },
  };
}
