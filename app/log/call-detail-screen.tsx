import { StackActions, useNavigation } from '@react-navigation/native';
import { CallDetail } from '@/components/call-detail/call-detail';
import { useNavigate, useParams } from '@/hooks/use-navigate';

export function CallDetailScreen() {
  const { id } = useParams('CallDetail');
  const { back } = useNavigate();
  const { dispatch } = useNavigation();
  return (
    <CallDetail
      key={id}
      id={id}
      onOpen={(other) => dispatch(StackActions.push('CallDetail', { id: other }))}
      onClose={back}
    />
  );
}
