import { defineTexts } from '@/lib/i18n/define-texts';

export const transferTexts = defineTexts({
  title: { en: 'Transfer call', fi: 'Siirrä puhelu', sv: 'Koppla samtalet' },
  forwardTitle: { en: 'Forward call', fi: 'Ohjaa puhelu', sv: 'Styr samtalet vidare' },
  mode: { en: 'Kind of transfer', fi: 'Siirtotapa', sv: 'Typ av koppling' },
  blind: { en: 'Blind', fi: 'Suora', sv: 'Direkt' },
  announced: { en: 'Announced', fi: 'Välipuhelu', sv: 'Med förfrågan' },
  blindHint: {
    en: 'The call goes over at once, and you are free.',
    fi: 'Puhelu siirtyy heti, ja sinä vapaudut.',
    sv: 'Samtalet kopplas direkt och du blir ledig.',
  },
  announcedHint: {
    en: 'You talk to your colleague first, while the caller holds.',
    fi: 'Puhut ensin kollegan kanssa, ja soittaja odottaa pidossa.',
    sv: 'Du talar med kollegan först, medan samtalet är parkerat.',
  },
  search: { en: 'Person or group', fi: 'Henkilö tai ryhmä', sv: 'Person eller grupp' },
  addNote: { en: 'Add a note', fi: 'Lisää saate', sv: 'Lägg till en kommentar' },
  note: { en: 'Note for your colleague', fi: 'Saate kollegalle', sv: 'Kommentar till kollegan' },
  availableCount: {
    en: '%{count} available',
    fi: '%{count} tavoitettavissa',
    sv: { one: '1 tillgänglig', other: '%{count} tillgängliga' },
  },
  nobodyAvailable: { en: 'Nobody available', fi: 'Ei ketään tavoitettavissa', sv: 'Ingen tillgänglig' },
  used: { en: '%{count}×', fi: '%{count}×', sv: '%{count}×' },
  noTargets: {
    en: 'There is nobody to transfer to yet. An administrator can add members.',
    fi: 'Puhelua ei voi vielä siirtää kenellekään. Pääkäyttäjä voi lisätä jäseniä.',
    sv: 'Det finns ingen att koppla till ännu. En administratör kan lägga till medlemmar.',
  },
  sent: { en: 'Call sent to %{name}', fi: 'Siirretty: %{name}', sv: 'Kopplat till %{name}' },

  consultation: { en: 'Announced transfer', fi: 'Siirto välipuhelulla', sv: 'Koppling med förfrågan' },
  agentHint: {
    en: 'Complete to hand the call over, or cancel to go back to the caller.',
    fi: 'Yhdistä, niin puhelu siirtyy kollegallesi. Jos peruutat, se jää sinulle.',
    sv: 'Slutför för att lämna över samtalet, eller avbryt för att ta tillbaka det.',
  },
  targetHint: {
    en: 'Accept to take the call over. If you decline, it stays with your colleague.',
    fi: 'Hyväksy, niin puhelu siirtyy sinulle. Jos hylkäät, se jää kollegallesi.',
    sv: 'Om du tar emot blir samtalet ditt. Annars stannar det hos kollegan.',
  },
  talking: { en: 'Talking with you', fi: 'Puhuu kanssasi', sv: 'Talar med dig' },
  held: { en: 'On hold', fi: 'Pidossa', sv: 'Parkerad' },
  ringing: { en: 'Ringing…', fi: 'Hälyttää…', sv: 'Ringer…' },
  withCaller: {
    en: 'With the caller; you are on hold',
    fi: 'Puhuu soittajalle, olet pidossa',
    sv: 'Talar med uppringaren medan du väntar',
  },
  withColleague: { en: 'With your colleague', fi: 'Puhuu kollegasi kanssa', sv: 'Talar med din kollega' },
  left: { en: 'Hung up', fi: 'Lopetti puhelun', sv: 'Har lagt på' },
  complete: { en: 'Complete', fi: 'Yhdistä', sv: 'Slutför' },
  cancel: { en: 'Cancel', fi: 'Peruuta', sv: 'Avbryt' },
  swap: { en: 'Swap', fi: 'Vuorottele', sv: 'Pendla' },
  accept: { en: 'Accept', fi: 'Hyväksy', sv: 'Ta emot' },
  decline: { en: 'Decline', fi: 'Hylkää', sv: 'Avvisa' },
});
