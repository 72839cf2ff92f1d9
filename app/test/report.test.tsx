import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';
import en from '../src/i18n/locales/en.json';
import { launch, press, type } from './support/phoneApp';

const AWKWARD = 'R&D #1 100% नमूना 😀 {{count}} $t(app.subtitle)';
const share = jest.spyOn(Share, 'share');

async function openReport() {
  share.mockResolvedValue({ action: Share.sharedAction });
  await launch();
  await press('tab', 'Checklist');
  await type({ 'New step': AWKWARD });
  await press('button', 'Add');
  await press('tab', 'Report');
  await press('button', 'Copy');
  return Clipboard.setString.mock.lastCall[0];
}

test('check 7: Copy puts the report on the clipboard, with the disclaimer last', async () => {
  const report = await openReport();
  expect(report).toContain('*Revenue estimate*\nNot yet calculated');
  expect(report).toContain(AWKWARD);
  expect(report.endsWith(en.app.disclaimer)).toBe(true);
});

test('with WhatsApp installed, its link carries the whole report', async () => {
  const report = await openReport();
  Linking.canOpenURL.mockResolvedValue(true);
  await press('button', 'Send via WhatsApp');
  const [, encoded] = Linking.openURL.mock.lastCall[0].match(/^whatsapp:\/\/send\?text=([^&#\s]+)$/);
  expect(decodeURIComponent(encoded)).toBe(report);
  expect(share).not.toHaveBeenCalled();
});

test.each([
  ['says no', async () => false],
  ['fails', () => Promise.reject(new Error('No such scheme'))],
])('check 8: when canOpenURL %s, a message appears and the share sheet opens', async (_, canOpen) => {
  const report = await openReport();
  Linking.canOpenURL.mockImplementation(canOpen);
  await press('button', 'Send via WhatsApp');
  expect(screen.getByText(en.report.whatsAppMissing)).toBeVisible();
  expect(share).toHaveBeenCalledWith({ message: report });
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('cancelling a share is no error, and a failed one says so', async () => {
  await openReport();
  share.mockResolvedValue({ action: Share.dismissedAction });
  await press('button', 'Share');
  expect([screen.queryByRole('alert'), screen.queryByText(en.report.shared)]).toEqual([null, null]);
  share.mockRejectedValue(new Error('No activity'));
  await press('button', 'Share');
  expect(screen.getByRole('alert')).toHaveTextContent(en.report.shareFailed);
});

test('Save as .txt writes the report, and Clear device data removes that file and all storage', async () => {
  const report = await openReport();
  await press('button', 'Save as .txt');
  await press('button', 'Save as .txt');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toBe(report);

  await press('tab', 'Save progress');
  for (const name of ['Privacy controls', 'Clear device data', 'Clear everything'])
    await press('button', name);
  expect(screen.getByText('Choose your language')).toBeVisible();
  expect([await AsyncStorage.getAllKeys(), file.exists]).toEqual([[], false]);
});

test('Portal steps opens the official site', async () => {
  await launch();
  await press('button', /^Portal steps,/);
  await press('button', 'Open the official site');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://gem.gov.in');
});
