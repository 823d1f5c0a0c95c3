import { CallDetail } from '@/components/call-detail/call-detail';
import { useNavigate, useParams } from '@/hooks/use-navigate';

export function CallDetailScreen() {
  const { id } = useParams('CallDetail');
  const { open, back } = useNavigate();
  return <CallDetail key={id} id={id} onOpen={(other) => open('CallDetail', { id: other })} onClose={back} />;
}
