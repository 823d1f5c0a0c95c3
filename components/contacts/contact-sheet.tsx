import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/hooks/use-feedback';
import { useForm } from '@/hooks/use-form';
import { useSaveResource } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { contactTexts } from '@/locales/contacts';
import type { Contact } from '@shared/contracts/contacts';
import { ContactFields, useContactDraft } from './contact-fields';

/** Lets any member make a caller or one of their phone's contacts known to everyone. */
export function ContactSheet({ initial, onClose }: { initial: Partial<Contact>; onClose: () => void }) {
  const t = useTexts(contactTexts);
  const common = useTexts(commonTexts);
  const toast = useToast();
  const save = useSaveResource('contacts');
  const form = useForm({
    ...useContactDraft(initial),
    submit: save,
    onSaved({ name }) {
      toast(t('shared', { name }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('share')}
      onClose={() => form.leave(onClose)}
      footer={
        <>
          <FieldError pinned error={form.failure} />
          <Button label={common('save')} busy={form.saving} onPress={form.save} />
        </>
      }
    >
      <Text variant="detail">{t('shareHint')}</Text>
      <ContactFields form={form} />
    </Sheet>
  );
}
