import type { LineEvent } from '@/server/call-flow/lines';
import { startAsteriskWorld } from '@/tests/scenarios/support/asterisk-world';
import { eventually, expectStatus, expectTalking } from '@/tests/scenarios/support/expectations';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from 'vitest';

export const company = '+35891234500';
export const [outsider, anna, ben] = ['+358401110000', '+358502220001', '+358502220002'];

export const saying = (text: string) => ({ kind: 'speech', text, language: 'en' });

/** Serves spoken sounds. Any other is missing. */
async function serveSounds(speech) {
  const server = createServer(async (request, response) => {
    const text = new URLSearchParams(request.url.split('?')[1]).get('text');
    if (!text) return response.writeHead(404).end();
    response.writeHead(200, { 'content-type': 'audio/wav' }).end(await speech.speak(text));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const urlOf = ({ text = '' }) => `http://127.0.0.1:${server.address().port}/sound.wav?text=${encodeURI(text)}`;
  return { urlOf, close: () => server.close() };
}

/** The adapter alone on a real Asterisk, with the test in the switchboard's place. */
export async function startAdapter({ onTestFinished }, options = {}) {
  const phones = await startAsteriskWorld(options);
  const sounds = await serveSounds(phones.speech);
  const telephony = phones.telephony(sounds.urlOf);
  const [arrivals, events, link] = [[], [], []];
  onTestFinished(async () => {
    await telephony.disconnect();
    await phones.close();
    sounds.close();
  });

  async function connect() {
    link.length = 0;
    telephony.connect({
      connected: () => link.push('connected'),
      disconnected: () => link.push('disconnected'),
      arrived: (arrival) => arrivals.push(arrival),
      reported: (event) => events.push(event),
    });
    await eventually(() => expect(link).toContain('connected'));
  }

  const expectEvent = (event: LineEvent) => eventually(() => expect(events).toContainEqual(event));
  const nextArrival = () => eventually(() => arrivals.shift() ?? expect.fail('No call arrived'));
  const dial = (lineId: string, to: string, timeoutSec = 30) =>
    telephony.perform({ type: 'dial', lineId, to, callerId: company, timeoutSec });

  await connect();
  return {
    phones,
    telephony,
    perform: telephony.perform,
    arrivals,
    events,
    link,
    connect,
    expectEvent,
    nextArrival,
    dial,
    async answeredCaller() {
      const line = await phones.dial({ from: outsider, to: company });
      const { lineId } = await nextArrival();
      await telephony.perform({ type: 'answer', lineId });
      await expectStatus(line, 'up');
      return { ...line, lineId };
    },
    async answeredMember(number: string) {
      const lineId = `line:${number}`;
      await dial(lineId, number);
      const line = await phones.nextRing(number);
      await line.pickUp();
      await expectEvent({ type: 'line_answered', lineId });
      return { ...line, lineId };
    },
  };
}

export async function startTalking(context) {
  const adapter = await startAdapter(context);
  const [x, a] = [await adapter.answeredCaller(), await adapter.answeredMember(anna)];
  await adapter.perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [x.lineId, a.lineId] });
  await expectTalking(x, a);
  return { ...adapter, x, a };
}
