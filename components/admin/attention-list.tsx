import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { ShowMore } from '@/components/ui/show-more';
import { useFormat } from '@/hooks/use-format';
import { useLicences } from '@/hooks/use-licences';
import { useNavigate } from '@/hooks/use-navigate';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { concernsOf } from '@/lib/admin/attention';
import { adminTexts } from '@/locales/admin';
import { useState } from 'react';

const looks = {
  missingAudio: { icon: 'volume-off', tone: 'danger' },
  outdatedGreeting: { icon: 'dialpad', tone: 'warning' },
  emptyGroup: { icon: 'group-off', tone: 'warning' },
  noMobile: { icon: 'phonelink-erase', tone: 'warning' },
  noLicence: { icon: 'key-off', tone: 'warning' },
  licenceEnding: { icon: 'event-busy', tone: 'warning' },
} as const;

/** More would push a phone's launcher far out of sight. */
const shownAtFirst = { phone: 2, desk: 6 };

export function AttentionList() {
  const t = useTexts(adminTexts);
  const f = useFormat();
  const nav = useNavigate();
  const [shown, setShown] = useState(shownAtFirst[useWide() ? 'desk' : 'phone']);
  const setup = {
    members: useResourceList('members').data ?? [],
    licences: useLicences().all,
    groups: useResourceList('groups').data ?? [],
    menus: useResourceList('menus').data ?? [],
    messages: useResourceList('messages').data ?? [],
  };
  const concerns = concernsOf(setup, f.today());
  if (concerns.length === 0) return null;

  return (
    <RowGroup label={t('attention')}>
      {concerns.slice(0, shown).map(({ kind, page, id, name, lastDay }) => (
        <SettingsRow
          key={kind + id}
          {...looks[kind]}
          title={name}
          detail={t(kind, { day: lastDay ? f.day(lastDay) : '' })}
          onPress={() => nav.open(page, { id })}
        />
      ))}
      <ShowMore rest={concerns.length - shown} onPress={() => setShown(shown * 5)} />
    </RowGroup>
  );
}
