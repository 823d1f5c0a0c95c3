import { createContext } from 'react';
import type { Phrases, Texts, Translate } from '@/lib/i18n/define-texts';
import type { Language } from '@shared/language';
import { useProvided } from './use-provided';

/** Nearly every part reads the language, and a context spares each of them a subscription. */
export const LanguageContext = createContext<Language | null>(null);

export const useLanguage = () => useProvided(LanguageContext);

export const useTexts = <P extends Phrases>(texts: Texts<P>): Translate<P> => texts[useLanguage()];
