import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { useNavigate } from '@/hooks/use-navigate';
import { useResourceList } from '@/hooks/use-resource';
import type { ItemOf, ResourceName } from '@/lib/api/resources';
import { newId } from '@/lib/navigation/routes';
import type { SetupKind } from './editor-page';
import { SearchedList } from './searched-list';
import { useEditorBeside } from './use-editor-beside';

type SetupName = Exclude<ResourceName, 'contacts'>;

/** Spelled out, since the checker cannot see that every one of the kinds has an id. */
type Listed<Name extends SetupName> = ItemOf<Name> & ItemOf<SetupName>;

interface Props<Name extends SetupName> extends SetupKind<Name> {
  icon: IconName;
  title: string;
  addLabel: string;
  empty: { title: string; message: string; addLabel?: string };
  /** Fills the detail pane while nothing is chosen. */
  hint: string;
  card: (item: ItemOf<Name>) => ReactNode;
  /** What a search looks in, if not the name. */
  textOf?: (item: ItemOf<Name>) => string;
}

const nameOf = (item: ItemOf<SetupName>) => ('name' in item ? item.name : item.label);

/** One kind of the set-up's records as cards, with the chosen one's editor beside them on a desk. */
export function SetupList<Name extends SetupName>(props: Props<Name>) {
  const { icon, title, addLabel, empty, hint, card, textOf = nameOf, ...kind } = props;
  const navigate = useNavigate();
  const query = useResourceList(kind.resource);
  const { selectedId, open, editor } = useEditorBeside(kind);
  const add = { label: addLabel, icon: 'add', onPress: () => open(newId) } as const;

  const row = (item: Listed<Name>) => (
    <Card selected={item.id === selectedId} onPress={() => open(item.id)} className="mx-4 mb-3 gap-3">
      {card(item)}
    </Card>
  );

  return (
    <SplitView
      icon={icon}
      hint={query.data?.length ? hint : undefined}
      list={
        <Screen title={title} onBack={navigate.back} add={query.data?.length ? add : undefined} scroll={false}>
          <QueryView query={query} markStale>
            {(items) =>
              items.length > 0 ? (
                <SearchedList items={items as Listed<Name>[]} textOf={textOf} row={row} screenful={5} />
              ) : (
                <EmptyState icon={icon} {...empty} action={{ ...add, label: empty.addLabel ?? addLabel }} />
              )
            }
          </QueryView>
        </Screen>
      }
      detail={editor}
    />
  );
}
