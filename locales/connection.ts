import { defineTexts } from '@/lib/i18n/define-texts';

export const connectionTexts = defineTexts({
  offline: {
    en: "Offline – calls can't be managed",
    fi: 'Ei yhteyttä – puheluita ei voi hallita',
    sv: 'Offline – samtal kan inte hanteras',
  },
  unreachable: {
    en: "Luuri can't be reached. Check your connection and try again.",
    fi: 'Luuriin ei saada yhteyttä. Tarkista verkkoyhteys ja yritä uudelleen.',
    sv: 'Det går inte att nå Luuri. Kontrollera anslutningen och försök igen.',
  },
  timeout: {
    en: 'The server took too long to answer. Try again.',
    fi: 'Palvelin ei vastannut ajoissa. Yritä uudelleen.',
    sv: 'Servern svarade inte i tid. Försök igen.',
  },
  signOutDelayed: {
    en: 'You are signed out. To stop call notifications, open Luuri once you are online.',
    fi: 'Kirjauduit ulos. Puheluilmoitukset loppuvat, kun avaat Luurin yhteyden palattua.',
    sv: 'Du är utloggad. Öppna Luuri när du är ansluten igen, så upphör samtalsaviseringarna.',
  },
  notLoaded: { en: "This couldn't be loaded", fi: 'Lataus ei onnistunut', sv: 'Det gick inte att läsa in' },
  stale: {
    en: 'May be out of date. Updated %{when}',
    fi: 'Ei ehkä ajan tasalla. Päivitetty %{when}',
    sv: 'Kan vara inaktuellt. Uppdaterat %{when}',
  },
  crashed: { en: 'Something went wrong', fi: 'Jokin meni vikaan', sv: 'Något gick fel' },
  crashedHelp: {
    en: "This screen couldn't be shown. Calls are not affected.",
    fi: 'Näkymää ei voitu näyttää. Tämä ei vaikuta puheluihin.',
    sv: 'Vyn kunde inte visas. Samtalen påverkas inte.',
  },
});
