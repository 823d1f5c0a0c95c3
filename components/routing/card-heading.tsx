import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import { useCramped } from '@/hooks/use-cramped';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function CardHeading({ icon, tone, title, detail, children }: Props) {
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} size={42} />
      <View className="flex-1 gap-0.5">
        <Text variant="name" numberOfLines={2}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {!cramped && <Icon name="chevron-right" tone="muted" />}
    </View>
  );
}

/** The facts under a card's heading, behind a line that runs from edge to edge. */
export function CardFacts({ children }: { children: ReactNode }) {
  return <View className="-mx-3.5 gap-2 border-t border-border px-3.5 pt-3">{children}</View>;
}
