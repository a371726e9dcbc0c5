// The whole app as a phone runs it, with real requests. Its timers move only while a test waits.
import { phone, takeNewPhone } from './hardware';
import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';
import type { AppStateStatus } from 'react-native';

type Library = typeof import('expo-router/testing-library');

const PATIENCE_MS = 45_000;
const STEP_MS = 25;
const nodeFetch = globalThis.fetch;

jest.setTimeout(300_000);

/** Node's sockets stand in for the radio. A request of an app that was closed gets no reply. */
function connectRadio(running: AbortSignal) {
  async function overTheAir<Reply>(request: string, send: () => Promise<Reply>, lost: Error) {
    if (!phone.hasSignal) throw lost;
    if (running.aborted) return new Promise<never>(() => undefined);
    phone.requests.push(request);
    return send().finally(() => running.aborted && new Promise(() => undefined));
  }

  const axios = jest.requireActual('../../node_modules/axios/dist/node/axios.cjs');
  const http = axios.getAdapter('http');
  axios.defaults.proxy = false;
  axios.defaults.adapter = (config: any) =>
    overTheAir(
      `${config.method.toUpperCase()} ${config.url}`,
      () => {
        // As a phone's XMLHttpRequest adapter does.
        if (config.data === undefined) config.headers.setContentType(null);
        return http({ ...config, timeout: 0 });
      },
      new axios.AxiosError('Network Error', 'ERR_NETWORK', config),
    );
  jest.doMock('axios', () => axios);
  jest.doMock('expo/fetch', () => ({
    fetch: (url: string, init: RequestInit) =>
      overTheAir('GET /events', () => nodeFetch(url, init), new TypeError('fetch failed')),
  }));
}

let closeRunningApp: (() => void) | undefined;

export function closeApp() {
  // Clearing the timers also resets their clock.
  const phoneTime = Date.now();
  closeRunningApp?.();
  closeRunningApp = undefined;
  jest.setSystemTime(phoneTime);
}

beforeEach(() => {
  takeNewPhone();
  jest.useFakeTimers();
});
afterEach(closeApp);

/** Starts the app afresh, with nothing but what the phone has stored. */
export async function launchApp(serverUrl: string, initialUrl = '/') {
  closeApp();
  const phoneTime = Date.now();
  jest.resetModules();
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: serverUrl, RNTL_SKIP_AUTO_CLEANUP: 'true' });
  const running = new AbortController();
  connectRadio(running.signal);
  const library: Library = jest.requireActual('expo-router/testing-library');
  const { act, fireEvent, renderRouter } = library;
  // Real replies arrive when they will, also outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const screen = renderRouter('./app', { initialUrl });
  jest.setSystemTime(phoneTime);
  closeRunningApp = () => {
    running.abort();
    screen.unmount();
    jest.clearAllTimers();
    phone.appStateListeners.clear();
    phone.networkListeners.clear();
  };

  const letTimePass = (ms = STEP_MS) =>
    act(async () => {
      await pause(STEP_MS);
      await jest.advanceTimersByTimeAsync(ms);
    });

  /** Gives what `look` returns, once it does not throw. */
  async function until<Seen>(look: () => Seen): Promise<Seen> {
    for (const deadline = performance.now() + PATIENCE_MS; ; await letTimePass()) {
      try {
        return look();
      } catch (error) {
        if (performance.now() < deadline) continue;
        const words = screen.queryAllByText(/./).map(({ props }) => props.children);
        throw new Error(
          `${(error as Error).message.slice(0, 500)}\nOn screen: ${words.join(' | ')}`,
        );
      }
    }
  }

  const find = (testId: string) => until(() => screen.getByTestId(testId));
  const app = {
    screen,
    until,
    letTimePass,
    find,
    /** Waits for work of the app's own, which may need its timers. */
    async finish<Result>(work: Promise<Result>) {
      let ended = false;
      void Promise.allSettled([work]).then(() => (ended = true));
      await until(() => expect(ended).toBe(true));
      return work;
    },
    see: (text: string | RegExp) => until(() => screen.getAllByText(text).at(-1)!),
    tap: async (text: string | RegExp) => fireEvent.press(await app.see(text)),
    tapOn: async (testId: string) => fireEvent.press(await find(testId)),
    tapLabel: async (label: string) =>
      fireEvent.press(await until(() => screen.getByLabelText(label))),
    type: async (testId: string, text: string) => fireEvent.changeText(await find(testId), text),
    fill: async (label: string, text: string) =>
      fireEvent.changeText(await until(() => screen.getByLabelText(label)), text),
    open: (path: string) => act(() => jest.requireActual('expo-router').router.navigate(path)),
    /** The text of a QR on the screen. */
    read: async (testId: string): Promise<string> =>
      (await find(testId)).findAll(({ props }) => Boolean(props.ecl))[0].props.value,
    async scan(data: string) {
      const camera = await until(() => screen.UNSAFE_getByType('CameraView' as never));
      await act(async () => camera.props.onBarcodeScanned({ data }));
    },
    setSignal: (hasSignal: boolean) =>
      act(() => {
        phone.hasSignal = hasSignal;
        phone.networkListeners.forEach((listener) => listener());
      }),
    turn: (state: AppStateStatus) =>
      act(() => {
        phone.appState = state;
        [...phone.appStateListeners].forEach((listener) => listener(state));
      }),
  };
  return app;
}

export type WholeApp = Awaited<ReturnType<typeof launchApp>>;
