import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToast } from '@/hooks/use-feedback';
import { useMe } from '@/hooks/use-me';
import { useResourceList } from '@/hooks/use-resource';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { listKey } from '@/lib/api/resource-keys';
import { homeTexts } from '@/locales/home';
import { canBeRung } from '@shared/availability/can-be-rung';
import { groupEndpoints, type Group } from '@shared/contracts/groups';
import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';

interface Props {
  group: Group;
  available: number;
  othersAvailable: boolean;
}

const GroupToggle = memo(function GroupToggle({ group: { id, name, memberIds }, available, othersAvailable }: Props) {
  const t = useTexts(homeTexts);
  const toast = useToast();
  const { api, queryClient } = useServices();
  const isMember = memberIds.includes(useMe().member.id);
  const { mutate, isPending, variables } = useMutation({
    scope: { id },
    mutationFn: (joined: boolean) => api.call(groupEndpoints.setMembership, { id, body: { joined } }),
    onSuccess(saved, joined) {
      queryClient.setQueryData<Group[]>(listKey('groups'), (groups) =>
        groups?.map((group) => (group.id === id ? saved : group)),
      );
      if (!joined && !othersAvailable) toast(t('leftEmpty', { name }), 'warning');
    },
  });

  return (
    <SwitchRow
      icon="groups"
      tone={available > 0 ? 'success' : 'warning'}
      title={name}
      detail={available > 0 ? t('availableOf', { available, all: memberIds.length }) : t('nobodyAvailable')}
      value={isPending ? variables : isMember}
      onChange={(joined) => mutate(joined)}
    />
  );
});

export function GroupToggles() {
  const t = useTexts(homeTexts);
  const me = useMe().member;
  const free = new Set(
    useResourceList('members')
      .data?.filter(canBeRung)
      .map(({ id }) => id),
  );
  return (
    <QueryView query={useResourceList('groups')} markStale>
      {(groups) => (
        <RowGroup long label={t('groups')}>
          {groups.map((group) => {
            const freeIds = group.memberIds.filter((id) => free.has(id));
            return (
              <GroupToggle
                key={group.id}
                group={group}
                available={freeIds.length}
                othersAvailable={freeIds.some((id) => id !== me.id)}
              />
            );
          })}
          {groups.length === 0 && (
            <SettingsRow icon="groups" tone="muted" title={t('noGroups')} detail={t('noGroupsHint')} />
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}
