import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { stateTexts } from '@/locales/states';
import { useState } from 'react';
import { View } from 'react-native';
import { NoteSheet } from './note-sheet';

interface Props {
  value: string | null;
  onChange: (note: string | null) => unknown;
  recent: string[];
}

export function StateNote({ value, onChange, recent }: Props) {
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
