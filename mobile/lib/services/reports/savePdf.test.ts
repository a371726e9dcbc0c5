import { shareAsync } from 'expo-sharing';
import { savePdf } from './savePdf';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(folder: string, name: string) {
      this.uri = `${folder}/${name}`;
    }
    create = () => mockFiles.set(this.uri, new Uint8Array());
    write = (bytes: Uint8Array) => mockFiles.set(this.uri, bytes);
    delete = () => mockFiles.delete(this.uri);
  },
}));

const pdf = new Uint8Array([37, 80, 68, 70]);

test('the file is there while it is shared, and gone afterwards', async () => {
  let shared: Uint8Array | undefined;
  jest.mocked(shareAsync).mockImplementation(async (uri) => void (shared = mockFiles.get(uri)));
  await savePdf('raport.pdf', pdf.buffer);
  expect(shared).toEqual(pdf);
  expect(mockFiles.size).toBe(0);
});

test('a failed share leaves no file', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No app can open it'));
  await expect(savePdf('raport.pdf', pdf.buffer)).rejects.toThrow('No app can open it');
  expect(mockFiles.size).toBe(0);
});
