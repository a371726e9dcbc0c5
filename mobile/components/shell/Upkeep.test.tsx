import type { User } from '@companion/core/api/account';
import { act, render } from '@testing-library/react-native';
import { markCrashReports } from '@/lib/device/crashReports';
import { sweepSharedFiles } from '@/lib/device/sharing/shareFile';
import { useSession } from '@/lib/stores/session';
import { useStartedUp } from '@/lib/stores/startUp';
import { Upkeep } from './Upkeep';

jest.mock('@/lib/device/crashReports', () => ({ markCrashReports: jest.fn() }));
jest.mock('@/lib/device/sharing/shareFile', () => ({ sweepSharedFiles: jest.fn() }));
// The event stream is native, and has tests of its own.
jest.mock('@/lib/services/push/liveUpdates', () => ({ followServer: () => () => undefined }));

test('shared files go after a start and at a sign-out, and crash reports forget the member', () => {
  useSession.setState({ user: { id: 'opaque-id', fullName: 'Коваленко' } as User });
  render(<Upkeep />);
  act(() => useStartedUp.setState(true));
  expect(sweepSharedFiles).toHaveBeenCalledTimes(1);

  act(() => useSession.setState({ user: null }));
  expect(sweepSharedFiles).toHaveBeenCalledTimes(2);
  expect(jest.mocked(markCrashReports).mock.calls).toEqual([['opaque-id'], [undefined]]);
});
