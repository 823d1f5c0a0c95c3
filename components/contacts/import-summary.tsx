import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { StatTile } from '@/components/ui/stat-tile';
import { ShowMore } from '@/components/ui/show-more';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { importTexts } from '@/locales/contact-import';
import type { ImportResult } from '@shared/contracts/contact-import';
import { useState } from 'react';
import { ContactRow } from './contact-row';

const figures = [
  { name: 'added', icon: 'person-add', tone: 'success' },
  { name: 'updated', icon: 'edit', tone: 'primary' },
  { name: 'unchanged', icon: 'done-all', tone: 'muted' },
  { name: 'skipped', icon: 'block', tone: 'warning' },
] as const;

const remarksAtOnce = 50;

export function ImportSummary({ result }: { result: ImportResult }) {
  const t = useTexts(importTexts);
  const f = useFormat();
  const [shown, setShown] = useState(remarksAtOnce);
  const { remarks, sample } = result;
  return (
    <>
      <TileGrid columns={useWide() ? 4 : 2}>
        {figures.map(({ name, ...look }) => (
          <StatTile key={name} label={t(name)} value={f.number(result[name])} {...look} />
        ))}
      </TileGrid>
      {remarks.length > 0 && (
        <RowGroup label={t('leftOut')}>
          {remarks.slice(0, shown).map(({ row, name, reason, skipped }, index) => (
            <ListRow
              key={index}
              className="px-3.5"
              title={[t('row', { row }), name].filter(Boolean).join(' · ')}
              badge={!skipped && <Badge label={t('oneNumber')} />}
              detail={<Text variant="detail">{reason}</Text>}
            />
          ))}
          <ShowMore rest={remarks.length - shown} onPress={() => setShown(shown * 2)} />
        </RowGroup>
      )}
      {sample.length > 0 && (
        <RowGroup
          label={
            sample.length < result.added + result.updated ? t('firstContacts', { count: sample.length }) : t('contacts')
          }
        >
          {sample.map((contact, index) => (
            <ContactRow key={index} contact={contact} className="px-3.5" />
          ))}
        </RowGroup>
      )}
    </>
  );
}
