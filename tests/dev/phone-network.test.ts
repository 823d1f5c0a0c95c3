import { standInConverter } from '@/dev/audio/converter';
import { standInSpeech } from '@/dev/audio/speech';
import { createPhoneNetwork } from '@/dev/phone-network/phone-network';
import { decodeWav } from '@/server/audio/wav';
import { expect, onTestFinished, test } from 'vitest';
import { startAudio } from '../audio/audio-server';
import { passTime } from '../scenarios/support/settle';
import { framesOf, hasTone, tone } from '../scenarios/support/tones';

const [company, outsider, member] = ['+35891234567', '+358501112222', '+358403334444'];
const voices = { [outsider]: 800, [member]: 1200 };

async function connectedNetwork() {
  const { audio, clock } = await startAudio(standInSpeech, standInConverter);
  const network = createPhoneNetwork(clock, { voiceOf: (line) => tone(voices[line.number], 1) });
  onTestFinished(network.stop);
  const telephony = network.telephony(audio.soundUrl);
  const events = [];
  const listener = {
    connected: () => events.push({ type: 'connected' }),
    disconnected: () => events.push({ type: 'disconnected' }),
    arrived: (arrival) => events.push({ type: 'arrived', ...arrival }),
    reported: (event) => events.push(event),
  };
  telephony.connect(listener);
  const caller = network.call({ from: outsider, to: company });
  await telephony.perform({ type: 'answer', lineId: caller.id });
  const pass = (seconds) => passTime(clock, seconds, network.idle);
  const newEvents = () => network.idle().then(() => events.splice(0));
  expect(await newEvents()).toMatchObject([{ type: 'connected' }, { type: 'arrived', from: outsider }]);
  return { network, telephony, listener, caller, pass, newEvents };
}

test('a playback ends when its audio does, and fails when its file is missing', async () => {
  const { telephony, caller, pass, newEvents } = await connectedNetwork();
  const play = (playbackId, sound) =>
    telephony.perform({ type: 'play', lineId: caller.id, playbackId, sounds: [sound] });
  await play('long', { kind: 'speech', text: 'One moment, please. '.repeat(20), language: 'en' });
  await play('missing', { kind: 'file', file: 'org/gone.wav' });
  await pass(15);
  expect(await newEvents()).toEqual([]);
  await pass(45);
  expect(await newEvents()).toMatchObject([
    { playbackId: 'long', failed: false },
    { playbackId: 'missing', failed: true },
  ]);
});

test('while the link is down commands fail and events are lost', async () => {
  const { network, telephony, caller, newEvents } = await connectedNetwork();
  network.dropLink();
  await expect(telephony.snapshot()).rejects.toThrow();
  network.hangUp(caller);
  network.restoreLink();
  expect(await newEvents()).toEqual([{ type: 'disconnected' }, { type: 'connected' }]);
  expect((await telephony.snapshot()).lines).toEqual([]);
});

test('lines outlive a server, and a new caller waits for the next one', async () => {
  const { network, telephony, listener, caller, newEvents } = await connectedNetwork();
  await telephony.disconnect();
  const second = network.call({ from: null, to: company });
  expect(network.hears(second).background).toBe('ringback');
  telephony.connect(listener);
  expect(await newEvents()).toMatchObject([{ type: 'connected' }, { type: 'arrived', lineId: second.id }]);
  expect(caller.status).toBe('up');
});

test('with no server for 15 s, a caller is put through to the outage number', async () => {
  const { network, telephony, pass } = await connectedNetwork();
  await telephony.setOutageNumbers(new Map([[company, member]]));
  await telephony.disconnect();
  const caller = network.call({ from: outsider, to: company });
  await pass(15);
  network.pickUp(network.lineOf(member));
  expect(network.hears(caller).voices).toMatchObject([{ number: member }]);
});

test('a restart of the phone system ends its calls and shows in the snapshot', async () => {
  const { network, telephony, caller, pass } = await connectedNetwork();
  network.stop();
  expect([caller.status, await telephony.isReachable()]).toEqual(['ended', false]);
  await pass(1);
  network.start();
  expect((await telephony.snapshot()).startedAt).toBeGreaterThan(caller.startedAt);
});

test('a recording has each voice for as long as it was heard, and leaves out a pause', async () => {
  const { network, telephony, caller, pass } = await connectedNetwork();
  const thenPass = (command, seconds) => telephony.perform(command).then(() => pass(seconds));
  await telephony.perform({ type: 'dial', lineId: 'leg', to: member, callerId: company, timeoutSec: 20 });
  network.pickUp(network.lineOf(member));
  await telephony.perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [caller.id, 'leg'] });
  await thenPass({ type: 'record_conversation', lineId: caller.id, recordingId: 'tape' }, 60);
  await thenPass({ type: 'set_recording_paused', recordingId: 'tape', paused: true }, 300);
  await telephony.perform({ type: 'set_muted', lineId: 'leg', muted: true });
  await thenPass({ type: 'set_recording_paused', recordingId: 'tape', paused: false }, 60);
  expect(await telephony.fetchRecording('tape')).toBeNull();
  network.hangUp(caller);

  const frames = framesOf(decodeWav(await telephony.fetchRecording('tape')).samples);
  const minutesOf = (number) => Math.round(frames.filter((frame) => hasTone(frame, voices[number])).length / 3000);
  expect([minutesOf(outsider), minutesOf(member)]).toEqual([2, 1]);
  expect(network.lineOf(member).status).toBe('up');
});
