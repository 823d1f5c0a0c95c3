import { CountBadge } from '@/components/ui/badge';
import { useCallBackCount } from '@/hooks/use-call-backs';

export const CallBackBadge = () => <CountBadge count={useCallBackCount()} />;
