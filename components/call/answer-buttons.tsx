import type { Action } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useCallControl } from '@/hooks/use-call-control';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import { View } from 'react-native';
import { Shortcuts } from './shortcuts';

interface Props {
  callId: string;
  /** Answer has been tapped, and only the handset is awaited. */
  answered: boolean;
  /** Another sheet lies over these. */
  covered: boolean;
  forward?: Action;
}

const round = { caption: true, variant: 'solid', size: 72 } as const;

export function AnswerButtons({ callId, answered, covered, forward }: Props) {
  const t = useTexts(callTexts);
  const { control, acting } = useCallControl(callId);
  const action = (name: 'decline' | 'answer') => ({
    label: t(name),
    busy: acting === name,
    onPress: () => control(name),
  });
  return (
    <>
      <View className="flex-row justify-around">
        <IconButton {...round} {...action('decline')} tone="danger" icon="call-end" />
        <IconButton {...round} {...action('answer')} tone="success" icon="call" disabled={answered} />
      </View>
      <Shortcuts actions={{ A: action('answer'), ...(forward && { O: forward }) }} disabled={answered || covered} />
    </>
  );
}
