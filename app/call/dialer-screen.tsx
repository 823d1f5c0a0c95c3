import { Dialer } from '@/components/dialer/dialer';
import { useNavigate } from '@/hooks/use-navigate';

export const DialerScreen = () => <Dialer onBack={useNavigate().back} />;
