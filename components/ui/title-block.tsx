import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { pinnedTextScale, Text } from './text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'level' | 'numberOfLines'> {
  title: string;
  subtitle?: ReactNode;
}

/** The words at the top of a screen or a sheet. */
export function TitleBlock({ title, subtitle, ...look }: Props) {
  return (
    <View className="flex-1">
      <Text {...look} maxFontSizeMultiplier={pinnedTextScale}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={pinnedTextScale}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
