import { expect, test } from '@jest/globals';
import { reportEndpoints } from '@shared/contracts/reports';
import { addDays } from '@shared/schedule/wall-clock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openApp, server } from './support/app';
import { phone } from './support/phone';

test('the chosen period’s CSV is written to a file byte for byte and offered to the share sheet', async () => {
  const csv = Buffer.from('\ufeffCall report,Mäkelä Oy\r\n');
  server.on(reportEndpoints.csv, () => csv);
  await openApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Reports' }));
  fireEvent.press(await screen.findByRole('radio', { name: '7 days' }));
  await screen.findByText(/No calls in this period/);
  fireEvent.press(screen.getByRole('button', { name: 'Share CSV' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  const [{ query }] = server.requestsTo(reportEndpoints.csv);
  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toContain(`luuri-${addDays(query.to, -6)}-${query.to}.csv`);
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect([...phone.files.get(uri)]).toEqual([...csv]);
});
