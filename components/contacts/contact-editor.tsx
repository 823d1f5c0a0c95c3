import { EditorFrame } from '@/components/routing/editor-frame';
import type { EditorProps } from '@/components/routing/editor-page';
import { useRemoveResource } from '@/hooks/use-remove-resource';
import { useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useTexts } from '@/hooks/use-texts';
import { contactTexts } from '@/locales/contacts';
import { ContactFields, useContactDraft } from './contact-fields';

export function ContactEditor({ record, onSaved, onClose }: EditorProps<'contacts'>) {
  const t = useTexts(contactTexts);
  const remove = useRemoveResource('contacts');
  const save = useSaveResource('contacts', record?.id);
  const form = useScreenForm({
    ...useContactDraft(record ?? {}),
    version: record?.version,
    submit: save,
    onSaved,
  });
  return (
    <EditorFrame
      form={form}
      title={record?.name ?? t('newContact')}
      onClose={onClose}
      onDelete={record && (() => remove(record))}
    >
      <ContactFields form={form} />
    </EditorFrame>
  );
}
