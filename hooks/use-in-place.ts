import { defineMemberService } from '@/lib/auth/member-scope';
import { newId } from '@/lib/navigation/routes';
import { useMemberService } from './use-member-service';
import { useNavigate } from './use-navigate';

export const editorPages = {
  number: 'Number',
  member: 'Member',
  group: 'Group',
  menu: 'Menu',
  message: 'Message',
  schedule: 'Schedule',
} as const;

export type MadeInPlace = Exclude<keyof typeof editorPages, 'number' | 'member'>;

/** The forms that wait for a new record, by the id of the page on which it is being made. */
const waitingForms = defineMemberService(
  () => new Map<string, { field: string; onCreated: (id: string) => unknown }>(),
);

/** Opens a new record's editor over the present form, which keeps its draft and gets the id once it is saved. */
export function useCreateInPlace() {
  const navigate = useNavigate();
  const waiting = useMemberService(waitingForms);
  return (type: keyof typeof editorPages, field: string, onCreated: (id: string) => unknown) => {
    // An id of its own lets a new menu's page open over another new menu's.
    const pageId = `${newId}-${waiting.size + 1}`;
    waiting.set(pageId, { field, onCreated });
    navigate.open(editorPages[type], { id: pageId });
  };
}

/** The other end, for an editor's page. */
export function useInPlacePage(pageId: string) {
  const waiting = useMemberService(waitingForms);
  return {
    recordId: pageId.startsWith(newId) ? newId : pageId,
    waitingForm: waiting.get(pageId),
  };
}
