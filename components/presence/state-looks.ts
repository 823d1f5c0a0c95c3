import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import type { MemberState } from '@shared/contracts/presence';

export const stateLooks: Record<MemberState, { tone: Tone; icon: IconName }> = {
  available: { tone: 'success', icon: 'check-circle' },
  busy: { tone: 'danger', icon: 'do-not-disturb-on' },
  away: { tone: 'warning', icon: 'watch-later' },
  off_duty: { tone: 'muted', icon: 'bedtime' },
  in_call: { tone: 'primary', icon: 'phone-in-talk' },
};
