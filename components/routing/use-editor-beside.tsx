import { useListDetail } from '@/hooks/use-list-detail';
import type { ResourceName } from '@/lib/api/resources';
import { LoadedEditor, type SetupKind } from './editor-page';

/** Opens a list's record for editing: as a page on a phone, and on a desk as `editor`, to be drawn beside the list. */
export function useEditorBeside<Name extends ResourceName>(kind: SetupKind<Name>) {
  const { selectedId, open, close } = useListDetail(kind.route);
  const editor = selectedId && (
    <LoadedEditor key={selectedId} {...kind} id={selectedId} onSaved={({ id }) => open(id)} onClose={close} />
  );
  return { selectedId, open, editor };
}
