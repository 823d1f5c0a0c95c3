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
import { contactEndpoints, type Contact } from '@shared/contracts/contacts';
import { ContactFields, useContactValues } from './contact-fields';

/** Lets any member make a caller or one of their phone's contacts known to everyone. */
export function ContactSheet({ initial, onClose }: { initial: Partial<Contact>; onClose: () => void }) {
  const t = useTexts(contactTexts);
  const common = useTexts(commonTexts);
  const toast = useToast();
  const save = useSaveResource('contacts');
  const form = useForm({
    schema: contactEndpoints.create.body,
    values: useContactValues(initial),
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
      footer={<Button label={common('save')} busy={form.saving} onPress={form.save} />}
    >
      <Text variant="detail">{t('shareHint')}</Text>
      <ContactFields form={form} />
      <FieldError error={form.failure} />
    </Sheet>
  );
}
