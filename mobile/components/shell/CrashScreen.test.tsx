import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { markCrashReports, startCrashReports } from '@/lib/device/crashReports';
import { noteFailure } from '@/lib/device/failures';
import { SignedOutError } from '@/lib/device/storage/types';
import '@/lib/stores/preferences';
import { CrashScreen } from './CrashScreen';

const mockSdk = { getCrashlytics: jest.fn(), recordError: jest.fn(), setUserId: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockSdk);
jest.mock('expo-router', () => ({ SplashScreen: { hideAsync: jest.fn() } }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const configure = (crashReports: boolean) =>
  Object.assign(Constants.expoConfig!, { extra: { crashReports } });

const enablePromiseRejectionTracker = jest.fn();
Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });

beforeEach(() => jest.clearAllMocks());

test('without Firebase it offers a retry and reports nothing', () => {
  configure(false);
  const retry = jest.fn();
  startCrashReports(noteFailure);
  render(<CrashScreen error={new Error('Broken')} retry={retry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalled();
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
});

test('with Firebase it reports where the error was, but not what it said', () => {
  configure(true);
  render(<CrashScreen error={new TypeError('No rank for Коваленко')} retry={jest.fn()} />);
  const [[, reported]] = mockSdk.recordError.mock.calls;
  expect(reported.message).toBe('TypeError');
  expect(reported.stack).toContain('CrashScreen.test');
  expect(reported.stack).not.toContain('Коваленко');
});

test.each([new TypeError('No rank for Коваленко'), 'Коваленко'])(
  'a release build hands the SDK a fatal error without its words (%#)',
  (thrown) => {
    configure(true);
    const release = jest.replaceProperty(globalThis as never, '__DEV__', false);
    const sdkHandler = jest.fn();
    mockSdk.getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(sdkHandler));
    const stop = startCrashReports(noteFailure);
    ErrorUtils.getGlobalHandler()(thrown, true);
    stop();
    release.restore();
    const [[reported, fatal]] = sdkHandler.mock.calls;
    expect(fatal).toBe(true);
    expect(`${reported} ${reported.stack}`).not.toContain('Коваленко');
  },
);

test('a release build reports a rejection that nothing handled, unless it is a sign-out', () => {
  configure(true);
  const release = jest.replaceProperty(globalThis as never, '__DEV__', false);
  startCrashReports(noteFailure)();
  release.restore();
  const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;
  onUnhandled(1, new SignedOutError());
  onUnhandled(2, new RangeError('No rank for Коваленко'));
  expect(mockSdk.recordError.mock.calls.map(([, error]) => error.message)).toEqual(['RangeError']);
});

test('reports carry the id of whoever is signed in, until they sign out', () => {
  configure(true);
  markCrashReports('opaque-id');
  markCrashReports(undefined);
  expect(mockSdk.setUserId.mock.calls.map(([, id]) => id)).toEqual(['opaque-id', '']);
});
