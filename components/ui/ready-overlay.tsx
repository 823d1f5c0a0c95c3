import { useId, useLayoutEffect, useRef, type ComponentProps } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { useWide } from '@/hooks/use-wide';
import { cn } from './cn';
import { Overlay } from './overlay';
import { ThemeScope } from './theme-scope';
import { Toast } from './toast';

type Props = ComponentProps<typeof Overlay> & { open: boolean };

/** A Modal holds the focus for as long as it has content. A browser's own dialog can wait unseen, already laid out. */
function BrowserDialog({ open, label, scheme, onRequestClose, children }: Props) {
  const { feedback } = useServices();
  const wide = useWide();
  const id = useId();
  const element = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    if (!open) return;
    const dialog = element.current;
    const removeLayer = feedback.addLayer(id);
    dialog?.showModal();
    // A field's own autoFocus came too early, while it was hidden.
    if (wide) dialog?.querySelector('input')?.focus();
    return () => {
      dialog?.close();
      removeLayer();
    };
  }, [feedback, id, open, wide]);

  return (
    <dialog
      ref={element}
      aria-label={label}
      onCancel={onRequestClose}
      className={cn(
        'invisible fixed inset-0 flex size-full max-h-none max-w-none overflow-clip bg-transparent backdrop:hidden open:visible',
        !wide && 'translate-y-1/4 open:translate-y-0 motion-safe:open:transition-transform motion-safe:open:ease-out',
      )}
    >
      <ThemeScope scheme={scheme}>
        {children}
        <Toast layer={id} />
      </ThemeScope>
    </dialog>
  );
}

/** An Overlay that a browser builds while it is still closed. No other overlay can cover it there. */
export const ReadyOverlay = ({ open, ...overlay }: Props) =>
  Platform.OS === 'web' ? <BrowserDialog open={open} {...overlay} /> : open && <Overlay {...overlay} />;
