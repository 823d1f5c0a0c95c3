import { loadDevice } from '@/lib/device/load-device';
import { expect, jest, test } from '@jest/globals';
import { contactEndpoints } from '@shared/contracts/contacts';
import { callEndpoints } from '@shared/contracts/live-calls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { openSettings, openURL } from 'expo-linking';
import { Vibration } from 'react-native';
import { openApp, openAt, press, ringMe, ringOfMe, server } from './support/app';
import { deliverPush, phone, player, tapPush } from './support/phone';
import { moveAppTo } from './support/system';

const now = () => new Date().toISOString();
const mother = { id: '1', fullName: 'Äiti', company: null, phones: [{ number: '050 123 4567' }] };

test('a tapped push opens the Incoming sheet, which rings and vibrates until the ring ends', async () => {
  const [vibrate, cancel] = [jest.spyOn(Vibration, 'vibrate'), jest.spyOn(Vibration, 'cancel')];
  const { id } = ringMe({ callerName: 'Test Oy' });
  tapPush({ callId: id });
  await openApp();
  await screen.findByRole('heading', { name: 'Test Oy' });
  await waitFor(() => expect([player.play.mock.calls.length, vibrate.mock.calls.length]).toEqual([1, 1]));
  await waitFor(() => expect([server.records.me.deviceToken, server.isListenedTo()]).toEqual([phone.pushToken, true]));
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: false });

  server.putCall({ id, rings: [] });
  await waitFor(() => expect(cancel).toHaveBeenCalled());
  expect(screen.queryByRole('button', { name: 'Answer' })).toBeNull();
});

test('a call can be answered while the ringing SIM keeps the audio to itself', async () => {
  phone.inSimCall = true;
  ringMe();
  await openApp();
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  await press('Answer');
  expect(await screen.findByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
});

test('a push that arrives brings the ring that the socket failed to', async () => {
  const call = server.putCall({ waitingSince: now() });
  await openAt('calls');
  await screen.findByRole('button', { name: 'Pick up' });
  // Once as the app starts, and once as its socket opens.
  await waitFor(() => expect(server.requestsTo(callEndpoints.live).length).toBeGreaterThanOrEqual(2));

  Object.assign(call, { rings: [ringOfMe()], revision: call.revision + 1 });
  deliverPush({ callId: call.id });
  expect(await screen.findByRole('button', { name: 'Answer' })).toBeOnTheScreen();
});

test('a push that is tapped after the caller hung up opens the missed call, and nothing rings', async () => {
  const { id } = server.putCall({
    callerName: 'Test Oy',
    status: 'missed',
    missReason: 'nobody_answered',
    endedAt: now(),
  });
  tapPush({ callId: id });
  await openApp();
  await screen.findByRole('button', { name: /Call back/ });
  expect(player.play).not.toHaveBeenCalled();
});

test('a ring that a colleague took while the app was in the background is gone on return', async () => {
  const call = ringMe();
  await openApp();
  await screen.findByRole('button', { name: 'Answer' });
  await waitFor(() => expect(server.isListenedTo()).toBe(true));

  moveAppTo('background');
  Object.assign(call, { rings: [], revision: call.revision + 1 });
  const fetches = server.requestsTo(callEndpoints.live).length;
  moveAppTo('active');
  await waitFor(() => expect(server.requestsTo(callEndpoints.live).length).toBeGreaterThan(fetches));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Answer' })).toBeNull());
});

test.each([
  ['granted', 'Test Oy', 'Test Oy'],
  ['granted', null, 'Äiti'],
  ['denied', null, '050 1234567'],
])('with contacts %s and the shared name %s, the caller is %s', async (permission, callerName, shown) => {
  Object.assign(phone, { contacts: [mother], permissions: { ...phone.permissions, contacts: permission } });
  ringMe({ callerName });
  await openApp();
  expect(await screen.findByRole('heading', { name: shown })).toBeOnTheScreen();
});

test('a device contact reaches the server only when it is shared', async () => {
  phone.contacts = [mother];
  await openAt('dialer');
  await press('Contacts', 'radio');
  await press('Add Äiti to shared contacts');
  expect(server.requestsTo(contactEndpoints.create)).toEqual([]);
  await press('Save');
  await waitFor(() => expect(server.records.contacts).toMatchObject([{ name: 'Äiti', source: 'device' }]));
});

test('an administrator finds one of the phone’s contacts and shares only that', async () => {
  phone.contacts = [mother, { id: '2', fullName: 'Putki Oy', company: null, phones: [{ number: '09 123 456' }] }];
  await openAt('admin/contacts');
  await press(/from this phone/i);
  await screen.findByText('Äiti');
  fireEvent.changeText(screen.getAllByLabelText('Search name or number').at(-1), 'putki');
  await waitFor(() => expect(screen.queryByText('Äiti')).toBeNull());
  await press(/Putki Oy/);
  await press('Save');
  await waitFor(() => expect(server.records.contacts).toMatchObject([{ name: 'Putki Oy', source: 'device' }]));
});

test('with contacts denied, sharing from the phone lists none and leads to its settings', async () => {
  phone.contacts = [mother];
  phone.permissions.contacts = 'undetermined';
  phone.answers.contacts = 'denied';
  await openAt('admin/contacts');
  await press(/from this phone/i);
  await press('Allow contacts');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(screen.queryByText('Äiti')).toBeNull();
});

test('with the microphone denied, an emergency number still opens the phone’s dialler', async () => {
  phone.permissions.microphone = 'denied';
  await (await loadDevice()).microphone.request();
  await openAt('dialer');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  for (const key of '112') await press(key);
  await press('Call');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:112'));
});

test('denied notifications are a warning on Home, and denied contacts a hint in Settings', async () => {
  Object.assign(phone.permissions, { push: 'undetermined', contacts: 'undetermined' });
  Object.assign(phone.answers, { push: 'denied', contacts: 'denied' });
  await openApp();
  await screen.findByText('Incoming calls won’t ring when the app is closed');
  await press('Settings', 'tab');
  await press(/Contact access/);
  expect(await screen.findByText(/identified from shared contacts only/)).toBeOnTheScreen();
});

test('a first start asks for notifications, and registers for pushes once they are allowed', async () => {
  phone.permissions.push = 'undetermined';
  await openApp();
  await waitFor(() => expect(server.records.me.deviceToken).toBe(phone.pushToken));
});

test('what was allowed or added in the system’s own apps takes effect on return', async () => {
  Object.assign(phone.permissions, { push: 'denied', contacts: 'denied' });
  server.putCall({ waitingSince: now() });
  await openAt('calls');
  await screen.findByText('050 1234567');

  Object.assign(phone.permissions, { push: 'granted', contacts: 'granted' });
  phone.contacts = [mother];
  moveAppTo('active');
  await screen.findByText('Äiti');
  await waitFor(() => expect(server.records.me.deviceToken).toBe(phone.pushToken));

  phone.contacts = [{ ...mother, fullName: 'Mummo' }];
  moveAppTo('active');
  expect(await screen.findByText('Mummo')).toBeOnTheScreen();
});
