import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { PageName, PageParams } from '@/lib/navigation/routes';
import { useMemberService } from './use-member-service';
import { useNavigate } from './use-navigate';
import { openForms, useConfirmDiscard } from './use-unsaved-changes';
import { useWide } from './use-wide';

type DetailPage = { [Name in PageName]: { id: string } extends PageParams[Name] ? Name : never }[PageName];
type List = { List: { selected?: string } | undefined };

/** Opens a record as its own page on a phone, and beside the list on a desk. */
export function useListDetail(page: DetailPage) {
  const wide = useWide();
  const navigate = useNavigate();
  const { setParams } = useNavigation<NavigationProp<List, 'List'>>();
  const { key, params } = useRoute<RouteProp<List>>();
  const forms = useMemberService(openForms);
  const confirmDiscard = useConfirmDiscard();

  // Kept out of `open`, which would otherwise change with every choice and redraw all the rows.
  const present = useRef(params?.selected);
  useEffect(() => void (present.current = params?.selected), [params?.selected]);

  const select = useCallback(
    async (selected: string | undefined) => {
      if (selected === present.current) return;
      const dirty = [...forms].some((form) => form.routeKey === key && form.isDirty());
      if (!dirty || (await confirmDiscard())) setParams({ selected });
    },
    [confirmDiscard, forms, key, setParams],
  );

  return {
    selectedId: wide ? params?.selected : undefined,
    open: useCallback(
      (id: string) => (wide ? void select(id) : navigate.open(page, { id })),
      [navigate, page, select, wide],
    ),
    close: useCallback(() => void select(undefined), [select]),
  };
}
