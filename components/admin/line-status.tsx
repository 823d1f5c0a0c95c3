import { Notice } from '@/components/ui/notice';
import { useLines } from '@/hooks/use-lines';
import { useOnline } from '@/hooks/use-online';
import { useTexts } from '@/hooks/use-texts';
import { adminTexts } from '@/locales/admin';

const checkEveryMs = 10_000;

export function LineStatus() {
  const t = useTexts(adminTexts);
  const state = useLines(checkEveryMs);
  const online = useOnline();

  if (!online) return null;
  if (!state) return <Notice tone="muted" icon="sync" title={t('linesUnknown')} />;
  if (state === 'up') return <Notice tone="success" title={t('linesUp')} />;
  return <Notice tone="danger" title={t('linesDown')} message={t(state)} />;
}
