import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Keypad } from '@/components/ui/keypad';
import { useTexts } from '@/hooks/use-texts';
import { testCallTexts } from '@/locales/test-call';
import type { useTestCall } from './use-test-call';

/** What can happen next in the call. */
export function CallerControls({ call, busy, give, start, hangUp }: ReturnType<typeof useTestCall>) {
  const t = useTexts(testCallTexts);
  if (!call) return null;
  const { next } = call;
  const end = {
    compact: true,
    variant: 'tinted',
    tone: 'danger',
    icon: 'call-end',
    label: t('hangUp'),
    onPress: hangUp,
  } as const;

  if (next?.type === 'menu') {
    return (
      <View className="flex-row items-end justify-center gap-4">
        <Keypad
          size={44}
          onPress={give}
          keyState={(key) => (next.digits.includes(key) ? { tone: 'accent' } : undefined)}
        />
        <View className="max-w-44 flex-1 gap-3">
          <Button compact variant="tinted" tone="muted" label={t('wait')} onPress={() => give('wait')} />
          <Button {...end} />
        </View>
      </View>
    );
  }
  if (next) {
    return (
      <>
        <Button
          tone="success"
          icon="call"
          label={t('answer', { name: next.members[0]?.name ?? '' })}
          onPress={() => give('answer')}
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            variant="tinted"
            tone="muted"
            label={t('noAnswer')}
            onPress={() => give('no_answer')}
            className="grow"
          />
          <Button {...end} className="grow" />
        </View>
      </>
    );
  }
  return (
    <>
      <Button tone="success" icon="call" label={t('again')} busy={busy} onPress={() => start(call.request)} />
      <Button compact variant="plain" label={t('change')} onPress={hangUp} />
    </>
  );
}
