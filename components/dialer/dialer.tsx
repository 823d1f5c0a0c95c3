import { DisplayNumberField } from '@/components/settings/display-number';
import { cn } from '@/components/ui/cn';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { useFormat } from '@/hooks/use-format';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useLargeText } from '@/hooks/use-large-text';
import { useMe } from '@/hooks/use-me';
import { usePermission } from '@/hooks/use-permission';
import { usePlaceCall, type Callee } from '@/hooks/use-place-call';
import { useResourceList } from '@/hooks/use-resource';
import { useSideways } from '@/hooks/use-sideways';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { dialerTexts } from '@/locales/dialer';
import { displayNumberOf } from '@shared/phone/display-number';
import { dialledDigits } from '@shared/phone/phone-number';
import { useState } from 'react';
import { View } from 'react-native';
import { ContactPicker } from './contact-picker';
import { DialPad } from './dial-pad';
import type { NumberActions } from './number-row';
import type { PadStore } from './pad-store';
import { RecentPicker } from './recent-picker';

const sources = ['keypad', 'contacts', 'recent'] as const;

export function Dialer({ entry, onBack }: { entry: PadStore; onBack?: () => void }) {
  const t = useTexts(dialerTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const { member } = useMe();
  const microphone = usePermission('microphone');
  const numbers = useResourceList('numbers').data;
  const { placeCall, placing } = usePlaceCall();
  const [source, setSource] = useState<(typeof sources)[number]>('keypad');
  const [chosenId, setChosenId] = useState<string>();
  const largeText = useLargeText();
  const sideways = useSideways();
  const searching = useKeyboardShown() && source === 'contacts' && !sideways;
  const shown = displayNumberOf(numbers ?? [], chosenId ?? member.displayNumberId);

  const call = (callee: Callee) => placeCall(callee.to ? { ...callee, displayNumberId: shown?.id } : callee);
  const actions: NumberActions = {
    onCall: call,
    onPick(e164, name) {
      entry.setState({ digits: dialledDigits(f.phone(e164)), name }, true);
      setSource('keypad');
    },
  };

  const ownLine =
    microphone.state === 'denied' ? (
      <Notice
        tone="warning"
        icon="mic-off"
        title={t('microphoneDenied')}
        message={t('microphoneHint')}
        action={{ label: common('openSettings'), onPress: microphone.openSettings }}
      />
    ) : (
      <DisplayNumberField chosenId={shown?.id ?? null} onChange={setChosenId} />
    );

  return (
    <Screen scroll={false} title={t('title')} onBack={onBack}>
      <View className={cn('w-full flex-1 self-center', sideways ? 'flex-row' : 'max-w-[480px]')}>
        {/* With these in view, a small phone's keyboard would cover every match. */}
        <View className={cn('gap-3 px-4', searching ? 'h-0 overflow-hidden' : 'pt-3', sideways && 'w-80')}>
          <Segmented
            label={t('source')}
            options={sources.map((value) => ({ value, label: t(value) }))}
            value={source}
            onChange={setSource}
          />
          {!largeText && ownLine}
        </View>
        <View className="flex-1">
          {source === 'keypad' && (
            <DialPad entry={entry} busy={placing} onCall={(to) => call({ to })}>
              {largeText && ownLine}
            </DialPad>
          )}
          {source === 'contacts' && <ContactPicker {...actions} />}
          {source === 'recent' && <RecentPicker {...actions} />}
        </View>
      </View>
    </Screen>
  );
}
