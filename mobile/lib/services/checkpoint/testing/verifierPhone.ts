import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface Exchange {
  request: InternalAxiosRequestConfig;
  answer(data: unknown, options?: { status?: number; headers?: object; serverTime?: number }): void;
  drop(): void;
}

/** A line on which the test decides when, and whether, each request is answered. */
export class Line {
  private readonly waiting: Exchange[] = [];
  private wake = () => {};
  isDown = false;
  readonly urls: string[] = [];

  readonly adapter = (request: InternalAxiosRequestConfig) =>
    new Promise<AxiosResponse>((resolve, reject) => {
      const drop = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));
      this.urls.push(request.url!);
      if (this.isDown) return drop();
      this.waiting.push({
        request,
        drop,
        answer: (data, { status = 200, headers, serverTime = Date.now() } = {}) =>
          resolve({
            data,
            status,
            statusText: '',
            config: request,
            headers: { 'server-time': String(serverTime), ...headers },
          }),
      });
      this.wake();
    });

  /** The oldest request for that path that the test has not yet taken. */
  async next(url: string): Promise<Exchange> {
    for (;;) {
      const index = this.waiting.findIndex(({ request }) => request.url === url);
      if (index >= 0) return this.waiting.splice(index, 1)[0]!;
      await new Promise<void>((resolve) => (this.wake = resolve));
    }
  }
}

/** Sets the phone's own clock, and leaves timers real. */
export function setPhoneTime(time: Date | number): void {
  jest.spyOn(Date, 'now').mockReturnValue(Number(time));
}

/** Starts the app's services afresh, as a restart does: only storage is carried over. */
export async function startPhone({ locked = false } = {}) {
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  const stored = await storage.multiGet(await storage.getAllKeys());
  jest.resetModules();
  const freshStorage = jest.requireMock('@react-native-async-storage/async-storage');
  await freshStorage.multiSet(stored);

  const line = new Line();
  jest.requireActual<typeof import('@/lib/api/client')>(
    '@/lib/api/client',
  ).publicApi.defaults.adapter = line.adapter;
  const phone = {
    line,
    storage: freshStorage,
    ...jest.requireActual<typeof import('../../clock')>('../../clock'),
    ...jest.requireActual<typeof import('../../trust')>('../../trust'),
  };
  if (locked) freshStorage.getItem.mockRejectedValueOnce(new Error('Locked'));
  await phone.loadClock();
  return phone;
}

export async function wipeStorage(): Promise<void> {
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
}
