import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/hooks/use-format';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { periodText } from '@/lib/log/periods';
import { paramsOf } from '@/lib/log/queries';
import { reportTexts } from '@/locales/reports';
import type { LogFilter } from '@shared/contracts/call-records';
import type { Report } from '@shared/contracts/reports';
import { rowFilters } from '@shared/log/figure-filters';
import { FigureTiles } from './figure-tiles';
import { HourChart } from './hour-chart';
import { SortableTable } from './sortable-table';
import { UnansweredReasons } from './unanswered-reasons';

const Section = ({ label, children }: { label: string; children: ReactNode }) => (
  <View role="group" aria-label={label} className="grow gap-2">
    <SectionLabel>{label}</SectionLabel>
    {children}
  </View>
);

export function ReportView({ report }: { report: Report }) {
  const t = useTexts(reportTexts);
  const f = useFormat();
  const nav = useNavigate();
  const wide = useWide();
  const { until } = report.previous;
  const period = periodText(report.previous, f);
  const openLog = (filter: LogFilter) => nav.open('Log', paramsOf({ from: report.from, to: report.to, ...filter }));
  const isEmpty = report.totals.calls === 0;

  return (
    <>
      {isEmpty && <Notice message={t('empty')} />}
      <FigureTiles report={report} onOpen={openLog} />
      <Text variant="caption" className="px-1">
        {until ? t('comparedUntil', { period, time: f.clock(until) }) : t('comparedWith', { period })}
      </Text>
      {!isEmpty && (
        <TileGrid columns={wide ? 2 : 1}>
          <Section label={t('byHour')}>
            <HourChart report={report} onOpen={openLog} />
          </Section>
          <Section label={t('unanswered')}>
            <UnansweredReasons report={report} onOpen={openLog} />
          </Section>
          <Section label={t('byMember')}>
            <SortableTable
              nameLabel={t('member')}
              rows={report.byMember}
              columns={[
                { key: 'answered', label: t('calls'), write: f.number },
                { key: 'talkSec', label: t('talkSec'), write: f.timer },
                { key: 'averageTalkSec', label: t('average'), write: (seconds) => f.timer(Math.round(seconds)) },
              ]}
              idOf={({ memberId }) => memberId}
              onOpen={(id) => openLog(rowFilters.member(id))}
            />
          </Section>
          <Section label={t('byGroup')}>
            <SortableTable
              nameLabel={t('group')}
              rows={report.byGroup.map((group) => ({ ...group, unanswered: group.missed + group.voicemail }))}
              columns={[
                { key: 'inbound', label: t('calls'), write: f.number },
                { key: 'answeredPercent', label: t('percentColumn'), write: (percent) => f.percent(percent, 1) },
                { key: 'unanswered', label: t('unansweredColumn'), write: f.number },
                { key: 'averageWaitSec', label: t('waitColumn'), write: (seconds) => f.timer(Math.round(seconds)) },
              ]}
              idOf={({ groupId }) => groupId}
              onOpen={(id) => openLog(rowFilters.group(id))}
            />
          </Section>
        </TileGrid>
      )}
    </>
  );
}
