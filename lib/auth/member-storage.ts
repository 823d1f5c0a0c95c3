import AsyncStorage from '@react-native-async-storage/async-storage';

export type MemberStorage = ReturnType<typeof openMemberStorage>;

/** One member's corner of the device's storage. */
export function openMemberStorage(email: string) {
  const prefix = `luuri.member:${email}:`;
  let wiped = false;
  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
    async setItem(key: string, value: string) {
      if (!wiped) await AsyncStorage.setItem(prefix + key, value);
    },
    /** For good: a save that was still waiting cannot bring anything back. */
    async wipe() {
      wiped = true;
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
