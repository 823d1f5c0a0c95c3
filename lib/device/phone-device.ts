import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { openSettings, openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import type { Device, DeviceContact } from './device';
import { deleteSharedFiles, phoneFiles } from './phone-files';
import { phonePermission } from './phone-permission';
import { phonePush, stopPushes } from './phone-push';

const signInKey = 'luuri.sign-in';

// A refresh can finish after the phone was locked, and a restored backup must not share its rotating token.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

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
  tokens: {
    load: async () => JSON.parse((await SecureStore.getItemAsync(signInKey, keychain)) ?? 'null'),
    save: (signIn) => SecureStore.setItemAsync(signInKey, JSON.stringify(signIn), keychain),
    clear: () => SecureStore.deleteItemAsync(signInKey, keychain),
  },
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
