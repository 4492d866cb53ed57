import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from '@/services/sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('names the type of a shared file, by which Android lists the receiving apps', async () => {
  await nativeSharing.shareFile({ uri: 'file:///Payroll.csv', name: 'Payroll.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Payroll.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Payroll.csv',
  });
});

it('shares a link as the message, because Android ignores the url option', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeSharing.shareText('https://capnora.example/share/1');

  expect(share).toHaveBeenCalledWith({ message: 'https://capnora.example/share/1' });
});

it('copies text to the clipboard', async () => {
  await nativeSharing.copyText('AP1048213');

  expect(setStringAsync).toHaveBeenCalledWith('AP1048213');
});
