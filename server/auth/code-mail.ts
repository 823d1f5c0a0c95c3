import type { Language } from '@shared/language';
import { codeLifetimeMin } from './codes';

export const codeMail = (code: string, language: Language) =>
  ({
    en: {
      subject: `${code} is your Luuri sign-in code`,
      text: `Your sign-in code is ${code}\n\nIt works once, for ${codeLifetimeMin} minutes. If you did not ask for it, you can ignore this message.\n`,
    },
    fi: {
      subject: `${code} on Luuri-kirjautumiskoodisi`,
      text: `Kirjautumiskoodisi on ${code}\n\nKoodi on kertakäyttöinen ja voimassa ${codeLifetimeMin} minuuttia. Jos et pyytänyt koodia, voit jättää tämän viestin huomiotta.\n`,
    },
    sv: {
      subject: `${code} är din inloggningskod till Luuri`,
      text: `Din inloggningskod är ${code}\n\nKoden kan användas en gång och gäller i ${codeLifetimeMin} minuter. Om du inte har bett om den kan du bortse från det här mejlet.\n`,
    },
  })[language];
