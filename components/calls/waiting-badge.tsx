import { CountBadge } from '@/components/ui/badge';
import { useLiveCallCounts } from '@/hooks/use-live-calls';

export const WaitingBadge = () => <CountBadge count={useLiveCallCounts().waiting} tone="success" />;
