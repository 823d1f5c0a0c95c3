import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { usePhoneProblem } from '@/hooks/use-phone-problem';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { contactTexts } from '@/locales/contacts';
import { contactEndpoints, type Contact } from '@shared/contracts/contacts';
import type { InputOf } from '@shared/contracts/endpoint';
import { limits } from '@shared/limits';

type ContactValues = InputOf<typeof contactEndpoints.create, 'body'>;

/** What a contact's form starts from and is checked by. */
export function useContactDraft({ name = '', company = '', numbers = [''], source }: Partial<Contact>) {
  const f = useFormat();
  const phoneProblem = usePhoneProblem();
  return {
    schema: contactEndpoints.create.body,
    problemsOf: (draft: ContactValues) =>
      Object.fromEntries(draft.numbers.map((typed, index) => [`numbers.${index}`, phoneProblem(typed)])),
    values: { name, company: company ?? '', numbers: numbers.map((number) => f.phone(number)), source },
  };
}

export function ContactFields({ form }: { form: Form<ContactValues> }) {
  const t = useTexts(contactTexts);
  const common = useTexts(commonTexts);
  const { numbers } = form.values;
  return (
    <>
      <TextField label={common('name')} autoCapitalize="words" {...form.field('name')} />
      <TextField label={t('company')} autoCapitalize="words" {...form.field('company')} />
      {numbers.map((_, index) => {
        const label = index === 0 ? t('number') : t('furtherNumber', { place: index + 1 });
        const others = numbers.filter((_, other) => other !== index);
        return (
          <TextField
            key={index}
            label={label}
            inputMode="tel"
            {...form.field(`numbers.${index}`)}
            beside={
              others.length > 0 && (
                <IconButton
                  icon="remove-circle-outline"
                  tone="muted"
                  label={common('removeNamed', { name: label })}
                  onPress={() => form.set('numbers', others)}
                />
              )
            }
          />
        );
      })}
      {numbers.length < limits.contactNumbers && (
        <Button
          compact
          variant="plain"
          icon="add"
          label={t('addNumber')}
          onPress={() => form.set('numbers', [...numbers, ''])}
          className="self-start"
        />
      )}
    </>
  );
}
