import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import type { CallDirection, CallOutcome, CallRecord } from '@shared/contracts/call-records';
import { outcomeOf } from '@shared/log/call-facts';

export const directionIcons: Record<CallDirection, IconName> = {
  inbound: 'call-received',
  outbound: 'call-made',
  internal: 'swap-horiz',
};

export const outcomeLooks: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  answered: { icon: 'call', tone: 'success' },
  missed: { icon: 'call-missed', tone: 'danger' },
  voicemail: { icon: 'voicemail', tone: 'warning' },
  failed: { icon: 'error-outline', tone: 'danger' },
};

interface CallLook {
  icon: IconName;
  tone: Tone;
  /** A key of `logTexts`. */
  status: CallOutcome | 'noAnswer' | 'inProgress';
}

/** Red is kept for callers who were let down, so a dialled call that got no answer is grey. */
export function lookOf(call: CallRecord): CallLook {
  const icon = directionIcons[call.direction];
  const status = outcomeOf(call);
  const inbound = call.direction === 'inbound';
  if (!call.endedAt) return { icon, tone: 'primary', status: 'inProgress' };
  if (status === 'answered') return { icon, tone: inbound ? 'success' : 'primary', status };
  if (inbound) return { ...outcomeLooks[status], status };
  return { icon, tone: 'muted', status: status === 'failed' ? status : 'noAnswer' };
}
