import { photoCodeOf, photoHashOf } from '@companion/core/pass/photo';
import {
  exampleClaims,
  exampleCode,
  exampleTrust,
  shownAt,
  vectors,
} from '@companion/core/pass/testing/example';
import { typedByScanner } from '@companion/core/pass/testing/handScanner';
import type { Trust } from '@companion/core/pass/trust';
import { EMPTY_LIST, trustOf } from '@companion/core/trust/heldList';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { AppState, Linking, StyleSheet, type AppStateStatus } from 'react-native';
import Toast from 'react-native-toast-message';
import { fixedColors } from '@/constants/theme';
import { sendRequestsAs } from '@/lib/api/bearer';
import { publicApi } from '@/lib/api/client';
import { Line } from '@/lib/services/checkpoint/testing/line';
import { resetClock } from '@/lib/services/clock';
import { queryClient } from '@/lib/services/queryClient';
import { loadTrust } from '@/lib/services/trust';
import { useHandOver, useTrust } from '@/lib/stores/trust';
import { Verifier } from './Verifier';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const { code } = vectors.example;
const { fullName } = exampleClaims;
const holder = { kind: 'document', fullName, rankId: 3, photoUrl: null };
const codeNamed = (name: string) => vectors.cases.find((each) => each.name === name)!.code;
const permission = (status: string) => ({ status, granted: status === 'granted' }) as never;
const listOf = (inherited: Trust) => trustOf({ ...EMPTY_LIST, ...inherited, inherited });

let line: Line;

const findCamera = () => screen.UNSAFE_queryByType('CameraView' as never);
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const expectVerdict = async (word: string) => expect(await screen.findByText(word)).toBeTruthy();
const isGreen = () =>
  StyleSheet.flatten(screen.getByTestId('verdict').props.style).backgroundColor ===
  fixedColors.valid;
const vibrations = () => jest.mocked(notificationAsync).mock.calls.flat();

/** A tap, and the moment that a person takes before the next one. */
async function press(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await wait(700);
}

function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, onChange]) => onChange(state)));
}

async function scan(data: string, frames = 1) {
  const { onBarcodeScanned } = findCamera()!.props;
  await act(async () => {
    for (let frame = 0; frame < frames; frame++) onBarcodeScanned({ data });
  });
}

async function answer(url: string, body: unknown) {
  await act(async () => (await line.next(url)).answer(body));
}

/** Opens the scanner on a phone that has the vectors' list, and no network unless `online`. */
async function open({ online = false, access = 'granted' } = {}) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission(access));
  line.isDown = true;
  render(
    <QueryClientProvider client={queryClient}>
      <Verifier />
    </QueryClientProvider>,
  );
  await wait(0);
  line.isDown = !online;
  line.urls.length = 0;
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: shownAt });
  line = new Line();
  publicApi.defaults.adapter = line.adapter;
  await resetClock();
  await loadTrust();
  useTrust.setState({ trust: listOf(exampleTrust) });
});

describe('with no network', () => {
  test.each([
    ['a live document', 'Valid', 'Military document', null, true],
    ['a screenshot from two minutes ago', 'Expired', /made 2 min ago/, 'warning', true],
    ['73 hours after the last sync', 'Expired', /does not mean .* revoked/, 'warning', true],
    ['withdrawn', 'Invalid', 'This code was withdrawn', 'error', true],
    ['signed by an unknown key', 'Cannot check', /does not know the code’s key/, 'warning', false],
    ['a copied credential on another phone', 'Invalid', /signature does not/, 'error', false],
    ['cut short', 'Invalid', 'The code is damaged', 'error', false],
    ['a web link', 'Invalid', 'This is not a document code', 'error', false],
  ])('%s reads "%s"', async (name, word, detail, vibration, showsHolder) => {
    await open();
    await scan(codeNamed(name));
    await expectVerdict(word);
    expect(screen.getByText(detail)).toBeTruthy();
    expect(screen.queryByText(fullName) !== null).toBe(showsHolder);
    expect(vibrations()).toEqual(vibration ? [vibration] : []);
  });

  test('a code from a clock that runs ahead shows the gap', async () => {
    await open();
    await scan(await exampleCode({}, new Date(+shownAt + 5 * 3_600_000)));
    expect(await screen.findByText(/5 h ahead of this phone/)).toBeTruthy();
  });

  test('an unknown rank and a missing photo do not spoil the verdict', async () => {
    await open();
    await scan(await exampleCode({ rankId: 999, photoHash: null }));
    await expectVerdict('Valid');
    expect(screen.getByText('Unknown rank')).toBeTruthy();
    expect(screen.getByText(/This document has no photo/)).toBeTruthy();
    expect(isGreen()).toBe(true);
  });

  test('a list over a day old is called out, though the clock is turned back', async () => {
    await open();
    const later = new Date(+shownAt + 30 * 3_600_000);
    jest.setSystemTime(later);
    await scan(await exampleCode({}, later));
    expect(await screen.findByText(/updated 31 h ago/)).toBeTruthy();
    jest.setSystemTime(exampleTrust.issuedAt * 1000);
    await press('Scan next');
    expect(screen.getByText(/updated 31 h ago/)).toBeTruthy();
  });

  test('"My clock is right now" needs a confirmation, and cannot go behind the list', async () => {
    await open();
    const early = new Date(Date.parse(vectors.trust.issuedAt) - 600_000);
    jest.setSystemTime(early);
    const screenshot = await exampleCode({}, early);
    await scan(screenshot);
    await press('My clock is right now');
    await expectVerdict('Cannot check');
    await press('Yes, the time is right');
    await scan(screenshot);
    await expectVerdict('Cannot check');
  });

  test("a photo is shown for its own valid pass, and never for the next person's", async () => {
    const portrait = Uint8Array.of(1, 2, 3);
    const pass = await exampleCode({ photoHash: photoHashOf(portrait) });
    await open();
    await scan(pass);
    expect([isGreen(), vibrations()]).toEqual([false, []]);
    await scan(photoCodeOf(portrait));
    expect(screen.getByTestId('holder-photo')).toBeTruthy();
    expect([isGreen(), vibrations()]).toEqual([true, ['success']]);

    await press('Scan next');
    await scan(code);
    await expectVerdict('Now scan the photo code');
    expect(screen.queryByTestId('holder-photo')).toBeNull();
  });

  test('a newer list judges the code again, as at its scan', async () => {
    await open();
    await scan(code);
    await wait(100_000);
    const newer = { ...exampleTrust, issuedAt: Math.floor(Date.now() / 1000) };
    await act(async () => useTrust.setState({ trust: listOf(newer) }));
    await expectVerdict('Valid');
    await act(async () =>
      useTrust.setState({ trust: listOf({ ...newer, withdrawn: exampleClaims.passId }) }),
    );
    await expectVerdict('Invalid');
    expect(vibrations()).toEqual(['error']);
  });

  test.each([
    ['the app is left', () => setAppState('background')],
    ['the phone has slept', async () => jest.setSystemTime(Date.now() + 3_600_000)],
    [
      'two minutes pass, though the date is turned back',
      () => {
        jest.setSystemTime(0);
        return wait(120_000);
      },
    ],
  ])('a verdict clears when %s', async (_, happen) => {
    await open();
    await scan(code);
    await expectVerdict('Valid');
    await happen();
    await wait(100);
    expect(screen.queryByText(fullName)).toBeNull();
  });
});

describe('with a network', () => {
  test('thirty frames give one check, and the next scan clears it', async () => {
    await open({ online: true });
    await scan(code, 30);
    await expectVerdict('Valid');
    expect(line.urls.filter((url) => url === '/qr-verify')).toHaveLength(1);

    await press('Scan next');
    expect(screen.queryByText(fullName)).toBeNull();
    await scan(codeNamed('withdrawn'));
    await expectVerdict('Invalid');
  });

  test('the verdict is provisional until the server gives the present name and rank', async () => {
    await open({ online: true });
    await scan(await exampleCode({ photoHash: null, fullName: 'Old Name', rankId: 999 }));
    expect(screen.getByText(/Provisional/)).toBeTruthy();
    expect([isGreen(), vibrations()]).toEqual([false, []]);
    await answer('/qr-verify', { verdict: 'valid', reason: null, holder });
    for (const text of [/Checked by the server/, fullName, 'Senior Private']) {
      expect(screen.getByText(text)).toBeTruthy();
    }
    expect([isGreen(), vibrations()]).toEqual([true, ['success']]);
  });

  test('a refusal by the server interrupts the photo scan, vibrates and renews the list', async () => {
    await open({ online: true });
    await scan(code);
    await answer('/qr-verify', { verdict: 'invalid', reason: 'withdrawn', holder });
    await expectVerdict('Invalid');
    expect(screen.getByText(/The server changed the result/)).toBeTruthy();
    expect([findCamera(), vibrations()]).toEqual([null, ['error']]);
    expect(line.urls).toEqual(['/qr-verify', expect.stringMatching(/^\/trust/)]);
  });

  test('a pass that the server does not know is given no date of expiry', async () => {
    await open({ online: true });
    await scan(code);
    await answer('/qr-verify', { verdict: 'expired', reason: 'passExpired', holder });
    expect(screen.getByText(/The server no longer accepts this code/)).toBeTruthy();
  });

  test('a refusal that comes after the scanner is closed is still told, by name', async () => {
    const show = jest.spyOn(Toast, 'show');
    await open({ online: true });
    await scan(code);
    screen.unmount();
    await answer('/qr-verify', { verdict: 'invalid', reason: 'withdrawn', holder });
    expect(show.mock.calls).toMatchObject([[{ text1: expect.stringContaining(fullName) }]]);
  });

  test("a signed-in guard's check carries the token at hand, and renews none", async () => {
    const signIn = new AbortController();
    const tokens = { accessToken: 'long-expired', refreshToken: 'unused' };
    sendRequestsAs({ signal: signIn.signal, tokens, keepTokens: jest.fn(), refused: jest.fn() });
    await open({ online: true });
    await scan(code);
    const { request } = await line.next('/qr-verify');
    signIn.abort();
    expect([request.headers.Authorization, line.urls]).toEqual([
      'Bearer long-expired',
      ['/qr-verify'],
    ]);
  });

  test('the server vouches for a key that this phone has not met', async () => {
    await open({ online: true });
    await scan(codeNamed('signed by an unknown key'));
    await answer('/qr-verify', { verdict: 'valid', reason: null, holder });
    await expectVerdict('Valid');
    expect(screen.getByText(fullName)).toBeTruthy();
  });

  test("a late answer about one person never lands on the next one's verdict", async () => {
    await open({ online: true });
    await scan(code);
    await press('Scan next');
    await scan(codeNamed('withdrawn'));
    await answer('/qr-verify', { verdict: 'valid', reason: null, holder });
    await expectVerdict('Invalid');
  });
});

describe('the camera', () => {
  test('is explained before it is asked for', async () => {
    await open({ access: 'undetermined' });
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission('granted'));
    await press('Allow the camera');
    expect(findCamera()).not.toBeNull();
  });

  test('when denied, offers the settings and resumes on return', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await open({ access: 'denied' });
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(findCamera()).toBeNull();

    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission('granted'));
    await setAppState('active');
    expect(findCamera()).not.toBeNull();
  });

  test('when it fails to start, says so and can be tried again', async () => {
    await open();
    act(() => findCamera()!.props.onMountError({ message: 'In use' }));
    expect(screen.getByText('The camera does not start')).toBeTruthy();
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission('granted'));
    await press('Try again');
    expect(findCamera()).not.toBeNull();
  });

  test('and its torch are off under a final verdict, and back for the next scan', async () => {
    await open();
    fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
    await scan(codeNamed('withdrawn'));
    expect(findCamera()).toBeNull();
    await press('Scan next');
    expect(findCamera()!.props.enableTorch).toBe(true);
  });

  test('is on for as long as the guard is told to keep aiming at a list', async () => {
    const progress = { step: 'receiving', gained: 1, lacking: 2 } as const;
    const receive = () => act(async () => useHandOver.setState({ progress }));
    await open();
    await scan(code);
    await receive();
    const trust = listOf({ ...exampleTrust, withdrawn: exampleClaims.passId });
    await act(async () => useTrust.setState({ trust }));
    await expectVerdict('Invalid');
    expect(findCamera()).not.toBeNull();

    await wait(700);
    await press('Scan next');
    await scan(codeNamed('cut short'));
    expect([screen.queryByTestId('hand-over'), findCamera()]).toEqual([null, null]);
  });
});

test('a hand scanner under a Ukrainian layout gets the verdict', async () => {
  await open({ access: 'denied' });
  await press('Enter a code');
  const type = (text: string) =>
    act(async () =>
      fireEvent(screen.getByLabelText('Document or photo code'), 'submitEditing', {
        nativeEvent: { text },
      }),
    );
  await type(typedByScanner(code, { layout: 'ukrainian' }));
  await expectVerdict('Valid');
});
