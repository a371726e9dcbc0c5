// A phone's hardware and its line to the server, which outlast a restart of the app. Import it first.
import type { User } from '@companion/core/api/account';
import type { InternalAxiosRequestConfig } from 'axios';

export interface Reply {
  status: number;
  data?: unknown;
  /** A captive portal's or a proxy's, with none of our headers. */
  foreign?: boolean;
}

export interface Sent {
  path: string;
  token?: string;
  body?: any;
  params?: any;
}

const unreachable = (): Reply => {
  throw new Error('Network Error');
};

const mockPhone = {
  keychain: new Map<string, string>(),
  disk: new Map<string, string>(),
  files: new Map<string, Uint8Array>(),
  locked: false,
  full: false,
  sent: [] as Sent[],
  /** What went into non-fatal crash reports. */
  reported: [] as unknown[],
  /** Throwing stands for no answer. */
  answer: unreachable as (request: Sent) => Reply | Promise<Reply>,
};

export const phone = mockPhone;

jest.mock('expo-secure-store', () => {
  const whenUnlocked =
    (act: (name: string, value: string) => unknown) => async (name: string, value: string) => {
      if (mockPhone.locked) throw new Error('User interaction is not allowed');
      return act(name, value);
    };
  return {
    getItemAsync: whenUnlocked((name) => mockPhone.keychain.get(name) ?? null),
    setItemAsync: whenUnlocked((name, value) => mockPhone.keychain.set(name, value)),
    deleteItemAsync: whenUnlocked((name) => mockPhone.keychain.delete(name)),
  };
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (name: string) => mockPhone.disk.get(name) ?? null,
  async setItem(name: string, value: string) {
    if (mockPhone.full) throw new Error('database or disk is full');
    mockPhone.disk.set(name, value);
  },
  removeItem: async (name: string) => mockPhone.disk.delete(name),
  multiRemove: async (names: string[]) => names.forEach((name) => mockPhone.disk.delete(name)),
  getAllKeys: async () => [...mockPhone.disk.keys()],
}));

jest.mock('expo-file-system', () =>
  jest.requireActual('@/testing/fileSystem').fileSystemOn(() => mockPhone.files),
);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('@/lib/device/crashReports', () => ({
  ...jest.requireActual('@/lib/device/crashReports'),
  reportError: (error: unknown) => mockPhone.reported.push(error),
}));

function connectAxios() {
  const axios: typeof import('axios').default = jest.requireActual('axios');
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request: Sent = {
      path: config.url!,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
      params: config.params,
    };
    phone.sent.push(request);
    const { status, data, foreign } = await (async () => phone.answer(request))().catch(() => {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
    });
    const type = request.path.includes('/photos/') ? 'image/webp' : 'application/json';
    const headers = foreign ? {} : { 'server-time': String(Date.now()), 'content-type': type };
    const response = { status, statusText: '', data, headers, config };
    if (status < 300) return response;
    throw new axios.AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
  };
}

function loadApp() {
  const load = jest.requireActual;
  return {
    ...load<typeof import('@/lib/api/client')>('@/lib/api/client'),
    ...load<typeof import('@/lib/api/errors')>('@/lib/api/errors'),
    ...load<typeof import('../account/session')>('../account/session'),
    ...load<typeof import('../account/signOut')>('../account/signOut'),
    ...load<typeof import('../documents/syncDocuments')>('../documents/syncDocuments'),
    ...load<typeof import('../openStorage')>('../openStorage'),
    ...load<typeof import('../queryClient')>('../queryClient'),
    ...load<typeof import('@/lib/stores/connection')>('@/lib/stores/connection'),
    ...load<typeof import('@/lib/stores/documents')>('@/lib/stores/documents'),
    ...load<typeof import('@/lib/stores/session')>('@/lib/stores/session'),
  };
}

export type App = ReturnType<typeof loadApp>;

/** Starts the app afresh, with nothing but what the phone has stored. */
export async function startApp(): Promise<App> {
  jest.resetModules();
  connectAxios();
  const app = loadApp();
  await app.openStorage();
  return app;
}

export function userOf(id: string): User {
  return {
    id,
    serviceNumber: '00100009',
    email: `${id}@example.org`,
    role: 'member',
    unitId: 'unit',
    pushToken: null,
    language: 'en',
    fullName: 'Дем’яненко Ївга',
    rankId: 2,
    position: null,
    birthDate: '1998-05-20',
    unitCode: 'А0000',
    unitName: 'Навчальний центр',
    contractEnd: null,
    contractOpenEnded: false,
  };
}

export function signInAs(app: App, id: string): Promise<void> {
  return app.startSession({
    user: userOf(id),
    tokens: { accessToken: `access-${id}`, refreshToken: `refresh-${id}` },
    deviceSeed: new Uint8Array(32).fill(7),
  });
}

export const vaultKeys = () => [...phone.disk.keys()].filter((name) => name.startsWith('vault.'));

beforeEach(() => {
  // Timers of an earlier start of the app must not fire into a later test.
  jest.useFakeTimers();
  phone.keychain.clear();
  phone.disk.clear();
  phone.files.clear();
  Object.assign(phone, { locked: false, full: false, sent: [], reported: [], answer: unreachable });
});

afterEach(() => jest.clearAllTimers());
