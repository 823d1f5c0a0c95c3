import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PermissionResponse } from 'expo';
import type { Permission } from './device';

type Enquiry = () => Promise<PermissionResponse>;

/**
 * Android also says "denied" of notifications that were never asked for, and of an "Only this time" that has lapsed.
 * Remembering the person's own answer tells those from a refusal.
 */
export function phonePermission(name: string, read: Enquiry, ask: Enquiry): Permission {
  const answerKey = `luuri.permission:${name}`;
  return {
    async permission() {
      const { status, canAskAgain } = await read();
      if (status !== 'denied' || !canAskAgain) return status;
      return (await AsyncStorage.getItem(answerKey)) === 'denied' ? 'denied' : 'undetermined';
    },
    async request() {
      const { status } = await ask();
      await AsyncStorage.setItem(answerKey, status);
      return status;
    },
  };
}
