// Stand-ins for a phone's hardware and system services. Their state outlasts a restart of the app.
import type { AppStateStatus } from 'react-native';

const blank = () => ({
  keychain: new Map<string, string>(),
  disk: new Map<string, string>(),
  files: new Map<string, Uint8Array>(),
  hasSignal: true,
  /** Each request that left the phone, as `POST /sync`. */
  requests: [] as string[],
  brightness: 0.4,
  captureBlocks: new Set<string>(),
  blursInSwitcher: false,
  /** What the fingerprint sensor will say of the next finger, and how often it was asked. */
  sensor: { accepts: true, asked: 0 },
  lastNoticeTap: null as object | null,
  notices: [] as { title: string; data?: object }[],
  appState: 'active' as AppStateStatus,
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
  networkListeners: new Set<() => void>(),
});

const mockPhone = blank();
export const phone = mockPhone;
export const takeNewPhone = () => Object.assign(phone, blank());

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockPhone.keychain.get(name) ?? null,
  setItemAsync: async (name: string, value: string) => void mockPhone.keychain.set(name, value),
  deleteItemAsync: async (name: string) => void mockPhone.keychain.delete(name),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (name: string) => mockPhone.disk.get(name) ?? null,
  setItem: async (name: string, value: string) => void mockPhone.disk.set(name, value),
  removeItem: async (name: string) => void mockPhone.disk.delete(name),
  multiRemove: async (names: string[]) => names.forEach((name) => mockPhone.disk.delete(name)),
  getAllKeys: async () => [...mockPhone.disk.keys()],
}));

jest.mock('expo-file-system', () =>
  jest.requireActual('./fileSystem').fileSystemOn(() => mockPhone.files),
);

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-camera', () => {
  const granted = async () => ({ status: 'granted', granted: true });
  return {
    Camera: { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: granted },
    CameraView: 'CameraView',
  };
});

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockPhone.brightness,
  setBrightnessAsync: async (level: number) => void (mockPhone.brightness = level),
  restoreSystemBrightnessAsync: async () => void (mockPhone.brightness = 0.4),
}));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async (key = 'default') => void mockPhone.captureBlocks.add(key),
  allowScreenCaptureAsync: async (key = 'default') => void mockPhone.captureBlocks.delete(key),
  enableAppSwitcherProtectionAsync: async () => void (mockPhone.blursInSwitcher = true),
  disableAppSwitcherProtectionAsync: async () => void (mockPhone.blursInSwitcher = false),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
  async authenticateAsync() {
    mockPhone.sensor.asked++;
    return { success: mockPhone.sensor.accepts };
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ type: process.env.EXPO_OS, data: 'push-token' }),
  addPushTokenListener: () => ({ remove: () => undefined }),
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => mockPhone.lastNoticeTap,
  clearLastNotificationResponse: () => void (mockPhone.lastNoticeTap = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  scheduleNotificationAsync: async ({ content }: any) => void mockPhone.notices.push(content),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: () => undefined },
}));

jest.mock('expo-video', () => ({ VideoView: 'VideoView' }));

// Only the keyboard's library uses it. Others load its 300 modules just to see whether it is there.
jest.mock('react-native-reanimated', () => {
  throw new Error('Reanimated needs a device');
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener: () => void) {
    mockPhone.networkListeners.add(listener);
    return () => mockPhone.networkListeners.delete(listener);
  },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    get currentState() {
      return mockPhone.appState;
    },
    addEventListener(type: string, listener: () => void) {
      if (type === 'change') mockPhone.appStateListeners.add(listener);
      return { remove: () => mockPhone.appStateListeners.delete(listener) };
    },
  },
}));
