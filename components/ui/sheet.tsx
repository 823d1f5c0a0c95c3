import { createContext, memo, useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useHeld } from '@/hooks/use-held';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { Backdrop } from './backdrop';
import { cn } from './cn';
import { DoubleTapGuard } from './double-tap-guard';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { ReadyOverlay } from './ready-overlay';
import type { SheetSize } from './sliding-panel';
import { useScheme } from './theme-scope';
import { TitleBlock } from './title-block';
import { useLateParts } from './use-late-parts';
import { withKeyboard } from './with-keyboard';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Only for a sheet that must open at once: it stays mounted while closed, and can be built ahead. */
  open?: boolean;
  onClose: () => unknown;
  /** As high as its content, nearly the whole screen, or all of it without a header. */
  size?: SheetSize;
  /** Off for a sheet that brings its own list, which then gets no padding. */
  scroll?: boolean;
  dark?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const OpenContext = createContext(true);

/** False inside a sheet that is built ahead and still closed. */
export const useSheetOpen = () => useContext(OpenContext);

function SheetBackdrop({ onPress }: { onPress: () => void }) {
  return (
    <DoubleTapGuard shown={useSheetOpen()} className="absolute inset-0">
      <Backdrop onPress={onPress} />
    </DoubleTapGuard>
  );
}

type PanelProps = Omit<Props, 'open' | 'dark'> & Pick<ReturnType<typeof useLateParts>, 'SlidingPanel'>;

const Panel = memo(function Panel(props: PanelProps) {
  const { title, subtitle, onClose, size = 'fit', scroll = size !== 'full', footer, children, SlidingPanel } = props;
  const t = useTexts(commonTexts);
  const full = size === 'full';
  const centred = (useWide() && !full) || !SlidingPanel;
  const close = () => void onClose();
  const backdrop = <SheetBackdrop onPress={close} />;

  const content = (
    <>
      {!full && (
        <View
          className={cn('flex-row items-center gap-2 border-b border-border pb-1 pl-5 pr-2 pt-0.5', centred && 'py-2')}
        >
          <TitleBlock title={title} subtitle={subtitle} variant="heading" level={2} numberOfLines={2} />
          <IconButton icon="close" tone="muted" label={t('close')} onPress={close} />
        </View>
      )}
      {scroll ? (
        <ScrollView tabIndex={0} contentContainerClassName="grow gap-3 p-4" {...withKeyboard}>
          {children}
        </ScrollView>
      ) : (
        <View className={size === 'fit' ? 'shrink' : 'flex-1'}>{children}</View>
      )}
      {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
    </>
  );

  return centred ? (
    <View className={cn('flex-1 items-center justify-center', !full && 'px-3 py-8')}>
      {backdrop}
      <View
        className={cn(
          'max-h-full w-full overflow-hidden bg-background',
          full ? 'flex-1' : 'max-w-[520px] rounded-3xl border border-outline/60',
          size === 'tall' && 'h-[720px]',
        )}
      >
        {content}
      </View>
    </View>
  ) : (
    <SlidingPanel size={size} backdrop={backdrop} onClose={close}>
      {content}
    </SlidingPanel>
  );
});

/** Open for as long as it is mounted. It slides up on a phone and stands in the middle of a desk. */
export function Sheet({ open, dark, ...panel }: Props) {
  const scheme = useScheme();
  const shown = open ?? true;
  // An incoming call cannot wait for a download, so a sheet that opens before the panel has come does without.
  const { SlidingPanel } = useHeld(useLateParts(), shown);
  const layer = {
    label: panel.title,
    scheme: dark ? 'call' : scheme,
    onRequestClose: () => void panel.onClose(),
    children: (
      <OpenContext value={shown}>
        <Panel {...panel} SlidingPanel={SlidingPanel} />
      </OpenContext>
    ),
  } as const;
  return open === undefined ? <Overlay {...layer} /> : <ReadyOverlay open={open} {...layer} />;
}
