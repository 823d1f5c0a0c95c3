import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import type { Device, DeviceContact } from './device';
import { phonePush } from './phone-push';
import { pickFile } from './pick-file';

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

const cachedFile = (name: string) => new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));

export const phoneDevice = (): Device => ({
  tokens: {
    load: async () => JSON.parse((await SecureStore.getItemAsync(signInKey, keychain)) ?? 'null'),
    save: (signIn) => SecureStore.setItemAsync(signInKey, JSON.stringify(signIn), keychain),
    clear: () => SecureStore.deleteItemAsync(signInKey, keychain),
  },
  contacts: {
    permission: async () => (await getPermissionsAsync()).status,
    request: async () => (await requestPermissionsAsync()).status,
    list: listContacts,
  },
  microphone: {
    permission: async () => (await getRecordingPermissionsAsync()).status,
    request: async () => (await requestRecordingPermissionsAsync()).status,
  },
  push: phonePush(),
  files: {
    pick: pickFile,
    read: (uri) => new File(uri).arrayBuffer(),
    async shareFile({ name, mimeType, bytes }) {
      const file = cachedFile(name);
      file.create({ overwrite: true });
      await file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
    async shareUrl({ name, mimeType, url }) {
      const file = await File.downloadFileAsync(url, cachedFile(name), { idempotent: true });
      await shareAsync(file.uri, { mimeType });
    },
  },
  dial: async (number) => void (await openURL(`tel:${encodeURIComponent(number)}`)),
  openSettings: () => openSettings().then(() => true),
  // A phone closes the socket by itself when its network changes.
  onNetworkChange: () => () => {},
});
