import { usesEndpoint } from '@shared/contracts/uses';
import { route } from '../http/route';
import type { Services } from '../services';
import { usagesOf } from './usages';

export const setupRoutes = ({ db }: Services) => [
  route(usesEndpoint, async ({ actor, query }) => ({ usedBy: await usagesOf(db, actor.orgId, query.of) })),
];
