import { unansweredReasons, type Report } from '@shared/contracts/reports';
import type { Language } from '@shared/language';
import { reportWording } from '@shared/log/report-wording';
import { stringify } from 'csv-stringify/sync';

const csvWording = {
  ...reportWording,
  title: { en: 'Call report', fi: 'Puheluraportti', sv: 'Samtalsrapport' },
  figure: { en: 'Figure', fi: 'Tunnusluku', sv: 'Nyckeltal' },
  period: { en: 'Period', fi: 'Ajanjakso', sv: 'Period' },
  previous: { en: 'Period before', fi: 'Edellinen jakso', sv: 'Föregående period' },
  from: { en: 'First day', fi: 'Ensimmäinen päivä', sv: 'Första dag' },
  to: { en: 'Last day', fi: 'Viimeinen päivä', sv: 'Sista dag' },
  hour: { en: 'Hour', fi: 'Tunti', sv: 'Timme' },
  reason: { en: 'Why unanswered', fi: 'Miksi ei vastattu', sv: 'Varför obesvarat' },
};

type Label = keyof typeof csvWording;

const units: Partial<Record<Label, string>> = { averageWaitSec: ' (s)', averageTalkSec: ' (s)', talkSec: ' (s)' };

/** Excel splits columns at its region's list separator, which is a semicolon where the decimal mark is a comma. */
const dialects: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fi: { delimiter: ';', decimalMark: ',' },
  sv: { delimiter: ';', decimalMark: ',' },
};

const outcomes = ['answered', 'missed', 'voicemail'] as const;
const rates = ['answeredPercent', 'averageWaitSec', 'averageTalkSec'] as const;

export function reportCsv(report: Report, organisationName: string, language: Language): string {
  const { totals, previous } = report;
  const label = (key: Label) => csvWording[key][language] + (units[key] ?? '');
  const heading = (...keys: Label[]) => [[], keys.map(label)];
  const table = <Column extends Label, Row extends Record<Column, number>>(
    title: Label,
    rows: Row[],
    nameOf: (row: Row) => string | number,
    columns: readonly Column[],
  ) => [...heading(title, ...columns), ...rows.map((row) => [nameOf(row), ...columns.map((column) => row[column])])];

  const rows = [
    [label('title'), organisationName],
    ...heading('figure', 'period', 'previous'),
    [label('from'), report.from, previous.from],
    [label('to'), report.to, previous.until ? `${previous.to} ${previous.until}` : previous.to],
    ...(['calls', 'inbound', 'outbound', 'internal', ...outcomes, ...rates] as const).map((figure) => [
      label(figure),
      totals[figure],
      previous.totals[figure],
    ]),
    ...heading('reason', 'calls'),
    ...unansweredReasons.map((reason) => [label(reason), report.unanswered[reason]]),
    ...table('member', report.byMember, ({ name }) => name, ['answered', 'talkSec', 'averageTalkSec']),
    ...table('group', report.byGroup, ({ name }) => name, ['inbound', ...outcomes, ...rates]),
    ...table('hour', report.byHour, ({ hour }) => hour, outcomes),
  ];

  const { delimiter, decimalMark } = dialects[language];
  return stringify(rows, {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      number: (value) => String(value).replace('.', decimalMark),
      // An Excel set to another region splits at the other separator, and what follows it would then begin a cell.
      string: (value) => value.replace(/([,;][\s"]*)(?=[=+\-@])/g, "$1'"),
    },
  });
}
