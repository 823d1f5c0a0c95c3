import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable } from './touchable';

interface Props {
  title: string;
  titleTone?: Tone;
  /** Beside the title. */
  badge?: ReactNode;
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end, outside the row's press area. */
  action?: ReactNode;
  onPress?: () => unknown;
  label?: string;
  selected?: boolean;
  disabled?: boolean;
  className?: string;
}

export function ListRow(props: Props) {
  const { title, titleTone, badge, detail, leading, trailing, action, selected, className, ...press } = props;
  const ground = selected ? 'bg-primary/5' : press.onPress && 'web:hover:bg-muted/5';
  const layout = cn(
    'flex-row items-center gap-3 px-5 py-3',
    action === undefined ? ground : 'flex-1',
    action ? 'pr-1' : null,
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="name" tone={titleTone} numberOfLines={1} className="max-w-full">
            {title}
          </Text>
          {badge}
        </View>
        {typeof detail !== 'string' ? (
          detail
        ) : (
          <Text variant="detail" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  const row = press.onPress ? (
    <Touchable {...press} aria-current={selected} className={layout}>
      {content}
    </Touchable>
  ) : (
    <View className={layout}>{content}</View>
  );
  if (action === undefined) return row;
  return (
    <View className={cn('flex-row items-center', ground)}>
      {row}
      {action ? <View className="flex-row items-center pr-3">{action}</View> : null}
    </View>
  );
}
