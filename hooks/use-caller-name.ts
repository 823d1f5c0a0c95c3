import { outsideNumberOf } from '@shared/log/call-facts';
import { callTexts } from '@/locales/calls';
import type { CallRecord } from '@shared/contracts/call-records';
import { useCallback } from 'react';
import { useDeviceContacts } from './use-device-contacts';
import { useFormat } from './use-format';
import { useMe } from './use-me';
import { useTexts } from './use-texts';

/** Names a call's other party: by the shared contacts, then by this device's, and otherwise by the number. */
export function useCallerName() {
  const t = useTexts(callTexts);
  const f = useFormat();
  const deviceContacts = useDeviceContacts();
  const myId = useMe().member.id;
  return useCallback(
    (call: CallRecord, viewerId = myId) => {
      const e164 = outsideNumberOf(call);
      // Formatting a number is slow, and a row with a name does not show it.
      const number = () => e164 && f.phone(e164);
      const colleague = call.fromMemberId === viewerId ? call.calledName : null;
      const name = colleague ?? call.callerName ?? deviceContacts?.byNumber.get(e164 ?? '')?.name;
      return {
        name: name ?? number() ?? t('withheld'),
        get number() {
          return number();
        },
        e164,
        known: Boolean(name),
      };
    },
    [deviceContacts, f, myId, t],
  );
}
