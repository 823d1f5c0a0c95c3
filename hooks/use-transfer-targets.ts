import { inSameOrder, transferTargets, type TransferTarget } from '@/lib/calls/transfer-targets';
import { useMemo, useState } from 'react';
import { useMe } from './use-me';
import { useResourceList } from './use-resource';
import { useTransferUses } from './use-transfer-uses';

/** States stay live, but while the list is `inUse` no row moves: a tap would send the caller to the wrong person. */
export function useTransferTargets(connectedIds: string[] | undefined, inUse: boolean) {
  const myId = useMe().member.id;
  const memberList = useResourceList('members');
  const groupList = useResourceList('groups');
  const [members, groups] = [memberList.data, groupList.data];
  // Groups that arrived late would push the rows aside. If they fail, colleagues can still be chosen.
  const query = groupList.isPending ? groupList : memberList;
  const uses = useTransferUses().data;
  const ranked = useMemo(
    () => transferTargets({ members, groups, uses, exceptIds: [myId, ...(connectedIds ?? [])] }),
    [members, groups, uses, myId, connectedIds],
  );
  const shown = inUse && query.data !== undefined;
  const [firstShown, setFirstShown] = useState<TransferTarget[] | null>(null);
  if (shown !== (firstShown !== null)) setFirstShown(shown ? ranked : null);
  return { query, targets: useMemo(() => inSameOrder(ranked, firstShown ?? ranked), [ranked, firstShown]) };
}
