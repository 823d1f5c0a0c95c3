import { useEffect, useEffectEvent, useState } from 'react';
import { SearchField } from '@/components/ui/search-field';
import { useTexts } from '@/hooks/use-texts';
import { logTexts } from '@/locales/log';

const pauseMs = 200;

/** Keeps the text to itself until the typing pauses, since a change of the screen's parameters redraws the navigator. */
export function LogSearch({ search = '', onChange }: { search?: string; onChange: (search?: string) => unknown }) {
  const t = useTexts(logTexts);
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === search) setDraft(null);

  const handOver = useEffectEvent((typed: string) => onChange(typed || undefined));
  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => handOver(draft), pauseMs);
    return () => clearTimeout(timer);
  }, [draft]);

  return <SearchField label={t('search')} value={draft ?? search} onChange={setDraft} className="mx-4 mb-1 mt-3" />;
}
