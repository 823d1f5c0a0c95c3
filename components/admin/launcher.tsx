import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { adminTexts } from '@/locales/admin';

const pages = [
  { page: 'Numbers', icon: 'tag', tone: 'primary' },
  { page: 'Members', icon: 'person', tone: 'primary' },
  { page: 'Groups', icon: 'groups', tone: 'success' },
  { page: 'Menus', icon: 'dialpad', tone: 'accent' },
  { page: 'Messages', icon: 'graphic-eq', tone: 'warning' },
  { page: 'Schedules', icon: 'schedule', tone: 'primary' },
  { page: 'Contacts', icon: 'contacts', tone: 'success' },
  { page: 'Organisation', icon: 'business', tone: 'muted' },
  { page: 'Audit', icon: 'history-edu', tone: 'muted' },
] as const;

export function Launcher() {
  const t = useTexts(adminTexts);
  const nav = useNavigate();
  return (
    <TileGrid columns={3} leastWidth={105}>
      {pages.map(({ page, icon, tone }) => (
        <Card key={page} onPress={() => nav.open(page)} className="grow items-center gap-2 px-1">
          <IconTile icon={icon} tone={tone} size={44} />
          <Text variant="caption" tone="foreground" className="max-w-full text-center font-semibold">
            {t(page)}
          </Text>
        </Card>
      ))}
    </TileGrid>
  );
}
