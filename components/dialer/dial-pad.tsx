import { cn } from '@/components/ui/cn';
import { IconButton } from '@/components/ui/icon-button';
import { flatKeyWidth, Keypad } from '@/components/ui/keypad';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { usePermission } from '@/hooks/use-permission';
import { useSideways } from '@/hooks/use-sideways';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useLanguage, useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { editEntry, formatEntry } from '@/lib/calls/pad-entry';
import { dialerTexts } from '@/locales/dialer';
import { isShortNumber, numberProblems, readPhoneNumber } from '@shared/phone/phone-number';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { ScrollView, TextInput, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { PadEntry, PadStore } from './pad-store';

interface Props {
  entry: PadStore;
  busy: boolean;
  onCall: (to: string) => unknown;
  /** Scrolls with the keys, under them. */
  children?: ReactNode;
}

/** The header and the selectors, until the pad has been measured. */
const usualHeightAbove = 218;

const statusLineHeight = 18;

/** Five rows of keys share what the entry and the gaps leave over. */
function keysFor(room: number) {
  const round = Math.min(80, Math.floor((room - 162) / 5));
  return round > 56
    ? { size: round, flat: false }
    : { size: Math.max(44, Math.min(56, Math.floor((room - 100) / 5))), flat: true };
}

export function DialPad({ entry, busy, onCall, children }: Props) {
  const { digits, name, problem } = useStore(entry);
  const t = useTexts(dialerTexts);
  const language = useLanguage();
  const { country } = useMe().organisation;
  const colors = useColors();
  const online = useOnline();
  const microphone = usePermission('microphone');
  const { width, height } = useWindowDimensions();
  const sideways = useSideways();
  const [room, setRoom] = useState(height - usualHeightAbove);
  const [statusHeight, setStatusHeight] = useState(statusLineHeight);
  const { size, flat } = keysFor(room - (statusHeight - statusLineHeight));
  const text = formatEntry(digits, country);
  const short = isShortNumber(digits);
  const canCall = short || (digits !== '' && online && microphone.state !== 'denied');
  const enter = (changed: PadEntry) => entry.setState(changed, true);
  const edit = (edited: string) => enter({ digits: editEntry(digits, edited, country) });
  const press = useStableCallback((key: string) => edit(text + key));
  const pressLong = useStableCallback((key: string) => press(key === '0' ? '+' : key));

  async function paste() {
    const copied = await getStringAsync().catch(() => '');
    if (/\d/.test(copied)) enter({ digits: editEntry('', copied, country) });
    else enter({ digits, problem: t('nothingToPaste') });
  }

  function call() {
    const reading = readPhoneNumber(digits, country);
    if (!short && reading.problem) enter({ digits, problem: numberProblems[reading.problem][language] });
    else if (canCall) onCall(digits);
  }

  return (
    <View
      // A screen that lies behind another has no height.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
      className={cn('flex-1 justify-center', flat ? 'gap-1 pb-1' : 'gap-3 pb-3')}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName={cn('px-4', flat ? 'gap-1' : 'gap-3')}
      >
        <View>
          <TextInput
            aria-label={t('number')}
            aria-invalid={Boolean(problem)}
            placeholder={t('number')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={edit}
            onSubmitEditing={call}
            inputMode="none"
            showSoftInputOnFocus={false}
            autoComplete="off"
            autoFocus={useWide()}
            allowFontScaling={false}
            className={cn('py-0 text-center font-light text-foreground web:outline-none', flat ? 'h-11' : 'h-14')}
            style={{
              fontSize: text ? Math.min(36, (Math.min(sideways ? width / 2 : width, 480) * 1.45) / text.length) : 22,
            }}
          />
          <Text
            role="status"
            variant="detail"
            tone={problem ? 'danger' : 'primary'}
            maxFontSizeMultiplier={pinnedTextScale}
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setStatusHeight(layout.height)}
            className="text-center"
            style={{ minHeight: statusLineHeight }}
          >
            {problem ?? name ?? (short ? t('shortNumber') : '')}
          </Text>
        </View>
        <Keypad letters={!flat} flat={flat} size={size} onPress={press} onLongPress={pressLong} />
        {children}
      </ScrollView>
      <View
        className="flex-row items-center justify-between self-center"
        style={{ width: (flat ? flatKeyWidth : size) * 3 + 24 }}
      >
        <IconButton icon="content-paste" tone="muted" label={t('paste')} onPress={paste} className="flex-1" />
        <IconButton
          icon="call"
          variant="solid"
          tone="success"
          size={Math.min(72, size + 4)}
          label={t('call')}
          busy={busy}
          disabled={!canCall}
          onPress={call}
          className="mx-3"
        />
        <IconButton
          icon="backspace"
          tone="muted"
          label={t('erase')}
          disabled={!digits}
          onPress={() => enter({ digits: digits.slice(0, -1) })}
          onLongPress={() => enter({ digits: '' })}
          className="flex-1"
        />
      </View>
    </View>
  );
}
