import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HOUSE, historyRow, replyWith } from '../../testing/histories.js';
import { savedAddress } from '../../testing/storedRecords.js';
import { shareSheet } from '../testing/mocks/printing';
import { press, renderApp } from '../testing/renderApp';

jest.mock('expo-file-system', () => require('../testing/mocks/printing').fileSystem);
jest.mock('expo-sharing', () => require('../testing/mocks/printing').sharing);

const ELM = { ...HOUSE, label: '9 Elm St, Norman, OK', lat: 35.3 };
const LIST = '412 Maple St, Norman OK\n9 Elm St, Norman OK';

async function openKept(options) {
  const addresses = [savedAddress({ ...HOUSE, lossDate: '2023-08-11' }, { isKept: true })];
  await renderApp({ records: { addresses }, ...options });
  await fireEventAsync(await screen.findByLabelText('Address, city or ZIP'), 'focus');
  await press(/^Kept addresses/);
  return screen.findByLabelText('Search, or paste a list');
}

test('a refused list is not lost, and a reviewed one is kept as it was corrected', async () => {
  const rows = [
    { line: 1, place: { ...HOUSE, clear: true, lossDate: '2024-05-21' } },
    { line: 2, place: null, claimNumber: 'B-2', unreadDate: '45149' },
  ];
  const read = jest
    .fn()
    .mockRejectedValueOnce({ status: 429, data: { message: 'Too many requests.' } })
    .mockResolvedValue({ rows });
  const field = await openKept({ routes: { '/geocode/list': read, '/geocode': [ELM] } });
  expect(Boolean(field.props.multiline)).toBe(Platform.OS === 'ios');
  await fireEventAsync.changeText(field, LIST);
  await screen.findByText('Too many requests.');
  expect(screen.getByLabelText(/^Rows from/)).toHaveProp('value', LIST);
  await press('Review');

  await press(/May 21, 2024/, 'radio');
  await press(/^Line 2/);
  await press(/^9 Elm St/);
  await screen.findByText('Not read as a date: 45149');
  await screen.findByText(/1 date not read/);
  await press('Keep 2 addresses');
  await screen.findByText('2 not checked');
  for (const text of ['May 21, 2024', 'Claim B-2']) expect(screen.getByText(text)).toBeVisible();

  await press('Remove all');
  await press('Remove 2');
  await screen.findByText('No kept addresses');
});

test('every row answers the question, which is exported and changes no date', async () => {
  const reply = replyWith({ hail: [historyRow('2024-05-21', [{ sizeIn: 1.75 }])] });
  await openKept({ pro: true, routes: { '/histories': { histories: [reply] } } });
  await fireEventAsync.changeText(screen.getByLabelText('Date or period'), '5/21/2024');
  await press('Export CSV');
  await screen.findByText('1 of 1 address');
  await waitFor(() =>
    expect(shareSheet.shared.at(-1).text).toContain('"May 21, 2024",2024-05-21,1.75,2.0 mi NE'),
  );
  await act(async () => shareSheet.close());

  await press('Clear the date');
  await screen.findByText('Aug 11, 2023');
});
