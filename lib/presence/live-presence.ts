import { listKey } from '@/lib/api/resource-keys';
import type { Member } from '@shared/contracts/members';
import type { Presence } from '@shared/contracts/presence';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

export const withNewer = <Known extends Presence>(known: Known, heard: Presence | undefined): Known =>
  heard && heard.stateRevision > known.stateRevision ? { ...known, ...heard } : known;

/** Unchanged members keep their identity, and so are not redrawn, also when another joins or leaves above them. */
function sharedById(before: Member[] = [], members: Member[]) {
  if (members.every(({ id }, index) => id === before[index]?.id)) return replaceEqualDeep(before, members);
  const known = new Map(before.map((member) => [member.id, member]));
  return members.map((member) => replaceEqualDeep(known.get(member.id), member));
}

/** Keeps the cached members' states live. What was heard is remembered, so that an older fetch cannot undo it. */
export function followPresence(queryClient: QueryClient) {
  const heard = createStore<Partial<Record<string, Presence>>>(() => ({}));
  const withHeard = (member: Member) => withNewer(member, heard.getState()[member.id]);

  queryClient.setQueryDefaults(listKey('members'), {
    structuralSharing: (before, members) =>
      sharedById(before as Member[] | undefined, (members as Member[]).map(withHeard)),
  });

  function receive(memberId: string, presence: Presence) {
    if (presence.stateRevision <= (heard.getState()[memberId]?.stateRevision ?? -1)) return;
    heard.setState({ [memberId]: presence });
    queryClient.setQueryData<Member[]>(listKey('members'), (members) => members?.map(withHeard));
  }

  return { heard, receive };
}
