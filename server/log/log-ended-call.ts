import { callParts } from '@/drizzle/schema';
import { clearByAnswer, oweCallBack } from '../call-backs/follow-calls';
import type { Queries } from '../database/database';
import type { Services } from '../services';
import type { EndedCall } from '../switchboard/hooks';
import { renameIfSavedMeanwhile } from './caller-names';

/** So that a member's figure in a report counts the same calls as the Log's member filter finds. */
async function creditConsulted(tx: Queries, { call, parts }: EndedCall) {
  const consulted = call.memberIds.filter((memberId) => !parts.some((part) => part.memberId === memberId));
  if (consulted.length === 0) return;
  const part = { callId: call.id, orgId: call.orgId, startedAt: new Date(call.startedAt), talkSec: 0 };
  await tx
    .insert(callParts)
    .values(consulted.map((memberId) => ({ ...part, memberId })))
    .onConflictDoNothing();
}

/** What follows from a call's end, once its row, timeline and parts are written in `tx`. */
async function logEndedCall(tx: Queries, ended: EndedCall): Promise<void> {
  if (ended.call.answeredAt) {
    await creditConsulted(tx, ended);
    await clearByAnswer(tx, ended.call);
  } else {
    await oweCallBack(tx, ended.call);
  }
  await renameIfSavedMeanwhile(tx, ended);
}

export const callLogging = ({ db, switchboard }: Services) =>
  switchboard.join({ callEnded: logEndedCall, callAnswered: (call) => clearByAnswer(db, call) });
