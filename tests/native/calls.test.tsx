import { expect, jest, test } from '@jest/globals';
import { contactEndpoints } from '@shared/contracts/contacts';
import { callEndpoints } from '@shared/contracts/live-calls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings, openURL } from 'expo-linking';
import { AppState, Linking, Vibration } from 'react-native';
import { openApp, server } from './support/app';
import { phone, player, tapPush } from './support/phone';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const now = () => new Date().toISOString();
const mother = { id: '1', fullName: 'Äiti', company: null, phones: [{ number: '050 123 4567' }] };

function ringMe(fields = {}) {
  const { id, name } = server.records.me;
  return server.putCall({
    waitingSince: now(),
    rings: [{ member: { id, name }, since: now(), claimed: false, pickedUp: false }],
    ...fields,
  });
}

function openAt(path) {
  Linking.getInitialURL.mockResolvedValueOnce(`luuri://${path}`);
  return openApp();
}

test('a tapped push opens the Incoming sheet, which rings and vibrates until the ring ends', async () => {
  const [vibrate, cancel] = [jest.spyOn(Vibration, 'vibrate'), jest.spyOn(Vibration, 'cancel')];
  const { id } = ringMe({ callerName: 'Test Oy' });
  tapPush({ callId: id });
  await openApp();
  await screen.findByRole('heading', { name: 'Test Oy' });
  await waitFor(() => expect([player.play.mock.calls.length, vibrate.mock.calls.length]).toEqual([1, 1]));
  await waitFor(() => expect([server.records.me.deviceToken, server.isListenedTo()]).toEqual([phone.pushToken, true]));

  server.putCall({ id, rings: [] });
  await waitFor(() => expect(cancel).toHaveBeenCalled());
  expect(screen.queryByRole('button', { name: 'Answer' })).toBeNull();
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
  const listen = jest.spyOn(AppState, 'addEventListener');
  const moveTo = (state) => listen.mock.calls.forEach(([type, listener]) => type === 'change' && listener(state));
  const call = ringMe();
  await openApp();
  await screen.findByRole('button', { name: 'Answer' });
  await waitFor(() => expect(server.isListenedTo()).toBe(true));

  moveTo('background');
  Object.assign(call, { rings: [], revision: call.revision + 1 });
  const fetches = server.requestsTo(callEndpoints.live).length;
  moveTo('active');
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

test('with the microphone denied, an emergency number still opens the phone’s dialler', async () => {
  phone.permissions.microphone = 'denied';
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
