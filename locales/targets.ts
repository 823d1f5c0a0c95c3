import { defineTexts } from '@/lib/i18n/define-texts';

export const targetTexts = defineTexts({
  member: { en: 'Member', fi: 'Jäsen', sv: 'Medlem' },
  group: { en: 'Group', fi: 'Ryhmä', sv: 'Grupp' },
  menu: { en: 'Voice menu', fi: 'Äänivalikko', sv: 'Talmeny' },
  message: { en: 'Voice message', fi: 'Tiedote', sv: 'Talmeddelande' },
  schedule: { en: 'Schedule', fi: 'Aukioloajat', sv: 'Öppettider' },
  new_group: { en: 'New group', fi: 'Uusi ryhmä', sv: 'Ny grupp' },
  new_menu: { en: 'New voice menu', fi: 'Uusi äänivalikko', sv: 'Ny talmeny' },
  new_message: { en: 'New voice message', fi: 'Uusi tiedote', sv: 'Nytt talmeddelande' },
  new_schedule: { en: 'New schedule', fi: 'Uudet aukioloajat', sv: 'Nya öppettider' },
  edit: { en: 'Edit %{name}', fi: 'Muokkaa: %{name}', sv: 'Redigera %{name}' },
  unnamed: { en: 'Set, name not loaded', fi: 'Valittu, nimi ei latautunut', sv: 'Valt, namnet lästes inte in' },
  missingChoices: {
    en: "Choices couldn't be loaded",
    fi: 'Vaihtoehdot eivät latautuneet',
    sv: 'Alternativen lästes inte in',
  },
  available: {
    en: '%{available} of %{all} available',
    fi: '%{available}/%{all} tavoitettavissa',
    sv: '%{available} av %{all} tillgängliga',
  },
  noMembers: { en: 'No members', fi: 'Ei jäseniä', sv: 'Inga medlemmar' },
  members: {
    en: { one: '1 member', other: '%{count} members' },
    fi: { one: '1 jäsen', other: '%{count} jäsentä' },
    sv: { one: '1 medlem', other: '%{count} medlemmar' },
  },
  keys: {
    en: { one: '1 key', other: '%{count} keys' },
    fi: { one: '1 valinta', other: '%{count} valintaa' },
    sv: { one: '1 val', other: '%{count} val' },
  },
  takesVoicemail: { en: 'takes voicemail', fi: 'toimii vastaajana', sv: 'tar emot röstmeddelande' },
  isGreeting: { en: 'a menu’s greeting', fi: 'valikon tervehdys', sv: 'menyhälsning' },
  endsCall: { en: 'ends the call', fi: 'päättää puhelun', sv: 'avslutar samtalet' },
});
