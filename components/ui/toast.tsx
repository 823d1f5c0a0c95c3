import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/use-services';
import { Icon } from './icon';
import { noticeIcons } from './notice';
import { Text } from './text';
import { ThemeScope, useScheme } from './theme-scope';

/** Every layer has one, and the topmost shows the message. It takes no presses from what lies under it. */
export function Toast({ layer }: { layer?: string }) {
  const { feedback } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const toast = useStore(feedback.store, (state) => (state.layers.at(-1) === layer ? state.toast : null));
  const callScreenInView = useStore(feedback.store, (state) => state.callScreenInView);
  // A call's controls fill the lower half of the screen.
  const place = useScheme() === 'call' || callScreenInView ? { top: top + 8 } : { bottom: bottom + 88 };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTime = setTimeout(feedback.hideToast, 2500 + toast.message.length * 50);
    return () => clearTimeout(readingTime);
  }, [feedback, toast]);

  return (
    <View role="status" className="absolute inset-x-4 items-center" style={{ ...place, pointerEvents: 'none' }}>
      {toast && (
        <ThemeScope
          scheme="call"
          className="max-w-full flex-none flex-row items-center gap-2.5 rounded-[14px] border border-outline bg-raised px-4 py-3"
        >
          <Icon name={noticeIcons[toast.tone]} tone={toast.tone} />
          <Text className="max-w-[440px] shrink">{toast.message}</Text>
        </ThemeScope>
      )}
    </View>
  );
}
