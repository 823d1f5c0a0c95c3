import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { reportTexts } from '@/locales/reports';
import type { LogFilter } from '@shared/contracts/call-records';
import { unansweredReasons, type Report } from '@shared/contracts/reports';
import { rowFilters } from '@shared/log/figure-filters';

const icons: Record<keyof Report['unanswered'], IconName> = {
  closed: 'nightlight-round',
  left_in_menu: 'dialpad',
  nobody_available: 'person-off',
  nobody_answered: 'phone-missed',
};

export function UnansweredReasons({
  report: { unanswered },
  onOpen,
}: {
  report: Report;
  onOpen: (filter: LogFilter) => unknown;
}) {
  const t = useTexts(reportTexts);
  const f = useFormat();
  const all = Object.values(unanswered).reduce((sum, calls) => sum + calls, 0);
  return (
    <Card className="grow justify-around px-0 py-1.5">
      {unansweredReasons.map((reason) => (
        <Touchable
          key={reason}
          onPress={() => onOpen(rowFilters.reason(reason))}
          className="flex-row items-center gap-3 py-2.5 pl-3.5 pr-2.5 web:hover:bg-muted/5"
        >
          <IconTile icon={icons[reason]} tone={unanswered[reason] ? 'danger' : 'muted'} />
          <View className="flex-1 gap-1.5">
            <View className="flex-row items-baseline justify-between gap-2">
              <Text variant="label" className="shrink">
                {t(reason)}
              </Text>
              <Text variant="name" tabular>
                {f.number(unanswered[reason])}
              </Text>
            </View>
            <View className="h-1.5 overflow-hidden rounded-full bg-raised">
              <View
                className="h-full rounded-full bg-danger"
                style={{ width: `${all && (100 * unanswered[reason]) / all}%` }}
              />
            </View>
          </View>
          <Icon name="chevron-right" tone="muted" size={18} />
        </Touchable>
      ))}
    </Card>
  );
}
