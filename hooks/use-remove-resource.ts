import { ApiError } from '@/lib/api/api-error';
import { listKey } from '@/lib/api/resource-keys';
import { resources, type ResourceName } from '@/lib/api/resources';
import { commonTexts } from '@/locales/common';
import { editingTexts, usageTexts } from '@/locales/editing';
import type { Usage } from '@shared/contracts/errors';
import type { Named } from '@shared/contracts/fields';
import { usesEndpoint } from '@shared/contracts/uses';
import { editorPages } from './use-in-place';
import { useNavigate } from './use-navigate';
import { useServices } from './use-services';
import { useTexts } from './use-texts';

/** Asks, deletes, and tells whether the record went. If it is in use, it lists the uses instead, each a link. */
export function useRemoveResource(resource: ResourceName) {
  const t = useTexts(editingTexts);
  const common = useTexts(commonTexts);
  const usage = useTexts(usageTexts);
  const navigate = useNavigate();
  const { api, feedback, queryClient } = useServices();
  const verb = resource === 'members' ? 'remove' : 'delete';

  /** One for each record, however many of its fields lead here. */
  const linksTo = (uses: Usage[]) =>
    [...new Map(uses.map((use) => [use.id, use])).values()].map(({ type, id, name }) => ({
      title: name,
      detail: uses.flatMap(({ as, digit = '', ...use }) => (use.id === id ? usage(as, { digit }) : [])).join(' · '),
      open: () => (type === 'organisation' ? navigate.open('Organisation') : navigate.open(editorPages[type], { id })),
    }));

  function isBlocked(name: string, uses: Usage[] = []) {
    if (uses.length === 0) return false;
    void feedback.confirm({ title: t('inUseTitle', { name }), message: t('inUseMessage'), links: linksTo(uses) });
    return true;
  }

  return async ({ id, name, message = t('irreversible') }: Named & { message?: string }) => {
    const question = { title: t(`${verb}Title`, { name }), message, confirmLabel: common(verb), destructive: true };
    try {
      const { usedBy } = await api.call(usesEndpoint, { query: { of: id } });
      if (isBlocked(name, usedBy) || !(await feedback.confirm(question))) return false;
      await api.call(resources[resource].remove, { id });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!isBlocked(name, error.usedBy)) feedback.toast(error.message, 'danger');
      return false;
    }
    queryClient.setQueryData<{ id: string }[]>(listKey(resource), (items) => items?.filter((item) => item.id !== id));
    void queryClient.invalidateQueries({ queryKey: [resource], predicate: ({ queryKey }) => !queryKey.includes(id) });
    feedback.toast(t(`${verb}Done`, { name }));
    return true;
  };
}
