import { Badge } from '@/components/ui/badge';
import type { OpeningHours } from '@shared/schedule/opening-hours';
import { useHoursWording } from '@/hooks/use-hours-wording';

export function OpenBadge({ schedule }: { schedule: OpeningHours | null }) {
  const { text, tone } = useHoursWording().status(schedule);
  return <Badge dot tone={tone} label={text} />;
}
