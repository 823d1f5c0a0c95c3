import { useCallback } from 'react';
import { defineMemberService } from '@/lib/auth/member-scope';
import { editingTexts } from '@/locales/editing';
import { useConfirm } from './use-feedback';
import { useTexts } from './use-texts';

/** The forms that are open on screens, so that a list can ask before it replaces the one beside it. */
export const openForms = defineMemberService(() => new Set<{ routeKey: string; isDirty: () => boolean }>());

export function useConfirmDiscard() {
  const t = useTexts(editingTexts);
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
        destructive: true,
      }),
    [confirm, t],
  );
}
