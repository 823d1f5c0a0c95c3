import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { openSettings, openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import type { Device, DeviceContact, Secret } from './device';
import { deleteSharedFiles, phoneFiles } from './phone-files';
import { phonePermission } from './phone-permission';
import { phonePush, stopPushes } from './phone-push';

// A refresh can finish after the phone was locked, and a restored backup must not share its rotating token.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const inKeychain = <Value>(key: string): Secret<Value> => ({
  load: async () => JSON.parse((await SecureStore.getItemAsync(key, keychain)) ?? 'null'),
  save: (value) => SecureStore.setItemAsync(key, JSON.stringify(value), keychain),
  clear: () => SecureStore.deleteItemAsync(key, keychain),
});

async function listContacts(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES]);
  return contacts
    .map(({ id, fullName, company, phones }) => ({
      id,
      name: fullName || company || '',
      company: company || null,
      numbers: phones.flatMap(({ number }) => number || []),
    }))
    .filter(({ name, numbers }) => name && numbers.length > 0);
}

export const phoneDevice = (): Device => ({
  tokens: inKeychain('luuri.sign-in'),
  unsentSignOuts: inKeychain('luuri.sign-outs'),
  contacts: { ...phonePermission('contacts', getPermissionsAsync, requestPermissionsAsync), list: listContacts },
  microphone: phonePermission('microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  push: phonePush,
  files: phoneFiles,
  forgetMember: () => Promise.allSettled([stopPushes(), deleteSharedFiles()]),
  dial: async (number) => void (await openURL(`tel:${encodeURIComponent(number)}`)),
  openSettings: () => openSettings().then(() => true),
  // A phone closes the socket by itself when its network changes.
  onNetworkChange: () => () => {},
});
