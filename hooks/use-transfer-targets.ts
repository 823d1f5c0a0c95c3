import { inSameOrder, transferTargets } from '@/lib/calls/transfer-targets';
import { useMemo } from 'react';
import { useHeld } from './use-held';
import { useMe } from './use-me';
import { useResourceList } from './use-resource';
import { useTransferUses } from './use-transfer-uses';

/** States stay live, but while the list is `inUse` no row moves: a tap would send the caller to the wrong person. */
export function useTransferTargets(connectedIds: string[] | undefined, inUse: boolean) {
  const myId = useMe().member.id;
  const query = useResourceList('members');
  const members = query.data;
  const groups = useResourceList('groups').data;
  const uses = useTransferUses().data;
  const ranked = useMemo(
    () => transferTargets({ members, groups, uses, exceptIds: [myId, ...(connectedIds ?? [])] }),
    [members, groups, uses, myId, connectedIds],
  );
  const asOpened = useHeld(ranked, inUse && members !== undefined && groups !== undefined);
  return { query, targets: useMemo(() => inSameOrder(ranked, asOpened), [ranked, asOpened]) };
}
