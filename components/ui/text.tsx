import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { cn } from './cn';
import { inkClass, type Ink } from './tones';

const variants = {
  display: 'font-bold text-[30px] leading-[36px] tracking-[-0.6px]',
  figure: 'font-bold text-[24px] leading-[30px] tracking-[-0.4px]',
  title: 'font-bold text-[22px] leading-[28px] tracking-[-0.4px]',
  subtitle: 'font-bold text-[20px] leading-[26px] tracking-[-0.3px]',
  heading: 'font-semibold text-[17px] leading-[22px] tracking-[-0.2px]',
  name: 'font-semibold text-[15px] leading-[20px]',
  body: 'font-normal text-[15px] leading-[21px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  detail: 'font-normal text-[13px] leading-[18px] text-muted-text',
  caption: 'font-normal text-[12px] leading-[16px] text-muted-text',
};

/** The most that text grows where it never scrolls away, so that it leaves the screen to the content. */
export const pinnedTextScale = 1.3;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Ink;
  /** Digits of one width, for timers and tables. */
  tabular?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, tabular, level, className, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn('text-foreground', variants[variant], tone && inkClass(tone), className)}
      style={tabular ? [tabularFigures, style] : style}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
