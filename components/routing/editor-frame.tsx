import { createContext, useContext, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import type { Form } from '@/hooks/use-form';
import { useTexts } from '@/hooks/use-texts';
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

  async function remove() {
    if (!(await onDelete?.())) return;
    form.reset();
    onClose();
  }

  return (
    <Screen
      title={title}
      subtitle={field ? editing('madeFor', { field }) : subtitle}
      onBack={() => form.leave(onClose)}
      actions={onDelete && <IconButton icon="delete-outline" tone="danger" label={t('delete')} onPress={remove} />}
      footer={
        <>
          <FieldError error={form.failure} />
          <Button label={t('save')} busy={form.saving} onPress={form.save} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
