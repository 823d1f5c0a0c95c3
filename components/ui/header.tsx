import { useContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import type { Action } from './button';
import { cn } from './cn';
import { IconButton } from './icon-button';
import { BesideListContext } from './split-view';
import { pinnedTextScale } from './text';
import { TitleBlock } from './title-block';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes it a subpage. */
  onBack?: () => unknown;
  actions?: ReactNode;
  add?: Action;
}

const letterWidths = { subtitle: 11, heading: 10 };
const buttonsWidth = 130;

export function Header({ title, subtitle, onBack, actions, add, className }: HeaderProps & { className?: string }) {
  const t = useTexts(commonTexts);
  const besideList = useContext(BesideListContext);
  const { width, fontScale } = useWindowDimensions();
  const room = (width - buttonsWidth) / Math.min(fontScale, pinnedTextScale);
  // A record's long name is set smaller, and a word that still does not fit is cut short instead of broken in two.
  const subpageTitle = title.length * letterWidths.subtitle > room ? 'heading' : 'subtitle';
  const lines = title.split(/[ -]/).some((word) => word.length * letterWidths.heading > room) ? 1 : 2;
  return (
    <View className="border-b border-border">
      <View className={cn('min-h-16 w-full flex-row items-center gap-1 self-center py-2 pl-5 pr-3.5', className)}>
        {onBack && !besideList && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} className="-ml-3" />}
        <TitleBlock
          title={title}
          subtitle={subtitle}
          variant={onBack ? subpageTitle : 'title'}
          level={besideList ? 2 : 1}
          numberOfLines={lines}
        />
        {actions}
        {add && <IconButton variant="solid" {...add} icon={add.icon ?? 'add'} />}
        {onBack && besideList && <IconButton icon="close" tone="muted" label={t('close')} onPress={onBack} />}
      </View>
    </View>
  );
}
