import { expect, test } from '@jest/globals';
import { messageEndpoints } from '@shared/contracts/messages';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { randomUUID } from 'node:crypto';
import { openApp, server } from './support/app';
import { phone, recorder } from './support/phone';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

async function startRecording(answer) {
  phone.permissions.microphone = 'undetermined';
  phone.answers.microphone = answer;
  await openApp();
  await press('Settings', 'tab');
  await press(/^Admin/);
  await press(/Voice messages/);
  await press('New voice message');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Closed');
  await press('Recording', 'radio');
  await press('Record');
}

test('with the microphone granted, the take is uploaded and the message saved from its preview', async () => {
  phone.files.set(phone.recordingUri, [1, 2, 3]);
  const audio = { audioUrl: 'http://127.0.0.1/take.wav', durationSec: 4 };
  const stored = { id: randomUUID(), orgId: randomUUID(), text: null, version: 1 };
  server.on(messageEndpoints.upload, () => ({ ...audio, audioToken: 'take-1' }));
  server.on(messageEndpoints.create, ({ body }) => ({ ...body, ...audio, ...stored }));
  await startRecording('granted');
  await screen.findByLabelText('Microphone level');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: true, playsInSilentMode: true });

  await press('Stop');
  await screen.findByRole('button', { name: 'Record again' });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
  await press('Save');
  await waitFor(() =>
    expect(server.requestsTo(messageEndpoints.create)).toMatchObject([
      { body: { name: 'Closed', source: 'recording', audioToken: 'take-1' } },
    ]),
  );
  await screen.findByRole('heading', { name: 'Voice messages' });
});

test('with the microphone denied, nothing is recorded and the system settings are offered', async () => {
  await startRecording('denied');
  await screen.findByText(/Luuri may not use the microphone/);
  await press(/^Open .*settings$/i);
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(recorder.record).not.toHaveBeenCalled();
});
