import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import type { Standing } from '@/lib/presence/standing';

export const stateLooks: Record<Standing, { tone: Tone; icon: IconName }> = {
  available: { tone: 'success', icon: 'check-circle' },
  busy: { tone: 'danger', icon: 'do-not-disturb-on' },
  away: { tone: 'warning', icon: 'watch-later' },
  off_duty: { tone: 'muted', icon: 'bedtime' },
  in_call: { tone: 'primary', icon: 'phone-in-talk' },
  noMobile: { tone: 'muted', icon: 'phone-disabled' },
  noLicence: { tone: 'muted', icon: 'key-off' },
};
