import { useStore } from 'zustand';
import type { Phrases, Texts, Translate } from '@/lib/i18n/define-texts';
import { useServices } from './use-services';

export const useLanguage = () => useStore(useServices().preferences, (state) => state.language);

export const useTexts = <P extends Phrases>(texts: Texts<P>): Translate<P> => texts[useLanguage()];
