import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { stateTexts } from '@/locales/states';
import { presenceEndpoints } from '@shared/contracts/presence';

interface Props {
  value: string | null;
  onChange: (note: string | null) => unknown;
  onClose: () => void;
}

const schema = presenceEndpoints.choose.body.pick({ note: true });

export function NoteSheet({ value, onChange, onClose }: Props) {
  const t = useTexts(stateTexts);
  const common = useTexts(commonTexts);
  const form = useForm({
    schema,
    values: { note: value ?? '' },
    submit: ({ note }) => void onChange(note),
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t('noteTitle')}
      onClose={() => form.leave(onClose)}
      footer={<Button label={common('save')} onPress={form.save} />}
    >
      <TextField
        autoFocus
        label={t('note')}
        hint={t('noteHint')}
        enterKeyHint="done"
        onSubmitEditing={form.save}
        {...form.field('note')}
      />
    </Sheet>
  );
}
