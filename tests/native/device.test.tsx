import { loadDevice } from '@/lib/device/load-device';
import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { setNotificationChannelAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deliverPush, phone, resetPhone, tapPush } from './support/phone';

let device;
beforeEach(async () => {
  jest.clearAllMocks();
  resetPhone();
  await AsyncStorage.clear();
  device = await loadDevice();
});

test.each(['contacts', 'microphone', 'push'].flatMap((kind) => ['granted', 'denied'].map((answer) => [kind, answer])))(
  'the %s permission counts as %s only once the person has said so',
  async (kind, answer) => {
    phone.permissions[kind] = 'undetermined';
    phone.answers[kind] = answer;
    const { permission, request } = device[kind];
    expect([await permission(), await request(), await permission()]).toEqual(['undetermined', answer, answer]);
  },
);

test('an "Only this time" that has lapsed on Android is no refusal, and so does not stop calling', async () => {
  phone.permissions.microphone = 'undetermined';
  await device.microphone.request();
  phone.permissions.microphone = 'denied';
  expect(await device.microphone.permission()).toBe(Platform.OS === 'android' ? 'undetermined' : 'denied');
});

test('contacts without a number are left out, and a firm goes by its company name', async () => {
  phone.contacts = [
    { id: '1', fullName: 'No Number', phones: [] },
    { id: '2', fullName: null, company: 'Test Oy', phones: [{ number: '040 123 4567' }, {}] },
  ];
  expect(await device.contacts.list()).toEqual([
    { id: '2', name: 'Test Oy', company: 'Test Oy', numbers: ['040 123 4567'] },
  ]);
});

test('Android gets its channel for calls along with the push token', async () => {
  expect(await device.push.token()).toBe(phone.pushToken);
  expect(setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(Platform.OS === 'android' ? ['calls'] : []);
});

test('pushes are reported on arrival and on a tap, and the tap that started the app only once', () => {
  const heard = [];
  tapPush({ callId: 'first' });
  device.push.onTap(({ callId }) => heard.push(callId))();
  device.push.onTap(({ callId }) => heard.push(callId));
  device.push.onArrival(({ callId }) => heard.push(callId));
  deliverPush({ callId: 'second' });
  tapPush({ callId: 'third' });
  expect(heard).toEqual(['first', 'second', 'third']);
});

test('a shared file stays in the cache folder whatever its name', async () => {
  const bytes = new Uint8Array([1, 2]);
  await device.files.shareFile({ name: '../Åke/raportti.csv', mimeType: 'text/csv', bytes });
  const uri = 'file:///cache/shared/..-Åke-raportti.csv';
  expect(phone.files.get(uri)).toBe(bytes);
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
});

test("an operator code reaches the phone's dialler whole", async () => {
  await device.dial('*#21#');
  expect(openURL).toHaveBeenCalledWith('tel:*%2321%23');
});
