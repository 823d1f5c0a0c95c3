import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { PeriodSheet } from '@/components/log/period-sheet';
import { ReportView } from '@/components/reports/report-view';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { useFormat } from '@/hooks/use-format';
import { useParams } from '@/hooks/use-navigate';
import { useReport, useShareReport } from '@/hooks/use-report';
import { useTexts } from '@/hooks/use-texts';
import { useToday } from '@/hooks/use-today';
import { periodText, presetPeriod, presets } from '@/lib/log/periods';
import type { TabParams } from '@/lib/navigation/routes';
import { periodTexts } from '@/locales/log';
import { reportTexts } from '@/locales/reports';
import { reportPeriod } from '@shared/contracts/period';

const inBrowser = Platform.OS === 'web';

export default function ReportsScreen() {
  const t = useTexts(reportTexts);
  const periods = useTexts(periodTexts);
  const f = useFormat();
  const today = useToday();
  const params = useParams('Reports');
  const { replaceParams } = useNavigation<NavigationProp<TabParams, 'Reports'>>();
  const [picking, setPicking] = useState(false);

  const custom = reportPeriod.safeParse(params).data;
  const preset = presets.find((each) => each === params?.period) ?? 'today';
  const period = custom ?? presetPeriod(preset, today);
  const query = useReport(period);
  const sharing = useShareReport();

  return (
    <Screen
      wide
      title={t('title')}
      subtitle={periodText(period, f)}
      actions={
        <Button
          compact
          variant="tinted"
          icon={inBrowser ? 'file-download' : 'share'}
          label="CSV"
          spokenLabel={t(inBrowser ? 'downloadCsv' : 'shareCsv')}
          busy={sharing.isPending}
          onPress={() => sharing.mutate(period)}
        />
      }
    >
      <Segmented
        label={periods('period')}
        options={[...presets, 'custom' as const].map((value) => ({ value, label: periods(value) }))}
        value={custom ? 'custom' : preset}
        onChange={(chosen) => (chosen === 'custom' ? setPicking(true) : replaceParams({ period: chosen }))}
      />
      <QueryView query={query} markStale>
        {(report) => <ReportView report={report} />}
      </QueryView>
      {picking && (
        <PeriodSheet
          purpose="report"
          period={period}
          onChoose={(chosen) => replaceParams({ ...chosen })}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
