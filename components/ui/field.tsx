import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './icon';
import { pinnedTextScale, Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** A button that stays level with the input, however tall the label is. */
  beside?: ReactNode;
  className?: string;
}

/** The frame that every input shares. */
export const inputFrame = ({ error, focused }: { error?: string; focused?: boolean }) =>
  cn('min-h-12 rounded-xl border bg-surface px-3.5', error ? 'border-danger' : 'border-outline', {
    'border-primary web:ring-2 web:ring-primary/30': focused && !error,
    'web:ring-2 web:ring-danger/30': focused && error,
  });

/** 16 keeps Safari on a phone from zooming in on a focused field. */
export const inputText = 'font-normal text-[16px] text-foreground';

export function FieldError({
  error,
  pinned,
  className,
}: Pick<FieldProps, 'error' | 'className'> & { pinned?: boolean }) {
  if (!error) return null;
  return (
    <View role="alert" className={cn('flex-row gap-1.5', className)}>
      <Icon name="error-outline" tone="danger" size={17} />
      <Text
        variant="detail"
        tone="danger"
        {...(pinned && { maxFontSizeMultiplier: pinnedTextScale })}
        className="min-w-0 flex-1"
      >
        {error}
      </Text>
    </View>
  );
}

export function Field({ label, hint, error, beside, className, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className={cn('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-1.5">{children}</View>
        {beside}
      </View>
      <FieldError error={error} />
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}
