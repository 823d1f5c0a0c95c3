import { wavSeconds } from '@/server/audio/wav';
import { eventually, expectTalking } from '@/tests/scenarios/support/expectations';
import { describe, expect, test } from 'vitest';
import { anna, ben, outsider, startAdapter, startTalking } from './support/adapter';

describe.concurrent('the Asterisk adapter', () => {
  for (const ending of ['#', 'a hang-up', 'the time limit']) {
    test(`records a voicemail until ${ending}`, async (context) => {
      const { phones, telephony, perform, answeredCaller, expectEvent } = await startAdapter(context);
      const x = await answeredCaller();
      const record = {
        type: 'record_voicemail',
        lineId: x.lineId,
        recordingId: 'mail',
        maxSec: ending === 'the time limit' ? 3 : 60,
      };
      await perform(record);
      await perform(record);
      expect([await telephony.isRecording('mail'), await telephony.fetchRecording('mail')]).toEqual([true, null]);
      await phones.pass(1);
      if (ending === '#') await x.press('#');
      if (ending === 'a hang-up') await x.hangUp();
      await expectEvent({ type: 'recording_ended', recordingId: 'mail', failed: false });
      expect(await phones.voicesIn(await telephony.fetchRecording('mail'))).toEqual([outsider]);
      await perform(record);
      expect(await telephony.isRecording('mail')).toBe(false);
      await telephony.deleteRecording('mail');
      await telephony.deleteRecording('mail');
      expect(await telephony.fetchRecording('mail')).toBeNull();
    });
  }

  test('records a conversation without its pauses, and shows no recorder', async (context) => {
    const { phones, telephony, perform, answeredMember, expectEvent, x, a } = await startTalking(context);
    const b = await answeredMember(ben);
    const swap = async (leaving, joining) => {
      await perform({ type: 'leave_bridge', bridgeId: 'talk', lineId: leaving.lineId });
      await perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [joining.lineId] });
      await expectTalking(x, joining);
    };
    await perform({ type: 'record_conversation', lineId: x.lineId, recordingId: 'talk' });
    await perform({ type: 'record_conversation', lineId: x.lineId, recordingId: 'talk' });
    await perform({ type: 'set_recording_paused', recordingId: 'talk', paused: true });
    await swap(a, b);
    await swap(b, a);
    await perform({ type: 'set_recording_paused', recordingId: 'talk', paused: false });
    expect((await telephony.snapshot()).lines).toHaveLength(3);
    await phones.pass(1);
    await perform({ type: 'stop_recording', recordingId: 'talk' });
    await expectEvent({ type: 'recording_ended', recordingId: 'talk', failed: false });
    expect(await phones.voicesIn(await telephony.fetchRecording('talk'))).toEqual([outsider, anna]);
    await eventually(async () => expect((await phones.leftovers()).lines).toHaveLength(3));
  });

  for (const [codec, recorded] of [
    ['alaw', true],
    ['alaw', false],
    ['ulaw', false],
  ]) {
    test(`carries each new party's voice to and from a caller on ${codec}, recorded: ${recorded}`, async (context) => {
      const { phones, telephony, perform, answeredCaller, answeredMember, expectEvent } = await startAdapter(context, {
        codec,
        env: { SIP_CODEC: codec },
      });
      const [x, a, b] = [await answeredCaller(), await answeredMember(anna), await answeredMember(ben)];
      if (recorded) await perform({ type: 'record_conversation', lineId: x.lineId, recordingId: 'talk' });
      for (const [leaving, staying] of [
        [a, x],
        [x, b],
        [b, a],
        [a, x],
      ]) {
        await perform({ type: 'join_bridge', bridgeId: 'talk', lineIds: [leaving.lineId, staying.lineId], recorded });
        await expectTalking(leaving, staying);
        await perform({ type: 'leave_bridge', bridgeId: 'talk', lineId: leaving.lineId });
      }
      expect(x.sip.received.filter(({ status }) => !status)).toEqual([]);
      if (!recorded) return;
      await x.hangUp();
      await expectEvent({ type: 'recording_ended', recordingId: 'talk', failed: false });
      expect(await phones.voicesIn(await telephony.fetchRecording('talk'))).toEqual([outsider, anna, ben]);
    });
  }

  test('finishes a recording and leaves no recorder when the call ends with no server', async (context) => {
    const { phones, telephony, perform, x, a } = await startTalking(context);
    await perform({ type: 'record_conversation', lineId: x.lineId, recordingId: 'talk' });
    await telephony.disconnect();
    await phones.pass(2);
    await expectTalking(x, a);
    await Promise.all([x.hangUp(), a.hangUp()]);
    await eventually(async () => expect((await phones.leftovers()).lines).toEqual([]));
    expect(wavSeconds(await telephony.fetchRecording('talk'))).toBeGreaterThan(1);
  });
});
