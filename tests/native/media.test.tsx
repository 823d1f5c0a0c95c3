import { callDetailTexts } from '@/locales/call-detail';
import { messageTexts } from '@/locales/messages';
import { expect, test } from '@jest/globals';
import { messageEndpoints } from '@shared/contracts/messages';
import { recordingEndpoints } from '@shared/contracts/recordings';
import { reportEndpoints } from '@shared/contracts/reports';
import { addDays } from '@shared/schedule/wall-clock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { openAt, press, server } from './support/app';
import { phone, player, recorder } from './support/phone';

async function startRecording(answer) {
  phone.permissions.microphone = 'undetermined';
  phone.answers.microphone = answer;
  await openAt('admin/messages');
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

test('a sound file is picked from the phone and uploaded byte for byte', async () => {
  const uri = 'file:///cache/picked.mp3';
  phone.files.set(uri, [4, 5, 6]);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'picked.mp3', size: 3, uri }] });
  server.on(messageEndpoints.upload, () => ({ audioUrl: server.url, durationSec: 4, audioToken: 'take-1' }));
  await openAt('admin/messages/new');
  await press('Recording', 'radio');
  await press(messageTexts.en('pickFile'));
  await screen.findByRole('button', { name: 'Record again' });
  expect(server.requestsTo(messageEndpoints.upload).map(({ body }) => [...body])).toEqual([[4, 5, 6]]);
});

async function openVoicemail() {
  const endedAt = new Date().toISOString();
  const voicemail = {
    id: randomUUID(),
    kind: 'voicemail',
    url: `${server.url}/voicemail`,
    durationSec: 9,
  };
  const { id } = server.putCall({ status: 'voicemail', endedAt, hasVoicemail: true, recordings: [voicemail] });
  await openAt(`log/${id}`);
  return voicemail;
}

test('an exported voicemail is downloaded and offered to the share sheet', async () => {
  const file = { url: `${server.url}/export`, fileName: 'voicemail.m4a' };
  server.on(recordingEndpoints.export, () => file);
  await openVoicemail();
  await press(callDetailTexts.en('export'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/voicemail.m4a', { mimeType: 'audio/mp4' }),
  );
  expect(File.downloadFileAsync.mock.lastCall[0]).toBe(file.url);
});

test('a voicemail says that it cannot play during a call, and afterwards plays also on a silenced phone', async () => {
  phone.inSimCall = true;
  const voicemail = await openVoicemail();
  await press(/^Play:/);
  const failure = await screen.findByText(/audio couldn.t be played/);

  phone.inSimCall = false;
  await press(/^Play:/);
  await waitFor(() => expect(failure).not.toBeOnTheScreen());
  expect(player.replace).toHaveBeenCalledWith({ uri: voicemail.url });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
});

test('the chosen period’s CSV is written to a file byte for byte and offered to the share sheet', async () => {
  const csv = Buffer.from('\ufeffCall report,Mäkelä Oy\r\n');
  server.on(reportEndpoints.csv, () => csv);
  await openAt('reports');
  await press('7 days', 'radio');
  await screen.findByText(/No calls in this period/);
  fireEvent.press(screen.getByRole('button', { name: 'Share CSV' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  const [{ query }] = server.requestsTo(reportEndpoints.csv);
  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toContain(`luuri-${addDays(query.to, -6)}-${query.to}.csv`);
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect([...phone.files.get(uri)]).toEqual([...csv]);
});
