import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { Backdrop } from './backdrop';
import { Button } from './button';
import { Overlay } from './overlay';
import { RowGroup } from './row-group';
import { SettingsRow } from './settings-row';
import { Text } from './text';
import { useScheme } from './theme-scope';

/** Shows the question that `useConfirm` asked. Mounted once. */
export function ConfirmDialog() {
  const t = useTexts(commonTexts);
  const scheme = useScheme();
  const { feedback } = useServices();
  const question = useStore(feedback.store, (state) => state.question);
  if (!question) return null;

  const { title, message, links, confirmLabel, cancelLabel, destructive, answer } = question;
  const cancel = () => answer(false);
  return (
    <Overlay label={title} scheme={scheme} onRequestClose={cancel}>
      <View className="flex-1 items-center justify-center px-5 py-12">
        <Backdrop onPress={cancel} />
        <View className="max-h-full w-full max-w-[400px] gap-5 rounded-3xl border border-border bg-surface p-5">
          <ScrollView contentContainerClassName="gap-2.5">
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            {links && (
              <RowGroup>
                {links.map(({ open, ...link }, index) => (
                  <SettingsRow
                    key={index}
                    {...link}
                    onPress={() => {
                      cancel();
                      open();
                    }}
                  />
                ))}
              </RowGroup>
            )}
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button
              variant="tinted"
              tone="muted"
              label={cancelLabel ?? t(confirmLabel ? 'cancel' : 'close')}
              onPress={cancel}
              className="grow"
            />
            {confirmLabel ? (
              <Button
                tone={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
                className="grow"
              />
            ) : null}
          </View>
        </View>
      </View>
    </Overlay>
  );
}
