import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { numberTexts } from '@/locales/numbers';
import { useToast } from '@/hooks/use-feedback';

interface Props {
  type: 'number' | 'menu';
  id: string;
  /** The form around them has changes, which neither screen will show. */
  unsaved: boolean;
}

/** Two ways to see where calls to a number or a menu end up. */
export function RouteButtons({ type, id, unsaved }: Props) {
  const t = useTexts(numberTexts);
  const navigate = useNavigate();
  const toast = useToast();
  const buttons = [
    { icon: 'account-tree', label: t('routeMap'), open: () => navigate.open('RouteMap', { type, id }) },
    { icon: 'play-arrow', label: t('testCall'), open: () => navigate.open('TestCall', { [`${type}Id`]: id }) },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map(({ open, ...look }) => (
        <Button
          key={look.icon}
          {...look}
          compact
          variant="tinted"
          className="min-w-[45%] grow"
          onPress={() => {
            if (unsaved) toast(t('showsSaved'), 'warning');
            open();
          }}
        />
      ))}
    </View>
  );
}
