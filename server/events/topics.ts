import type { OrganisationEvent } from '@shared/contracts/events';
import type { Queries } from '../database/database';
import { send, type Topic } from './bus';

export const organisationEvents: Topic<{ orgId: string; events: OrganisationEvent[] }> = { name: 'events' };
export const signInEnded: Topic<{ signInId: string }> = { name: 'sign_in_ended' };

/** Tells every device of the organisation, on every server. */
export const publish = (db: Queries, orgId: string, ...events: OrganisationEvent[]) =>
  send(db, organisationEvents, { orgId, events });
