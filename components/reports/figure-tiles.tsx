import { useWindowDimensions, View } from 'react-native';
import { directionIcons, outcomeLooks } from '@/components/log/call-look';
import { Card } from '@/components/ui/card';
import { cn } from '@/components/ui/cn';
import { Icon, type IconName } from '@/components/ui/icon';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import type { Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useTexts } from '@/hooks/use-texts';
import { reportTexts } from '@/locales/reports';
import { callDirections, type LogFilter } from '@shared/contracts/call-records';
import type { Report, Totals } from '@shared/contracts/reports';
import { figureFilters } from '@shared/log/figure-filters';

interface Figure {
  name: keyof Totals;
  unit: 'calls' | 'percent' | 'seconds';
  /** Which way is good news, if either. */
  better?: 1 | -1;
  /** An average of no calls is no basis for comparing. */
  basis?: keyof Totals;
}

const tiles: (Figure & { icon: IconName; tone: Tone })[] = [
  { name: 'calls', unit: 'calls', icon: 'call', tone: 'primary' },
  { name: 'answeredPercent', unit: 'percent', better: 1, basis: 'inbound', icon: 'check-circle', tone: 'success' },
  { name: 'missed', unit: 'calls', better: -1, ...outcomeLooks.missed },
  { name: 'voicemail', unit: 'calls', better: -1, ...outcomeLooks.voicemail },
  { name: 'averageWaitSec', unit: 'seconds', better: -1, basis: 'inbound', icon: 'hourglass-top', tone: 'accent' },
  { name: 'averageTalkSec', unit: 'seconds', basis: 'averageTalkSec', icon: 'timer', tone: 'primary' },
];

export function FigureTiles({ report, onOpen }: { report: Report; onOpen: (filter: LogFilter) => unknown }) {
  const t = useTexts(reportTexts);
  const f = useFormat();
  const { width } = useWindowDimensions();
  const large = useLargeText();
  const { totals, previous } = report;
  const write = {
    calls: (value: number) => f.number(value),
    percent: (value: number) => f.percent(value, 1),
    seconds: f.duration,
  };

  function changeOf({ name, unit, better, basis }: Figure): { text: string; tone: Tone; icon?: IconName } | undefined {
    if (totals.calls + previous.totals.calls === 0) return undefined;
    if (basis && !(totals[basis] && previous.totals[basis])) return undefined;
    const shown = (value: number) => (unit === 'seconds' ? Math.round(value) : value);
    const difference = shown(totals[name]) - shown(previous.totals[name]);
    if (difference === 0) return { text: t('noChange'), tone: 'muted' };
    const size = Math.abs(difference);
    const amount = unit === 'percent' ? t('points', { value: f.number(size, 1) }) : write[unit](size);
    const tone = better && (difference * better > 0 ? 'success' : 'danger');
    const rose = difference > 0;
    return {
      text: `${rose ? '+' : '−'}${amount}`,
      tone: tone ?? 'muted',
      icon: rose ? 'trending-up' : 'trending-down',
    };
  }

  return (
    <View className="gap-2.5">
      <TileGrid columns={width >= 1200 ? 6 : width >= 600 ? 3 : 2}>
        {tiles.map((tile) => (
          <StatTile
            key={tile.name}
            label={t(tile.name)}
            value={write[tile.unit](totals[tile.name])}
            icon={tile.icon}
            tone={tile.tone}
            change={changeOf(tile)}
            onPress={() => onOpen(figureFilters[tile.name])}
          />
        ))}
      </TileGrid>
      <Card className={large ? 'gap-3' : 'flex-row px-0 py-3'}>
        {callDirections.map((name, index) => (
          <Touchable
            key={name}
            onPress={() => onOpen(figureFilters[name])}
            className={cn('items-center gap-0.5 px-1', !large && ['flex-1', index > 0 && 'border-l border-border'])}
          >
            <View className="flex-row items-center gap-1">
              <Icon name={directionIcons[name]} tone="primary" size={16} />
              <Text variant="heading" tabular>
                {f.number(totals[name])}
              </Text>
            </View>
            <Text variant="caption" className="text-center">
              {t(name)}
            </Text>
            <Text variant="caption" className="text-center font-semibold">
              {changeOf({ name, unit: 'calls' })?.text}
            </Text>
          </Touchable>
        ))}
      </Card>
    </View>
  );
}
