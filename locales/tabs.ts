import { defineTexts } from '@/lib/i18n/define-texts';

export const tabTexts = defineTexts({
  Home: { en: 'Home', fi: 'Koti', sv: 'Hem' },
  Calls: { en: 'Calls', fi: 'Puhelut', sv: 'Samtal' },
  Log: { en: 'Log', fi: 'Loki', sv: 'Logg' },
  Reports: { en: 'Reports', fi: 'Raportit', sv: 'Rapporter' },
  Settings: { en: 'Settings', fi: 'Asetukset', sv: 'Inställningar' },
});
