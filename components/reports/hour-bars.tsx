import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { outcomeLooks } from '@/components/log/call-look';
import { useColors } from '@/components/ui/theme-scope';
import { useFormat } from '@/hooks/use-format';
import { axisTicks, callsIn, stack, type Hour } from '@/lib/reports/chart-scale';
import { fonts } from '@/theme.config';

interface Props {
  hours: Hour[];
  chosen: Hour | undefined;
  onChoose: (hour: number) => unknown;
  label: string;
  spokenValue: string;
}

const height = 190;
const top = 8;
const baseline = height - 22;
const keySteps: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
};

/** A bar is too narrow for a thumb, so the whole chart is one slider, which a finger or the arrow keys move along. */
export function HourBars({ hours, chosen, onChoose, label, spokenValue }: Props) {
  const f = useFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(Math.max(...hours.map(callsIn)));
  const highest = ticks.at(-1) ?? 1;
  const left = 8 + 7 * f.number(highest).length;
  const column = (width - left) / hours.length;
  const bar = Math.min(32, column * 0.66);
  const labelEvery = Math.ceil(20 / column);
  const yOf = (calls: number) => baseline - (calls / highest) * (baseline - top);
  const axisText = { fill: colors['muted-text'], fontSize: 11, fontFamily: fonts.normal };
  const place = chosen ? hours.indexOf(chosen) : -1;

  function choose(index: number) {
    const hour = hours[Math.min(hours.length - 1, Math.max(0, index))];
    if (hour) onChoose(hour.hour);
  }

  const touch = ({ nativeEvent }: GestureResponderEvent) => choose(Math.floor((nativeEvent.locationX - left) / column));

  function step(key: string, event: { preventDefault(): void }) {
    if (!keySteps[key]) return;
    event.preventDefault();
    choose(place + keySteps[key]);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={hours.length}
      aria-valuenow={place + 1}
      aria-valuetext={spokenValue}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => step(event.nativeEvent.actionName, event)}
      {...{ onKeyDown: (event: { key: string; preventDefault(): void }) => step(event.key, event) }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
      className="rounded-lg web:cursor-pointer web:select-none"
    >
      {width > 0 && (
        <View aria-hidden className="pointer-events-none absolute">
          <Svg width={width} height={height}>
            {chosen && (
              <Rect
                x={left + place * column}
                y={0}
                width={column}
                height={height}
                rx={6}
                fill={colors.primary}
                opacity={0.1}
              />
            )}
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={left}
                  x2={width}
                  y1={yOf(tick)}
                  y2={yOf(tick)}
                  stroke={tick ? colors.border : colors.outline}
                />
                <SvgText x={left - 6} y={yOf(tick) + 4} textAnchor="end" {...axisText}>
                  {f.number(tick)}
                </SvgText>
              </G>
            ))}
            {hours.map((hour, index) => {
              const middle = left + (index + 0.5) * column;
              return (
                <G key={hour.hour}>
                  {stack.map((outcome, level) => {
                    const reach = stack.slice(0, level + 1).reduce((sum, each) => sum + hour[each], 0);
                    // A gap parts the colours for those who cannot tell them apart, and one call among thousands still shows.
                    const length = Math.max(1.5, baseline - yOf(hour[outcome]) - 1);
                    return (
                      hour[outcome] > 0 && (
                        <Rect
                          key={outcome}
                          x={middle - bar / 2}
                          y={yOf(reach)}
                          width={bar}
                          height={length}
                          rx={2.5}
                          fill={colors[outcomeLooks[outcome].tone]}
                        />
                      )
                    );
                  })}
                  {hour.hour % labelEvery === 0 && (
                    <SvgText x={middle} y={height - 6} textAnchor="middle" {...axisText}>
                      {String(hour.hour).padStart(2, '0')}
                    </SvgText>
                  )}
                </G>
              );
            })}
          </Svg>
        </View>
      )}
    </View>
  );
}
