import { CountBadge } from '@/components/ui/badge';
import { useLiveCallCounts } from '@/hooks/use-live-calls';
import { useOnline } from '@/hooks/use-online';

export function WaitingBadge() {
  const { waiting } = useLiveCallCounts();
  return useOnline() && <CountBadge count={waiting} tone="success" />;
}
