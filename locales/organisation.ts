import { defineTexts } from '@/lib/i18n/define-texts';

export const organisationTexts = defineTexts({
  title: { en: 'Organisation', fi: 'Organisaatio', sv: 'Organisation' },
  timezone: { en: 'Timezone', fi: 'Aikavyöhyke', sv: 'Tidszon' },
  timezoneHint: {
    en: 'Opening hours, the log and reports follow it.',
    fi: 'Aukioloajat, loki ja raportit noudattavat sitä.',
    sv: 'Öppettider, logg och rapporter följer den.',
  },
  language: { en: 'Switchboard language', fi: 'Vaihteen kieli', sv: 'Växelns språk' },
  languageHint: {
    en: 'For its own prompts, and for new greetings.',
    fi: 'Vaihteen omien ilmoitusten ja uusien tervehdysten kieli.',
    sv: 'Gäller växelns egna meddelanden och nya hälsningar.',
  },
  incoming: { en: 'Incoming calls', fi: 'Saapuvat puhelut', sv: 'Inkommande samtal' },
  handsetShows: { en: 'Members’ handsets show', fi: 'Jäsenten puhelimissa näkyy', sv: 'Medlemmarnas telefoner visar' },
  company_number: {
    en: 'The dialled company number',
    fi: 'Numero, johon soitettiin',
    sv: 'Det uppringda företagsnumret',
  },
  caller_number: { en: 'The caller’s number', fi: 'Soittajan numero', sv: 'Uppringarens nummer' },
  handsetHint: {
    en: 'Choose the caller’s number only if your operator allows it.',
    fi: 'Valitse soittajan numero vain, jos operaattorisi sallii sen.',
    sv: 'Välj uppringarens nummer bara om din operatör tillåter det.',
  },
  outageNumber: { en: 'Outage number', fi: 'Varanumero', sv: 'Reservnummer' },
  outageHint: {
    en: 'Calls go straight to this phone if Luuri itself is down. Left empty, your operator’s own diversion applies.',
    fi: 'Puhelut ohjataan suoraan tähän puhelimeen, jos Luuri ei toimi. Jos jätät kentän tyhjäksi, käytetään operaattorin omaa soitonsiirtoa.',
    sv: 'Samtalen går direkt till den här telefonen om Luuri ligger nere. Lämnas fältet tomt gäller operatörens egen vidarekoppling.',
  },
  barred: { en: 'Call barring', fi: 'Soittorajoitukset', sv: 'Samtalsspärrar' },
  allowForeign: { en: 'Allow foreign numbers', fi: 'Salli ulkomaiset numerot', sv: 'Tillåt utländska nummer' },
  foreignHint: {
    en: 'For calls out, and as members’ mobile numbers.',
    fi: 'Koskee lähteviä puheluita ja jäsenten omia numeroita.',
    sv: 'Gäller utgående samtal och medlemmarnas mobilnummer.',
  },
  allowPremiumRate: { en: 'Allow premium-rate numbers', fi: 'Salli lisämaksulliset numerot', sv: 'Tillåt betalnummer' },
  premiumHint: {
    en: 'They can cost far more than ordinary calls.',
    fi: 'Ne voivat maksaa paljon tavallista puhelua enemmän.',
    sv: 'De kan kosta mycket mer än vanliga samtal.',
  },
  recordings: { en: 'Recordings', fi: 'Tallenteet', sv: 'Inspelningar' },
  retention: { en: 'Keep recordings', fi: 'Säilytysaika', sv: 'Lagringstid' },
  retentionHint: {
    en: 'Older recordings and voicemails are deleted. The log stays.',
    fi: 'Vanhemmat tallenteet ja vastaajaviestit poistetaan. Loki säilyy.',
    sv: 'Äldre inspelningar och röstmeddelanden raderas. Loggen finns kvar.',
  },
  untilDeleted: { en: 'Until deleted', fi: 'Toistaiseksi', sv: 'Tills vidare' },
  days: {
    en: { one: '1 day', other: '%{count} days' },
    fi: { one: '1 päivä', other: '%{count} päivää' },
    sv: { one: '1 dag', other: '%{count} dagar' },
  },
  retentionTitle: {
    en: 'Delete older recordings?',
    fi: 'Poistetaanko vanhemmat tallenteet?',
    sv: 'Vill du radera äldre inspelningar?',
  },
  retentionMessage: {
    en: 'Every recording and voicemail older than %{count} days will be deleted for good.',
    fi: 'Kaikki yli %{count} päivää vanhat tallenteet ja vastaajaviestit poistetaan pysyvästi.',
    sv: 'Alla inspelningar och röstmeddelanden som är äldre än %{count} dagar raderas för gott.',
  },
  retentionConfirm: { en: 'Save and delete', fi: 'Tallenna ja poista', sv: 'Spara och radera' },
});
