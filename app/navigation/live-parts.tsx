import { useEffect } from 'react';
import { IncomingSheet } from '@/components/call/incoming-sheet';
import { CallSync } from '@/components/calls/call-sync';
import { LogSync } from '@/components/log/log-sync';
import { useLateParts } from '@/components/ui/use-late-parts';
import { useMemberService } from '@/hooks/use-member-service';
import { useServices } from '@/hooks/use-services';
import { stayInSync } from '@/lib/live/stay-in-sync';
import { presenceService } from '@/lib/presence/presence-service';

/** What runs behind every screen. Mounted once the navigator is ready, so that it can navigate at once. */
export function LiveParts() {
  const services = useServices();
  useEffect(() => stayInSync(services), [services]);
  useEffect(() => services.feedback.dropQuestion, [services]);
  // Starts following states and sending the queue, whichever screen opens first.
  useMemberService(presenceService);
  // Starts their download, to have them before the first sheet or dropdown opens.
  useLateParts();
  return (
    <>
      <LogSync />
      <CallSync />
      <IncomingSheet />
    </>
  );
}
