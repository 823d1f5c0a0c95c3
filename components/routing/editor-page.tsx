import type { ComponentType } from 'react';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/hooks/use-feedback';
import { useInPlacePage } from '@/hooks/use-in-place';
import { useNavigate, useParams } from '@/hooks/use-navigate';
import { useResource } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import type { ItemOf, ResourceName } from '@/lib/api/resources';
import { commonTexts } from '@/locales/common';

export interface EditorProps<Name extends ResourceName> {
  /** Null for a new one. */
  record: ItemOf<Name> | null;
  onSaved: (saved: { id: string }) => unknown;
  onClose: () => unknown;
}

export interface SetupKind<Name extends ResourceName> {
  resource: Name;
  route: 'Number' | 'Group' | 'Schedule' | 'Message' | 'Menu' | 'Member' | 'Contact';
  Editor: ComponentType<EditorProps<Name>>;
}

type LoadedProps<Name extends ResourceName> = SetupKind<Name> & Omit<EditorProps<Name>, 'record'> & { id: string };

export function LoadedEditor<Name extends ResourceName>({ resource, Editor, id, onSaved, onClose }: LoadedProps<Name>) {
  const t = useTexts(commonTexts);
  const toast = useToast();
  const query = useResource(resource, id);

  function saved(record: { id: string }) {
    toast(t('saved'));
    onSaved(record);
  }

  if (query.data !== undefined) return <Editor record={query.data} onSaved={saved} onClose={onClose} />;
  return (
    <Screen title={t('edit')} onBack={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** An editor as a page of its own. Saving returns to where it was opened, with the record if a form asked for it. */
export function EditorPage<Name extends ResourceName>(kind: SetupKind<Name>) {
  const navigate = useNavigate();
  const { recordId, handBack } = useInPlacePage(useParams(kind.route).id);

  function saved({ id }: { id: string }) {
    handBack(id);
    navigate.back();
  }

  return <LoadedEditor {...kind} id={recordId} onSaved={saved} onClose={navigate.back} />;
}
