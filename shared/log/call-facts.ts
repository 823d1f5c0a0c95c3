import type { CallOutcome, CallRecord } from '../contracts/call-records';

/** How an ended call turned out. One in which a person was connected is answered, however it ended. */
export function outcomeOf({ answeredAt, status }: Pick<CallRecord, 'answeredAt' | 'status'>): CallOutcome {
  if (answeredAt) return 'answered';
  return status === 'voicemail' || status === 'failed' ? status : 'missed';
}

/** The other party's number. Null when withheld, and between colleagues. */
export const outsideNumberOf = ({
  direction,
  fromE164,
  toE164,
}: Pick<CallRecord, 'direction' | 'fromE164' | 'toE164'>) =>
  ({ inbound: fromE164, outbound: toE164, internal: '' })[direction] || null;
