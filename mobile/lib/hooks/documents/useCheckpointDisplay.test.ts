import { act, renderHook, waitFor } from '@testing-library/react-native';
import { blockCapture } from '@/lib/device/display';
import { setPreferences } from '@/lib/stores/preferences';
import { useCheckpointDisplay } from './useCheckpointDisplay';

const DIM = 0.3;
const mockScreen = { brightness: DIM, awake: new Set<string>(), capturable: true, blurred: false };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (level: number) => (mockScreen.brightness = level),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockScreen.awake.add(tag),
  deactivateKeepAwake: async (tag: string) => mockScreen.awake.delete(tag),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => (mockScreen.capturable = false),
  allowScreenCaptureAsync: async () => (mockScreen.capturable = true),
  enableAppSwitcherProtectionAsync: async () => (mockScreen.blurred = true),
  disableAppSwitcherProtectionAsync: async () => (mockScreen.blurred = false),
}));

const showCode = () => renderHook(useCheckpointDisplay, { initialProps: true });
const expectScreen = (brightness: number, awake: number) =>
  waitFor(() =>
    expect([mockScreen.brightness, mockScreen.awake.size]).toEqual([brightness, awake]),
  );

beforeEach(() => setPreferences({ nightBrightness: false }));

test('the screen is bright and awake while a code shows, and as it was after', async () => {
  const { rerender } = showCode();
  await expectScreen(1, 1);
  rerender(false);
  await expectScreen(DIM, 0);
});

test('going from one document to the other does not leave the screen bright', async () => {
  const first = showCode();
  await expectScreen(1, 1);
  const second = showCode();
  first.unmount();
  await expectScreen(1, 1);
  second.unmount();
  await expectScreen(DIM, 0);
});

test('night mode leaves the brightness alone', async () => {
  const { unmount } = showCode();
  await expectScreen(1, 1);
  await act(() => setPreferences({ nightBrightness: true }));
  await expectScreen(DIM, 1);
  unmount();
  showCode();
  await expectScreen(DIM, 1);
});

test('screenshots are blocked until the document is left', async () => {
  const leave = blockCapture();
  await waitFor(() => expect(mockScreen).toMatchObject({ capturable: false, blurred: true }));
  leave();
  await waitFor(() => expect(mockScreen).toMatchObject({ capturable: true, blurred: false }));
});
