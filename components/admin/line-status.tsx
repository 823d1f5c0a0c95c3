import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { adminTexts } from '@/locales/admin';
import { healthEndpoints } from '@shared/contracts/health';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

const checkEveryMs = 10_000;

export function LineStatus() {
  const t = useTexts(adminTexts);
  const { api } = useServices();
  const online = useOnline();
  const { data, isError } = useQuery({
    queryKey: ['lines'],
    queryFn: ({ signal }) => api.call(healthEndpoints.lines, { signal }),
    refetchInterval: useIsFocused() && checkEveryMs,
    staleTime: 0,
    meta: { persist: false },
  });

  if (!data || isError || !online) return <Notice tone="muted" icon="sync" title={t('linesUnknown')} />;
  if (data.state === 'up') return <Notice tone="success" title={t('linesUp')} />;
  return <Notice tone="danger" title={t('linesDown')} message={t(data.state)} />;
}
