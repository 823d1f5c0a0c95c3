import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { connectionTexts } from '@/locales/connection';

function Crashed() {
  const t = useTexts(connectionTexts);
  const common = useTexts(commonTexts);
  // Starting afresh also mends a part that could not be downloaded, or that a new release has replaced.
  const retry = { label: common('retry'), onPress: () => reloadAppAsync() };
  return (
    <EmptyState icon="error-outline" tone="danger" title={t('crashed')} message={t('crashedHelp')} action={retry} />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    return this.state.crashed ? <Crashed /> : this.props.children;
  }
}
