import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { deviceLanguage } from '@/lib/i18n/device-language';

const themeKey = 'luuri.theme';
export const themes = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof themes)[number];

/** The theme is kept on the device. The language is the member's, and the device's until they have chosen one. */
export async function loadPreferences() {
  const saved = await AsyncStorage.getItem(themeKey).catch(() => null);
  const store = createStore(() => ({
    theme: themes.find((theme) => theme === saved) ?? 'system',
    language: deviceLanguage(),
  }));
  store.subscribe(({ theme }, before) => {
    if (theme !== before.theme) void AsyncStorage.setItem(themeKey, theme);
  });
  return store;
}
