import { defineTexts } from '@/lib/i18n/define-texts';
import { reportWording } from '@shared/log/report-wording';

export const reportTexts = defineTexts({
  ...reportWording,
  title: { en: 'Reports', fi: 'Raportit', sv: 'Rapporter' },
  shareCsv: { en: 'Share CSV', fi: 'Jaa CSV', sv: 'Dela CSV' },
  downloadCsv: { en: 'Download CSV', fi: 'Lataa CSV', sv: 'Ladda ner CSV' },
  empty: {
    en: 'No calls in this period. The figures fill in as calls end.',
    fi: 'Ajanjaksolla ei ole puheluita. Luvut päivittyvät, kun puheluita päättyy.',
    sv: 'Inga samtal under perioden. Siffrorna fylls på när samtal avslutas.',
  },
  comparedWith: {
    en: 'Compared with %{period}.',
    fi: 'Vertailujakso on %{period}.',
    sv: 'Jämfört med %{period}.',
  },
  comparedUntil: {
    en: 'Compared with %{period}, up to %{time}.',
    fi: 'Vertailujakso on %{period} klo %{time} asti.',
    sv: 'Jämfört med %{period} fram till kl. %{time}.',
  },
  noChange: { en: 'No change', fi: 'Ei muutosta', sv: 'Oförändrat' },
  points: { en: '%{value} pts', fi: '%{value} %-yks.', sv: '%{value} p.e.' },
  byHour: { en: 'Incoming calls by hour', fi: 'Saapuneet puhelut tunneittain', sv: 'Inkommande samtal per timme' },
  allDay: { en: 'All hours', fi: 'Kaikki tunnit', sv: 'Alla timmar' },
  chartHint: { en: 'Choose a bar for its hour', fi: 'Valitse pylväs', sv: 'Välj en stapel' },
  unanswered: {
    en: 'Why calls went unanswered',
    fi: 'Miksi puheluihin ei vastattu',
    sv: 'Varför samtal inte besvarades',
  },
  byMember: { en: 'By member', fi: 'Jäsenittäin', sv: 'Per medlem' },
  byGroup: { en: 'By group', fi: 'Ryhmittäin', sv: 'Per grupp' },
  average: { en: 'Average', fi: 'Keskim.', sv: 'I snitt' },
  percentColumn: { en: 'Answered', fi: 'Vastattu', sv: 'Besvarade' },
  unansweredColumn: { en: 'No answer', fi: 'Ei vast.', sv: 'Inget svar' },
  waitColumn: { en: 'Wait', fi: 'Odotus', sv: 'Väntetid' },
  sortBy: { en: 'Sort by %{name}', fi: 'Järjestä: %{name}', sv: 'Sortera efter %{name}' },
  sortedRising: {
    en: '%{name}, in ascending order',
    fi: '%{name}, nouseva järjestys',
    sv: '%{name}, stigande ordning',
  },
  sortedFalling: {
    en: '%{name}, in descending order',
    fi: '%{name}, laskeva järjestys',
    sv: '%{name}, fallande ordning',
  },
  noRows: { en: 'No calls', fi: 'Ei puheluita', sv: 'Inga samtal' },
});
