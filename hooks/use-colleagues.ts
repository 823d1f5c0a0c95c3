import { byAvailability } from '@/lib/presence/standing';
import { canBeRung } from '@shared/availability/can-be-rung';
import { useMemo } from 'react';
import { useMe } from './use-me';
import { useResourceList } from './use-resource';

/** Everyone but the member, the available first. */
export function useColleagues() {
  const { id } = useMe().member;
  const query = useResourceList('members');
  const all = useMemo(
    () => (query.data ?? []).filter((member) => member.id !== id).sort(byAvailability),
    [query.data, id],
  );
  return { query, all, counts: { available: all.filter(canBeRung).length, all: all.length } };
}
