import { NumberCard } from '@/components/numbers/number-card';
import { NumberEditor } from '@/components/numbers/number-editor';
import { SetupList } from '@/components/routing/setup-list';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { numberTexts } from '@/locales/numbers';

export default function NumbersScreen() {
  const t = useTexts(numberTexts);
  const f = useFormat();
  return (
    <SetupList
      resource="numbers"
      route="Number"
      icon="tag"
      title={t('title')}
      addLabel={t('newNumber')}
      empty={{ title: t('emptyTitle'), message: t('emptyMessage'), addLabel: t('addFirst') }}
      hint={t('hint')}
      Editor={NumberEditor}
      card={(number) => <NumberCard number={number} />}
      textOf={({ label, e164 }) => `${label} ${e164} ${f.phone(e164).replaceAll(' ', '')}`}
    />
  );
}
