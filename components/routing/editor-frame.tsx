import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import type { Form } from '@/hooks/use-form';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { commonTexts } from '@/locales/common';
import { editingTexts } from '@/locales/editing';

/** The label of the field, in another form, that waits for the record being made. */
export const MadeForContext = createContext<string | undefined>(undefined);

interface Props {
  form: Pick<Form<object>, 'save' | 'saving' | 'failure' | 'leave'> & { reset(): void };
  title: string;
  subtitle?: string;
  onClose: () => unknown;
  /** Tells whether the record went. */
  onDelete?: (() => Promise<boolean>) | null;
  children: ReactNode;
}

export function EditorFrame({ form, onClose, onDelete, children, title, subtitle }: Props) {
  const t = useTexts(commonTexts);
  const editing = useTexts(editingTexts);
  const field = useContext(MadeForContext);
  const wide = useWide();
  const [deleting, setDeleting] = useState(false);

  async function remove() {
    setDeleting(true);
    if (!(await onDelete?.().finally(() => setDeleting(false)))) return;
    form.reset();
    onClose();
  }

  return (
    <Screen
      title={title}
      subtitle={field ? editing('madeFor', { field }) : subtitle}
      onBack={() => form.leave(onClose)}
      actions={
        onDelete && (
          <IconButton icon="delete-outline" tone="danger" label={t('delete')} busy={deleting} onPress={remove} />
        )
      }
      footer={
        <View className={wide ? 'flex-row items-center justify-end gap-4' : 'gap-2'}>
          <FieldError pinned error={form.failure} className={wide ? 'flex-1' : undefined} />
          <Button label={t('save')} busy={form.saving} onPress={form.save} className="min-w-44" />
        </View>
      }
    >
      {children}
    </Screen>
  );
}
