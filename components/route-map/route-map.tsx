import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { UnreachedNotice } from '@/components/menus/unreached-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { ShowMore } from '@/components/ui/show-more';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { routeMapTexts } from '@/locales/route-map';
import { reachedIds, routeTree, stepsOf, type Routes, type RouteStep } from '@shared/routing/route-tree';
import { Branches } from './branches';
import { StepCard } from './step-card';
import { useStepLooks } from './use-step-looks';

/** A step's card at its narrowest, with the screen's margins. */
const leastWidth = 230;
const levelWidth = 30;
/** More cannot be taken in at once. A larger map is cut at a level, from which it can be followed on. */
const mostSteps = 60;
const straysAtOnce = 10;

const stepsWithin = (step: RouteStep, levels: number): number =>
  levels < 0
    ? 0
    : step.branches.reduce((sum, next) => sum + stepsWithin(next, levels - Number(next.when !== 'always')), 1);

function levelsToDraw(top: RouteStep, room: number) {
  let levels = Math.min(10, Math.max(2, Math.floor(room / levelWidth)));
  while (levels > 1 && stepsWithin(top, levels) > mostSteps) levels--;
  return levels;
}

export function RouteMap({ routes, type, id }: { routes: Routes; type: 'number' | 'menu'; id: string }) {
  const t = useTexts(routeMapTexts);
  const f = useFormat();
  const looks = useStepLooks(routes);
  const { width, fontScale } = useWindowDimensions();
  /** The steps that were followed past the edge of the screen. The last one is drawn as the root. */
  const [followedIds, setFollowedIds] = useState<string[]>([]);
  const [straysShown, setStraysShown] = useState(straysAtOnce);

  const root = routeTree(routes, type, id);
  const branching = stepsOf(root).filter((step) => step.branches.length > 0);
  const followed = branching.find((step) => step.id === followedIds.at(-1));
  const deserted = branching.filter(looks.hasNobody).map((step) => looks.of(step).name ?? '');
  const reached = reachedIds(routes);
  const strayIds =
    type === 'number' && !followed ? [...routes.menus.keys()].filter((menuId) => !reached.has(menuId)) : [];
  const levels = levelsToDraw(followed ?? root, width - leastWidth * fontScale);

  return (
    <>
      {type === 'menu' && <UnreachedNotice menuId={id} />}
      {deserted.length > 0 && <Notice tone="warning" message={t('nobodyIn', { names: f.list(deserted) })} />}
      {followed && (
        <Button
          compact
          variant="tinted"
          icon="arrow-upward"
          label={t('higher')}
          onPress={() => setFollowedIds(followedIds.slice(0, -1))}
          className="self-start"
        />
      )}
      <View>
        <Branches
          step={followed ?? root}
          looks={looks}
          levels={levels}
          onFollow={(step) => setFollowedIds([...followedIds, step.id])}
        />
      </View>
      {strayIds.length > 0 && <SectionLabel>{t('unreached')}</SectionLabel>}
      {strayIds.slice(0, straysShown).map((menuId) => (
        <StepCard key={menuId} step={{ type: 'menu', id: menuId, repeated: false }} looks={looks} />
      ))}
      <ShowMore rest={strayIds.length - straysShown} onPress={() => setStraysShown(straysShown * 4)} />
    </>
  );
}
