import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HOUSE, historyRow, historyWith } from '../../../testing/histories.js';
import { storedRecords } from '../../../testing/storedRecords.js';
import { queryClient } from '../../api/queryClient';
import { App } from '../../App';
import { useGoToPlace } from '../../hooks/search/useGoToPlace';
import { forgetRecords } from '../../services/records';
import { fileSystem, printer, shareSheet } from '../../testing/mocks/printing';
import { answerWith, press } from '../../testing/renderApp';
import { ClearRecentsRow } from '../profile/ClearRecentsRow';
import { Button } from '../shared/Button';
import { SharePdfButton } from './SharePdfButton';

jest.mock('expo-print', () => require('../../testing/mocks/printing').print);
jest.mock('expo-sharing', () => require('../../testing/mocks/printing').sharing);
jest.mock('expo-file-system', () => require('../../testing/mocks/printing').fileSystem);

// The button and Profile's Clear alone, inside the app's own providers.
let mockScreen;
jest.mock('../../navigation/Screens', () => ({ Screens: () => mockScreen }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const HISTORY = historyWith({ hail: [historyRow('2024-05-03')] });

function Choose({ place }) {
  const { choose } = useGoToPlace();
  return <Button title="Choose" onPress={() => choose(place)} />;
}

async function openAt(place) {
  mockScreen = (
    <>
      <SharePdfButton place={place} history={HISTORY} question={null} />
      <Choose place={place} />
      <ClearRecentsRow />
    </>
  );
  await AsyncStorage.multiSet(storedRecords({ pro: true }));
  forgetRecords();
  render(<App />);
  await press('Choose');
  await press('Share PDF');
  await screen.findByLabelText('Insured');
}

async function share() {
  await press('Create PDF');
  await waitFor(() => expect(shareSheet.close).toBeTruthy());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled());
  await act(async () => shareSheet.close());
  await waitFor(() => expect(screen.queryByLabelText('Insured')).toBeNull());
  return shareSheet.shared.at(-1);
}

test('a PDF has its margins once and a readable name, and can be made again after a failure', async () => {
  answerWith({});
  await openAt(HOUSE);
  const { name, html, margins, textZoom } = await share();
  expect(name).toMatch(/^Hail history - 412 Maple St Norman OK - [\d-]+\.pdf$/);
  expect([html.match(/margin: (\d+)pt/)[1], margins?.top, textZoom]).toEqual(
    Platform.OS === 'ios' ? ['0', 36, undefined] : ['36', undefined, 100],
  );
  expect(html).toContain('swath is missing: no signal');

  answerWith({ '/radar/hail/cells': () => Promise.reject({ status: 404, data: {} }) });
  printer.hasNoData = true;
  await press('Share PDF');
  await press('Create PDF');
  await screen.findByText(/^Couldn't make or share the PDF/);
  expect((await share()).html).toContain('swath is missing: no data');
});

test('closing the sheet cancels a PDF that is being made', async () => {
  let answer;
  answerWith({ '/radar/hail/cells': () => new Promise((resolve) => (answer = resolve)) });
  await openAt(HOUSE);
  const before = [shareSheet.shared.length, fileSystem.Paths.cache.list().length];
  await press('Create PDF');
  await press('Close Share PDF');
  await act(async () => answer({ cells: [], cellDeg: 0.01 }));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect([shareSheet.shared.length, fileSystem.Paths.cache.list().length]).toEqual(before);
});

test('a claim stays with its address, and the preparer with the device', async () => {
  const standIn = { ...HOUSE, label: 'Norman, OK', precision: 'city', standIn: true };
  const typed = { 'Claim number': 'C-17', Insured: 'Lot 2 LLC', 'Prepared by': 'Desk 4' };
  const values = () => Object.keys(typed).map((label) => screen.getByLabelText(label).props.value);
  answerWith({});
  await openAt({ ...standIn, address: '1 Elm St, Norman, OK' });
  for (const [label, text] of Object.entries(typed)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  expect((await share()).html).toMatch(/C-17.*Lot 2 LLC.*Desk 4/s);

  screen.unmount();
  await openAt({ ...standIn, address: '3 Elm St, Norman, OK' });
  expect(values()).toEqual(['', '', 'Desk 4']);
  screen.unmount();
  await openAt({ ...standIn, address: '1 Elm St, Norman, OK' });
  expect(values()).toEqual(Object.values(typed));
});

test('Clear recent searches erases the PDFs and the claim', async () => {
  answerWith({});
  await openAt(HOUSE);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Insured'), 'Lot 2 LLC'));
  await share();
  expect(fileSystem.Paths.cache.list()).not.toEqual([]);
  await press(/^Clear recent searches/);
  await press('Clear');
  expect(fileSystem.Paths.cache.list()).toEqual([]);
  await press('Choose');
  await press('Share PDF');
  expect((await screen.findByLabelText('Insured')).props.value).toBe('');
});
