import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { shareImageOf } from './shareImage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view: unknown, { fileName, format }: Record<string, string>) =>
    `file:///cache/${fileName}.${format}`,
}));

test('hands the captured file to the share sheet as a picture', async () => {
  await shareImageOf({} as View, 'certificate-7');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/certificate-7.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
