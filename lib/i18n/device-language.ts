import { getLocales } from 'expo-localization';
import { languages, type Language } from '@shared/language';

/** The first of the device's preferred languages that Luuri speaks. */
export const deviceLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => languages.filter((language) => language === languageCode))[0] ?? 'en';
