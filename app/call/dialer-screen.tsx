import { Dialer } from '@/components/dialer/dialer';
import { createPadStore } from '@/components/dialer/pad-store';
import { useNavigate } from '@/hooks/use-navigate';
import { useState } from 'react';

export function DialerScreen() {
  const [entry] = useState(createPadStore);
  return <Dialer entry={entry} onBack={useNavigate().back} />;
}
