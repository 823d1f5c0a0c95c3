import { Keypad } from '@/components/ui/keypad';
import { Sheet } from '@/components/ui/sheet';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { useKeyPresses } from '@/hooks/use-key-presses';
import { useServices } from '@/hooks/use-services';
import { useSideways } from '@/hooks/use-sideways';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import { callEndpoints } from '@shared/contracts/live-calls';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useLowWindow } from './call-layout';

/** Keys for the far end's menus. */
export function ToneSheet({ callId, onClose }: { callId: string; onClose: () => void }) {
  const t = useTexts(callTexts);
  const { api } = useServices();
  const low = useLowWindow();
  const sideways = useSideways();
  const [sent, setSent] = useState('');
  const { mutate: send } = useMutation({
    // The scope sends quick presses one after another, in the order in which they were made.
    scope: { id: callId },
    mutationFn: (digits: string) => api.call(callEndpoints.sendDigits, { id: callId, body: { digits } }),
    onSuccess: (_call, digit) => setSent((before) => (before + digit).slice(-14)),
  });
  useKeyPresses(({ key, altKey }) => !altKey && /^[\d*#]$/.test(key) && send(key));

  return (
    <Sheet dark title={t('keypad')} onClose={onClose}>
      <View className="min-h-9 justify-center">
        <Text
          tabular
          variant={sent ? 'display' : 'detail'}
          maxFontSizeMultiplier={pinnedTextScale}
          className="text-center"
        >
          {sent || t('keypadHint')}
        </Text>
      </View>
      <Keypad flat={sideways} size={sideways ? 44 : low ? 60 : 76} onPress={(key) => send(key)} />
    </Sheet>
  );
}
