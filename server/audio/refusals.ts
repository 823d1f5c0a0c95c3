import { limits } from '@shared/limits';
import { Refusal } from '../http/refusal';

const minutes = limits.messageSec / 60;

export const audioRefusals = {
  empty: () =>
    new Refusal(400, 'audio_empty', {
      en: 'The recording is empty. Record it again.',
      fi: 'Äänite on tyhjä. Äänitä se uudelleen.',
      sv: 'Inspelningen är tom. Spela in den på nytt.',
    }),
  broken: () =>
    new Refusal(400, 'audio_broken', {
      en: 'The file is damaged or is not audio. Record it again, or use an M4A, MP3, WAV or WebM file.',
      fi: 'Tiedosto on vioittunut tai se ei ole äänitiedosto. Äänitä uudelleen tai käytä M4A-, MP3-, WAV- tai WebM-tiedostoa.',
      sv: 'Filen är skadad eller är inte en ljudfil. Spela in på nytt eller använd en M4A-, MP3-, WAV- eller WebM-fil.',
    }),
  silent: () =>
    new Refusal(400, 'audio_silent', {
      en: 'The recording is silent. Check the microphone and record it again.',
      fi: 'Äänitteestä ei kuulu mitään. Tarkista mikrofoni ja äänitä uudelleen.',
      sv: 'Inspelningen är tyst. Kontrollera mikrofonen och spela in på nytt.',
    }),
  nothingToSay: () =>
    new Refusal(400, 'audio_silent', {
      en: 'The text has no words to speak.',
      fi: 'Tekstissä ei ole luettavia sanoja.',
      sv: 'Texten innehåller inga ord att läsa upp.',
    }),
  tooLong: () =>
    new Refusal(400, 'audio_too_long', {
      en: `The message is longer than ${minutes} minutes. Make it shorter.`,
      fi: `Tiedote kestää yli ${minutes} minuuttia. Lyhennä sitä.`,
      sv: `Meddelandet är längre än ${minutes} minuter. Korta ner det.`,
    }),
  gone: () =>
    new Refusal(404, 'audio_gone', {
      en: 'The audio has been removed, or its link has expired.',
      fi: 'Äänite on poistettu tai sen linkki on vanhentunut.',
      sv: 'Ljudet har tagits bort eller så har länken gått ut.',
    }),
};
