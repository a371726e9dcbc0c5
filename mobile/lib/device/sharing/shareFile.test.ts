import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { shareImageOf } from '@/lib/services/shareImage';
import { shareFile, sweepSharedFiles } from './shareFile';

const mockFiles = new Map<string, Uint8Array>();

jest.useFakeTimers();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    uri: string;
    exists = mockFiles.size > 0;
    constructor(parent: string, name: string) {
      this.uri = `${parent}/${name}`;
    }
    create = () => undefined;
    delete = () => mockFiles.clear();
  },
  File: class {
    uri: string;
    constructor(folder: { uri: string }, name: string) {
      this.uri = `${folder.uri}/${name}`;
    }
    create = () => mockFiles.set(this.uri, new Uint8Array());
    write = (bytes: Uint8Array) => mockFiles.set(this.uri, bytes);
  },
}));

const pdf = { name: 'raport.pdf', type: 'application/pdf', bytes: Uint8Array.of(37, 80) } as const;
const lastShared = () => mockFiles.get(jest.mocked(shareAsync).mock.lastCall![0]);

test('the file outlasts the share sheet, until it is swept', async () => {
  await shareFile(pdf);
  expect(lastShared()).toEqual(pdf.bytes);
  sweepSharedFiles();
  expect(mockFiles.size).toBe(0);
});

test('a picture of a view is shared from the same folder', async () => {
  await shareImageOf({} as View, 'certificate-7');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/certificate-7.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
  expect(lastShared()).toEqual(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
});

test('a sheet that never answers keeps nobody waiting', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  const done = jest.fn();
  void shareImageOf({} as View, 'certificate-7').then(done);
  await jest.advanceTimersByTimeAsync(1000);
  expect(done).toHaveBeenCalled();
});

test('a sheet that cannot open is an error for the screen to show', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No sheet'));
  await expect(shareFile(pdf)).rejects.toThrow('No sheet');
});
