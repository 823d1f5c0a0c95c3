import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { editingTexts } from '@/locales/editing';
import { Button } from './button';

/** Ends a list of which `rest` rows are not drawn yet. */
export function ShowMore({ rest, ...button }: { rest: number; onPress: () => unknown; className?: string }) {
  const t = useTexts(editingTexts);
  const f = useFormat();
  return rest > 0 && <Button compact variant="plain" label={t('showMore', { rest: f.number(rest) })} {...button} />;
}
