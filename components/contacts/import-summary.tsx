import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { useWide } from '@/hooks/use-wide';
import { importTexts } from '@/locales/contact-import';
import type { ImportResult } from '@shared/contracts/contact-import';
import { useState } from 'react';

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
          {remarks.length > shown && (
            <Button
              variant="plain"
              label={t('showMore', { rest: f.number(remarks.length - shown) })}
              onPress={() => setShown(shown * 2)}
            />
          )}
        </RowGroup>
      )}
      {sample.length > 0 && (
        <RowGroup
          label={
            sample.length < result.added + result.updated ? t('firstContacts', { count: sample.length }) : t('contacts')
          }
        >
          {sample.map(({ name, company, numbers }, index) => (
            <ListRow
              key={index}
              className="px-3.5"
              title={name}
              detail={[company ?? [], numbers.map((number) => f.phone(number))].flat().join(' · ')}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
