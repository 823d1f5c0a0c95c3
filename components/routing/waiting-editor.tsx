import type { ComponentProps } from 'react';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';

interface Props extends Pick<ComponentProps<typeof QueryView>, 'query'> {
  title?: string;
  onClose: () => unknown;
}

/** Stands in for an editor until what it needs has loaded. */
export function WaitingEditor({ query, title, onClose }: Props) {
  const t = useTexts(commonTexts);
  return (
    <Screen title={title ?? t('edit')} onBack={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
