import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { callRoutes } from './calls/routes';
import { groupRoutes } from './groups/routes';
import { contactImportRoutes } from './contacts/import/routes';
import { contactRoutes } from './contacts/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { licenceRoutes } from './licences/routes';
import { menuRoutes } from './menus/routes';
import { messageFileCleanUp } from './messages/message-files';
import { messageRoutes } from './messages/routes';
import { numberRoutes } from './numbers/routes';
import { organisationRoutes } from './organisations/routes';
import { ringPushes } from './push/ring-pushes';
import { scheduleRoutes } from './schedules/routes';
import type { Services } from './services';
import { testCallRoutes } from './test-call/routes';

export const featureRoutes = (services: Services): Route[] => [
  // Every feature's routes. Their order does not matter.
  ...authRoutes(services),
  ...callRoutes(services),
  ...auditRoutes(services),
  ...contactRoutes(services),
  ...contactImportRoutes(services),
  ...healthRoutes(services),
  ...licenceRoutes(services),
  ...organisationRoutes(services),
  ...numberRoutes(services),
  ...groupRoutes(services),
  ...scheduleRoutes(services),
  ...messageRoutes(services),
  ...menuRoutes(services),
  ...testCallRoutes(services),
];

/** Starts work that runs without a request, and returns a way to stop it. */
type Job = (services: Services) => () => unknown;

export const featureJobs: Job[] = [
  // Every server process runs each of these.
  ringPushes,
  messageFileCleanUp,
];
