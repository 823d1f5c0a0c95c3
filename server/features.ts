import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { licenceRoutes } from './licences/routes';
import { organisationRoutes } from './organisations/routes';
import type { Services } from './services';

export const featureRoutes = (services: Services): Route[] => [
  // Every feature's routes. Their order does not matter.
  ...authRoutes(services),
  ...auditRoutes(services),
  ...healthRoutes(services),
  ...licenceRoutes(services),
  ...organisationRoutes(services),
];

/** Starts work that runs without a request, and returns a way to stop it. */
type Job = (services: Services) => () => unknown;

export const featureJobs: Job[] = [
  // Every server process runs each of these.
];
