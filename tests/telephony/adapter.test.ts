import {
  eventually,
  expectHearing,
  expectMessage,
  expectStatus,
  expectTalking,
} from '@/tests/scenarios/support/expectations';
import { describe, expect, test } from 'vitest';
import { anna, ben, company, outsider, saying, startAdapter, startTalking } from './support/adapter';

describe.concurrent('the Asterisk adapter', () => {
  test('reports a caller as the trunk spelled the call, and no number that was withheld', async (context) => {
    const { phones, nextArrival } = await startAdapter(context);
    for (const [call, arrival] of [
      [{}, { from: outsider, to: company }],
      [
        { spelled: '0401110000', to: '091234500' },
        { from: '0401110000', to: '091234500' },
      ],
      [
        { spelled: `${outsider};cpc=ordinary`, to: `${company};npdi` },
        { from: outsider, to: company },
      ],
      [{ headers: { Privacy: 'none' } }, { from: outsider }],
      [{ withheld: true }, { from: null }],
      [{ headers: { Privacy: 'header; id' } }, { from: null }],
      [{ spelled: 'anonymous' }, { from: null }],
      [{ to: `${company},1)&x` }, { to: `${company}1` }],
    ]) {
      await phones.dial({ from: outsider, to: company, ...call });
      expect(await nextArrival()).toMatchObject({ ...arrival, rangAt: expect.closeTo(Date.now(), -4.3) });
    }
  });

  test('refuses a caller with the SIP status of each reason', async (context) => {
    const { phones, nextArrival, perform } = await startAdapter(context);
    for (const [reason, status] of Object.entries({ busy: 486, congestion: 503, unknown_number: 404 })) {
      const x = await phones.dial({ from: outsider, to: company });
      await perform({ type: 'hang_up', lineId: (await nextArrival()).lineId, reason });
      await expectStatus(x, 'refused');
      expect(x.sip.statuses.at(-1)).toBe(status);
    }
    await phones.expectNothingLeft();
  });

  test('dials once however often it is told, and reports each step once', async (context) => {
    const { phones, dial, events, expectEvent } = await startAdapter(context);
    await dial('a', anna);
    await dial('a', anna);
    const a = await phones.nextRing(anna);
    await expectEvent({ type: 'line_ringing', lineId: 'a' });
    await a.pickUp();
    await a.press('1', { holdMs: 1700 });
    await a.press('1#');
    await expectEvent({ type: 'digit', lineId: 'a', digit: '#' });
    await a.hangUp();
    await expectEvent({ type: 'line_ended', lineId: 'a', cause: 'normal' });
    expect(events.map(({ type, digit }) => digit ?? type)).toEqual([
      'line_ringing',
      'line_answered',
      '1',
      '1',
      '#',
      'line_ended',
    ]);
    expect(phones.ringsAt(anna).map(({ callerId }) => callerId)).toEqual([company]);
  });

  test('says why a dialled line ended', async (context) => {
    const { phones, dial, expectEvent } = await startAdapter(context);
    const causes = {
      486: 'busy',
      603: 'declined',
      480: 'unreachable',
      404: 'unknown_number',
      503: 'network',
      403: 'network',
      180: 'no_answer',
    };
    for (const [status, cause] of Object.entries(causes)) {
      phones.setHandset(anna, (call) => call.respond(Number(status)));
      await dial(status, anna, 2);
      await expectEvent({ type: 'line_ended', lineId: status, cause });
    }
    await expect(dial('bad', '+358401&PJSIP/112')).rejects.toThrow('E.164');
    await phones.expectNothingLeft();
  });

  test('keeps a ring that a colleague took out of the missed calls', async (context) => {
    const { phones, dial, perform } = await startAdapter(context);
    await dial('a', anna);
    const a = await phones.nextRing(anna);
    await perform({ type: 'hang_up', lineId: 'a', reason: 'answered_elsewhere' });
    await expectStatus(a, 'ended');
    expect(a.sip.received.find(({ method }) => method === 'CANCEL').text).toContain('SIP;cause=200');
  });

  test('plays sounds in order and once, stops them, and tells a missing file from a hang-up', async (context) => {
    const { telephony, perform, answeredCaller, expectEvent, events, phones } = await startAdapter(context);
    const { lineId, ...x } = await answeredCaller();
    const play = (playbackId, ...sounds) => perform({ type: 'play', lineId, playbackId, sounds });
    await play('both', saying('One'), saying('Two'));
    await play('both', saying('One'), saying('Two'));
    await expectEvent({ type: 'playback_ended', lineId, playbackId: 'both', failed: false });

    await play('long', saying('Long for 60 s'), saying('Never'));
    await expectMessage(x, 'Long for 60 s');
    expect(await telephony.isPlaying('long')).toBe(true);
    await perform({ type: 'stop_playback', playbackId: 'long' });
    await expectHearing(x);
    expect(await telephony.isPlaying('long')).toBe(false);
    expect(x.messagesHeard()).toEqual(['One', 'Two', 'Long for 60 s']);

    await play('missing', { kind: 'file', file: 'gone.wav' });
    await expectEvent({ type: 'playback_ended', lineId, playbackId: 'missing', failed: true });

    await play('cut', saying('Cut for 60 s'));
    await expectMessage(x, 'Cut for 60 s');
    await x.hangUp();
    await expectEvent({ type: 'line_ended', lineId, cause: 'normal' });
    await phones.expectNothingLeft();
    expect(events.filter(({ failed }) => failed)).toHaveLength(1);
  });

  test('gives a line outside the bridge music or ringback, and the other silence', async (context) => {
    const { perform, x, a } = await startTalking(context);
    for (const background of ['music', 'ringback']) {
      await perform({ type: 'leave_bridge', bridgeId: 'talk', lineId: x.lineId });
      await perform({ type: 'start_background', lineId: x.lineId, background });
      await perform({ type: 'start_background', lineId: x.lineId, background });
      await Promise.all([expectHearing(x, background), expectHearing(a)]);
      await perform({ type: 'stop_background', lineId: x.lineId, background });
      await expectHearing(x);
      await perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [x.lineId, a.lineId] });
      await expectTalking(x, a);
    }
  });

  test('keeps the lines of a destroyed bridge, and can make it again', async (context) => {
    const { perform, telephony, x, a } = await startTalking(context);
    await perform({ type: 'destroy_bridge', bridgeId: 'talk' });
    await perform({ type: 'play', lineId: x.lineId, playbackId: 'after', sounds: [saying('After')] });
    await Promise.all([expectMessage(x, 'After'), expectHearing(a)]);
    expect((await telephony.snapshot()).bridges).toEqual([]);
    await perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [x.lineId, 'gone', a.lineId] });
    await expectTalking(x, a);
  });

  test('mutes one way, and sends digits to one party', async (context) => {
    const { perform, x, a } = await startTalking(context);
    await perform({ type: 'set_muted', lineId: a.lineId, muted: true });
    await Promise.all([expectHearing(x), expectHearing(a, x)]);
    await perform({ type: 'set_muted', lineId: a.lineId, muted: false });
    await expectTalking(x, a);
    await perform({ type: 'send_digits', lineId: x.lineId, digits: '110*#' });
    await eventually(() => expect(x.digitsReceived()).toBe('110*#'));
    expect(a.digitsReceived()).toBe('');
  });

  test('shows what exists, and keeps a line that was picked up while no server listened', async (context) => {
    const { phones, telephony, dial, connect, expectEvent, x, a } = await startTalking(context);
    await dial('b', ben);
    await expectEvent({ type: 'line_ringing', lineId: 'b' });
    const { lines, bridges, startedAt } = await telephony.snapshot();
    expect(startedAt).toBeLessThan(Date.now());
    expect(new Set(lines)).toEqual(
      new Set([
        { lineId: x.lineId, status: 'up', arrival: expect.objectContaining({ from: outsider, to: company }) },
        { lineId: a.lineId, status: 'up', arrival: null },
        { lineId: 'b', status: 'ringing', arrival: null },
      ]),
    );
    expect(bridges).toEqual([{ bridgeId: 'talk', lineIds: expect.arrayContaining([x.lineId, a.lineId]) }]);

    await telephony.disconnect();
    await phones.pass(1);
    await (await phones.nextRing(ben)).pickUp();
    await phones.pass(1);
    await connect();
    await expectEvent({ type: 'line_answered', lineId: 'b' });
  });

  test('does nothing with a command for what has gone', async (context) => {
    const { perform, phones } = await startAdapter(context);
    const ids = { lineId: 'gone', lineIds: ['gone'], bridgeId: 'gone', playbackId: 'gone', recordingId: 'gone' };
    const details = {
      reason: 'normal',
      sounds: [saying('One')],
      background: 'music',
      digits: '1',
      maxSec: 1,
      muted: true,
      paused: true,
    };
    for (const type of [
      ...['signal_ringing', 'answer', 'hang_up', 'play', 'stop_playback', 'start_background', 'stop_background'],
      ...[
        'leave_bridge',
        'join_bridge',
        'leave_bridge',
        'destroy_bridge',
        'destroy_bridge',
        'set_muted',
        'send_digits',
      ],
      ...['record_voicemail', 'record_conversation', 'set_recording_paused', 'stop_recording'],
    ]) {
      await expect(perform({ type, ...ids, ...details }), type).resolves.toBeUndefined();
    }
    await phones.expectNothingLeft();
  });

  test('notices an Asterisk that is frozen or gone, and connects again by itself', async (context) => {
    const { phones, telephony, link, answeredCaller } = await startAdapter(context);
    const expectLink = (state) => eventually(() => expect(link.at(-1)).toBe(state), 20_000);
    const { startedAt } = await telephony.snapshot();
    phones.asterisk.signal('SIGSTOP');
    await expectLink('disconnected');
    expect(await telephony.isReachable()).toBe(false);
    phones.asterisk.signal('SIGCONT');
    await expectLink('connected');
    await answeredCaller();

    await phones.asterisk.kill();
    await expectLink('disconnected');
    await phones.asterisk.start();
    await expectLink('connected');
    await answeredCaller();
    expect((await telephony.snapshot()).startedAt).toBeGreaterThan(startedAt);
  });
});
