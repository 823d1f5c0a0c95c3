import { Platform } from 'react-native';
import { browserDevice } from './browser-device';
import type { Device } from './device';

/** The phone's modules warn or throw as soon as a browser loads them. */
export async function loadDevice(): Promise<Device> {
  return Platform.OS === 'web' ? browserDevice() : (await import('./phone-device')).phoneDevice();
}
