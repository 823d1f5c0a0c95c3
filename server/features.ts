import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { callBackRoutes } from './call-backs/routes';
import { callRoutes } from './calls/routes';
import { groupRoutes } from './groups/routes';
import { contactImportRoutes } from './contacts/import/routes';
import { contactRoutes } from './contacts/routes';
import { dueStates } from './availability/due-states';
import { availabilityRoutes } from './availability/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { licenceExpiries } from './licences/expiries';
import { licenceRoutes } from './licences/routes';
import { callerRenaming } from './log/caller-names';
import { callLogging } from './log/log-ended-call';
import { logRoutes } from './log/routes';
import { menuRoutes } from './menus/routes';
import { menuTallying } from './menus/usage';
import { messageAudio } from './messages/message-audio';
import { messageFileCleanUp } from './messages/message-files';
import { messageRoutes } from './messages/routes';
import { numberRoutes } from './numbers/routes';
import { memberRoutes } from './members/routes';
import { organisationRoutes } from './organisations/routes';
import { ringPushes } from './push/ring-pushes';
import { recordingCollector } from './recordings/collector';
import { recordingRetention } from './recordings/retention';
import { recordingRoutes } from './recordings/routes';
import { reportRoutes } from './reports/routes';
import { sumStoring } from './reports/store-sums';
import { scheduleRoutes } from './schedules/routes';
import type { Services } from './services';
import { setupRoutes } from './setup/routes';
import { testCallRoutes } from './test-call/routes';

/** Every feature's routes. Their order does not matter. */
export function featureRoutes(services: Services): Route[] {
  const audioMaker = messageAudio(services);
  return [
    ...authRoutes(services),
    ...callRoutes(services),
    ...logRoutes(services),
    ...callBackRoutes(services),
    ...recordingRoutes(services),
    ...reportRoutes(services),
    ...auditRoutes(services),
    ...contactRoutes(services),
    ...contactImportRoutes(services),
    ...availabilityRoutes(services),
    ...memberRoutes(services),
    ...healthRoutes(services),
    ...licenceRoutes(services),
    ...organisationRoutes(services),
    ...numberRoutes(services),
    ...groupRoutes(services),
    ...scheduleRoutes(services),
    ...messageRoutes(services, audioMaker),
    ...menuRoutes(services, audioMaker),
    ...setupRoutes(services),
    ...testCallRoutes(services),
  ];
}

/** Starts work that runs without a request, and returns a way to stop it. */
type Job = (services: Services) => () => unknown;

export const featureJobs: Job[] = [
  // Every server process runs each of these.
  dueStates,
  licenceExpiries,
  ringPushes,
  messageFileCleanUp,
  callLogging,
  callerRenaming,
  recordingCollector,
  recordingRetention,
  sumStoring,
  // Last, since other calls' ends wait for the rows that it locks.
  menuTallying,
];
