import type { DeviceContact } from '@/lib/device/device';
import { contactTexts } from '@/locales/contacts';
import { byName } from '@shared/by-name';
import type { Organisation } from '@shared/contracts/organisation';
import { readPhoneNumber } from '@shared/phone/phone-number';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useMe } from './use-me';
import { usePermission } from './use-permission';
import { useServices } from './use-services';
import { useTexts } from './use-texts';

const queryKey = ['device-contacts'];

function inE164(asTyped: DeviceContact[], { country, language }: Organisation) {
  const all = asTyped
    .map((contact) => ({
      ...contact,
      numbers: [...new Set(contact.numbers.flatMap((typed) => readPhoneNumber(typed, country).e164 ?? []))],
    }))
    .filter(({ numbers }) => numbers.length > 0)
    .sort(byName(language));
  return {
    asTyped,
    all,
    byNumber: new Map(all.flatMap((contact) => contact.numbers.map((e164) => [e164, contact] as const))),
  };
}

/** The phone's own contacts, if the member has allowed it. They are kept in memory only, and never sent anywhere. */
export function useDeviceContactsQuery(allowed: boolean) {
  const t = useTexts(contactTexts);
  const { device, queryClient } = useServices();
  const { organisation } = useMe();
  return useQuery({
    queryKey,
    async queryFn() {
      const asTyped = await device.contacts.list().catch(() => Promise.reject(new Error(t('notRead'))));
      // They are listed each time the app comes to the front, often for a ringing call, and reading numbers is slow.
      const known = queryClient.getQueryData<ReturnType<typeof inE164>>(queryKey);
      return known && replaceEqualDeep(known.asTyped, asTyped) === known.asTyped
        ? known
        : inE164(asTyped, organisation);
    },
    enabled: allowed,
    staleTime: Infinity,
    meta: { persist: false },
  });
}

export function useDeviceContacts() {
  const allowed = usePermission('contacts').state === 'granted';
  const { data } = useDeviceContactsQuery(allowed);
  return allowed ? data : undefined;
}
