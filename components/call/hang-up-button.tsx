import { IconButton } from '@/components/ui/icon-button';
import { useCallControl } from '@/hooks/use-call-control';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import { memo } from 'react';
import { useLowWindow } from './call-layout';

/** It has a request of its own, so that it works while another control still waits for its answer. */
export const HangUpButton = memo(function HangUpButton({ callId }: { callId: string }) {
  const t = useTexts(callTexts);
  const { control, acting } = useCallControl(callId);
  return (
    <IconButton
      variant="solid"
      tone="danger"
      size={useLowWindow() ? 60 : 72}
      icon="call-end"
      label={t('hangUp')}
      busy={acting !== null}
      disabled={!useOnline()}
      onPress={() => control('hangUp')}
      className="self-center"
    />
  );
});
