import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Appearance, KeyboardAvoidingView, Platform } from 'react-native';
import { useStore } from 'zustand';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useServices } from '@/hooks/use-services';
import { LanguageContext } from '@/hooks/use-texts';
import { useThemePreference } from '@/hooks/use-theme-preference';
import { palettes } from '@/theme.config';

const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

function watchSystemScheme(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Applies the theme and the language, also to what the system draws: keyboards, pickers and scroll bars. */
export function AppTheme({ children }: { children: ReactNode }) {
  const language = useStore(useServices().preferences, (state) => state.language);
  const [preference] = useThemePreference();
  // Not useColorScheme: on the web it waits for an event, which Chromium drops if a render read the value first.
  const ofSystem = useSyncExternalStore(watchSystemScheme, systemScheme);
  const scheme = preference === 'system' ? ofSystem : preference;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
    if (Platform.OS !== 'web') return Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language;
  }, [language, preference, scheme]);

  return (
    <ThemeScope scheme={scheme} className="bg-background">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <LanguageContext value={language}>{children}</LanguageContext>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}
