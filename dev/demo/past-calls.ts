import { callBacks, calls, recordings } from '@/drizzle/schema';
import { and, eq, inArray, like, lt, max } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { encodeWav, wavSeconds } from '../../server/audio/wav';
import { clearByAnswer, oweCallBack } from '../../server/call-backs/follow-calls';
import { recordingsOf } from '../../server/call-flow/holdings';
import { recordOf } from '../../server/call-flow/views';
import type { Queries } from '../../server/database/database';
import type { Services } from '../../server/services';
import type { SpokenVoices } from '../audio/spoken-voices';
import { loadCast } from '../history/load-cast';
import { seededRandom } from '../history/random';
import { simulateDay, type Cast, type SimulatedCall } from '../history/simulate-day';
import { storeCalls } from '../history/store-calls';
import { mixPassages } from '../phone-network/voices';

const seed = 'halla';
const historyDays = 31;

function audioOf({ call, leftVoicemail }: SimulatedCall, kind: string, cast: Cast, voices: SpokenVoices) {
  if (kind === 'voicemail') return leftVoicemail ? encodeWav(voices.voicemail(call.fromE164)) : null;
  const handler = cast.members.find(({ id }) => id === call.handler?.id);
  const sides = [
    voices.conversation('outsider', call.fromE164),
    voices.conversation('member', handler?.mobileNumber ?? null),
  ];
  return encodeWav(mixPassages([{ seconds: recordOf(call, call.startedAt).talkSec, voices: sides }]));
}

/** Fills the log up to yesterday: a month on the first run, and after that the days since the last one. */
export async function addPastCalls({ db, audio, clock }: Services, orgId: string, voices: SpokenVoices): Promise<void> {
  const cast = await loadCast(db, orgId, clock.now());
  const today = DateTime.fromMillis(clock.now(), { zone: cast.setup.organisation.timezone }).startOf('day');
  const isSimulated = and(eq(calls.orgId, orgId), like(calls.providerCallId, 'simulated-%'));
  const [newest] = await db
    .select({ at: max(calls.startedAt) })
    .from(calls)
    .where(isSimulated);

  async function storeAudio(tx: Queries, simulated: SimulatedCall) {
    const { id: callId, startedAt } = simulated.call;
    for (const { kind } of recordingsOf(simulated.call)) {
      const wav = audioOf(simulated, kind, cast, voices);
      if (!wav) continue;
      const [file, durationSec] = [await audio.files.save(orgId, wav), Math.round(wavSeconds(wav))];
      await tx.insert(recordings).values({ orgId, callId, kind, file, durationSec, startedAt: new Date(startedAt) });
      await tx
        .update(calls)
        .set(kind === 'voicemail' ? { hasVoicemail: true } : { hasRecording: true })
        .where(and(eq(calls.orgId, orgId), eq(calls.id, callId)));
    }
  }

  await db.transaction(async (tx) => {
    for (let daysAgo = historyDays; daysAgo > 0; daysAgo--) {
      const day = today.minus({ days: daysAgo });
      if (newest?.at && day.toJSDate() <= newest.at) continue;
      const date = day.toFormat('yyyy-MM-dd');
      const { between } = seededRandom(`${seed} calls on ${date}`);
      const simulated = simulateDay(cast, date, day.weekday <= 5 ? between(32, 54) : between(1, 4), seed);
      for (const call of await storeCalls(tx, simulated))
        await (call.answeredAt ? clearByAnswer : oweCallBack)(tx, call);
      for (const call of simulated) await storeAudio(tx, call);
    }

    // The firm has dealt with all but its last two working days.
    const dealtWithUntil = today.minus({ days: { 1: 4, 2: 4, 7: 3 }[today.weekday as number] ?? 2 }).toJSDate();
    const older = tx
      .select({ id: calls.id })
      .from(calls)
      .where(and(isSimulated, lt(calls.startedAt, dealtWithUntil)));
    await tx.delete(callBacks).where(and(eq(callBacks.orgId, orgId), inArray(callBacks.callId, older)));
  });
}
