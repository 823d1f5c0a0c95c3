import type { DeviceContact } from '@/lib/device/device';
import { readPhoneNumber } from '@shared/phone/phone-number';
import { useQuery } from '@tanstack/react-query';
import { useMe } from './use-me';
import { usePermission } from './use-permission';
import { useServices } from './use-services';

function inE164(contacts: DeviceContact[], country: string) {
  const all = contacts
    .map((contact) => ({
      ...contact,
      numbers: [...new Set(contact.numbers.flatMap((typed) => readPhoneNumber(typed, country).e164 ?? []))],
    }))
    .filter(({ name, numbers }) => name && numbers.length > 0)
    .sort((a, b) => a.name.localeCompare(b.name));
  return { all, byNumber: new Map(all.flatMap((contact) => contact.numbers.map((e164) => [e164, contact] as const))) };
}

/** The phone's own contacts, if the member has allowed it. They are kept in memory only, and never sent anywhere. */
export function useDeviceContacts() {
  const { device } = useServices();
  const { country } = useMe().organisation;
  const allowed = usePermission('contacts').state === 'granted';
  const { data } = useQuery({
    queryKey: ['device-contacts'],
    queryFn: async () => inE164(await device.contacts.list(), country),
    enabled: allowed,
    staleTime: Infinity,
    meta: { persist: false },
  });
  return allowed ? data : undefined;
}
