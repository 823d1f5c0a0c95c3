import { Notice } from '@/components/ui/notice';
import { useLines } from '@/hooks/use-lines';
import { useTexts } from '@/hooks/use-texts';
import { homeTexts } from '@/locales/home';

const checkEveryMs = 30_000;

/** Without it, an outage would look like a quiet hour. */
export function LinesDownNotice() {
  const t = useTexts(homeTexts);
  const lines = useLines(checkEveryMs) ?? 'up';
  return (
    lines !== 'up' && (
      <Notice
        tone="danger"
        icon="phone-disabled"
        title={t('linesDown')}
        message={t('linesDownHint')}
        className="mx-4 mt-3"
      />
    )
  );
}
