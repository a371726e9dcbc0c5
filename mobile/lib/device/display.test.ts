import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { raiseBrightness } from './display';

const mockWindow = { brightness: 'the system’s' as number | string };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: () => Promise.reject(new Error('This phone has no such setting')),
  setBrightnessAsync: async (level: number) => (mockWindow.brightness = level),
  restoreSystemBrightnessAsync: async () => (mockWindow.brightness = 'the system’s'),
}));

test('an Android phone that cannot tell its brightness still brightens, and goes back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const leave = raiseBrightness();
  await waitFor(() => expect(mockWindow.brightness).toBe(1));
  leave();
  await waitFor(() => expect(mockWindow.brightness).toBe('the system’s'));
});
