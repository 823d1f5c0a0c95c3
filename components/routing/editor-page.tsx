import type { ComponentType } from 'react';
import { useToast } from '@/hooks/use-feedback';
import { useFormat } from '@/hooks/use-format';
import { useInPlacePage } from '@/hooks/use-in-place';
import { useNavigate, useParams } from '@/hooks/use-navigate';
import { useResource } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import type { ItemOf, ResourceName } from '@/lib/api/resources';
import { numberName } from '@/lib/format/number-name';
import { editingTexts } from '@/locales/editing';
import { MadeForContext } from './editor-frame';
import { WaitingEditor } from './waiting-editor';

export interface EditorProps<Name extends ResourceName> {
  /** Null for a new one. */
  record: ItemOf<Name> | null;
  onSaved: (saved: ItemOf<ResourceName>) => unknown;
  onClose: () => unknown;
}

export interface SetupKind<Name extends ResourceName> {
  resource: Name;
  route: 'Number' | 'Group' | 'Schedule' | 'Message' | 'Menu' | 'Member' | 'Contact';
  Editor: ComponentType<EditorProps<Name>>;
}

type LoadedProps<Name extends ResourceName> = SetupKind<Name> & Omit<EditorProps<Name>, 'record'> & { id: string };

export function LoadedEditor<Name extends ResourceName>({ resource, Editor, id, onSaved, onClose }: LoadedProps<Name>) {
  const editing = useTexts(editingTexts);
  const f = useFormat();
  const toast = useToast();
  const query = useResource(resource, id);

  /** The record is named, since the toast may show over another form that is still unsaved. */
  function saved(record: ItemOf<ResourceName>) {
    if ('email' in record && !query.data) toast(editing('invited', { email: record.email }));
    else toast(editing('savedNamed', { name: 'name' in record ? record.name : numberName(record, f) }));
    onSaved(record);
  }

  if (query.data !== undefined) return <Editor record={query.data} onSaved={saved} onClose={onClose} />;
  return <WaitingEditor query={query} onClose={onClose} />;
}

/** An editor as a page of its own. Saving returns to where it was opened, with the record if a form asked for it. */
export function EditorPage<Name extends ResourceName>(kind: SetupKind<Name>) {
  const navigate = useNavigate();
  const { recordId, waitingForm } = useInPlacePage(useParams(kind.route).id);

  function saved({ id }: { id: string }) {
    waitingForm?.onCreated(id);
    navigate.back();
  }

  return (
    <MadeForContext value={waitingForm?.field}>
      <LoadedEditor {...kind} id={recordId} onSaved={saved} onClose={navigate.back} />
    </MadeForContext>
  );
}
