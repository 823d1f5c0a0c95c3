import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useForm } from '@/hooks/use-form';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { stateTexts } from '@/locales/states';
import { presenceEndpoints } from '@shared/contracts/presence';
import { useState } from 'react';
import { View } from 'react-native';

interface Props {
  value: string | null;
  onChange: (note: string | null) => unknown;
}

const schema = presenceEndpoints.choose.body.pick({ note: true });

function NoteSheet({ value, onChange, onClose }: Props & { onClose: () => void }) {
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

export function StateNote({ value, onChange, recent }: Props & { recent: string[] }) {
  const t = useTexts(stateTexts);
  const [writing, setWriting] = useState(false);
  const write = () => setWriting(true);
  return (
    <View>
      <Text variant="label" level={2}>
        {t('noteTitle')}
      </Text>
      <ChipRow>
        {[...new Set([...recent, ...(value ? [value] : [])])].map((note) =>
          note === value ? (
            <Chip key={note} selected label={note} onPress={write} onRemove={() => onChange(null)} />
          ) : (
            <Chip key={note} label={note} onPress={() => onChange(note)} />
          ),
        )}
        {!value && <Chip icon="edit" label={t('writeNote')} onPress={write} />}
      </ChipRow>
      {writing && <NoteSheet value={value} onChange={onChange} onClose={() => setWriting(false)} />}
    </View>
  );
}
