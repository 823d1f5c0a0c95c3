import { RouteMap } from '@/components/route-map/route-map';
import { useRoutes } from '@/components/routing/use-routes';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useNavigate, useParams } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { numberTexts } from '@/locales/numbers';
import { routeMapTexts } from '@/locales/route-map';

export default function RouteMapScreen() {
  const t = useTexts(routeMapTexts);
  const numbers = useTexts(numberTexts);
  const navigate = useNavigate();
  const { id, ...params } = useParams('RouteMap');
  const type = params.type === 'menu' ? 'menu' : 'number';
  const query = useRoutes();
  const exists = query.data?.[`${type}s`].has(id);
  return (
    <Screen
      title={numbers('routeMap')}
      onBack={navigate.back}
      footer={
        exists && (
          <Button
            variant="tinted"
            icon="play-arrow"
            label={numbers('testCall')}
            onPress={() => navigate.open('TestCall', { [`${type}Id`]: id })}
          />
        )
      }
    >
      <QueryView query={query} markStale>
        {(routes) =>
          exists ? (
            <RouteMap key={id} routes={routes} type={type} id={id} />
          ) : (
            <EmptyState icon="link-off" tone="muted" title={t('gone')} message={t('goneHow')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
