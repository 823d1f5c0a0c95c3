import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import type { ReferenceType } from '@shared/routing/references';

export const targetLooks: Record<ReferenceType | 'number', { icon: IconName; tone: Tone }> = {
  number: { icon: 'call', tone: 'primary' },
  member: { icon: 'person', tone: 'primary' },
  group: { icon: 'groups', tone: 'success' },
  menu: { icon: 'dialpad', tone: 'accent' },
  message: { icon: 'graphic-eq', tone: 'warning' },
  schedule: { icon: 'schedule', tone: 'muted' },
};
