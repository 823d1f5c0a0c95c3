import { useMemberService } from '@/hooks/use-member-service';
import { presenceService } from '@/lib/presence/presence-service';

/** Starts following states and sending the queue, whichever screen opens first. */
export function PresenceSync() {
  useMemberService(presenceService);
  return null;
}
