import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/testServer';
import { mediaUrl, storeMedia } from './media';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function upload(bytes: Buffer, type = 'image/jpeg') {
  const editor = await server.signIn('editor@example.org');
  return editor.post('/media', bytes, { 'content-type': type });
}

test('an uploaded image is turned upright and loses its metadata', async () => {
  const photo = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'grey' } })
    .withExif({ IFD0: { Artist: 'Somebody' }, IFD3: { GPSLatitude: '50/1 27/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const stored = await fetch(server.url + (await upload(photo)).body.url);
  const { width, height, exif } = await sharp(await stored.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test('a JPEG whose header draws a warning is a cover, unless it is cut short', async () => {
  const photo = await readFile(
    new URL('../roster/testing/field/header-warning.jpg', import.meta.url),
  );
  expect((await upload(photo)).status).toBe(201);
  expect((await upload(photo.subarray(0, photo.length / 2))).status).toBe(400);
});

test.each(['<script>1</script>', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  '%s is no cover',
  async (text) => {
    expect(await upload(Buffer.from(text))).toMatchObject({
      status: 400,
      body: { code: 'badImage' },
    });
  },
);

test.each([
  ['bytes=2-4', 206, 'cde'],
  ['bytes=-2', 206, 'fg'],
  ['bytes=5-', 206, 'fg'],
  ['bytes=90-', 200, 'abcdefg'],
])('a video answers %s', async (range, status, content) => {
  const id = await storeMedia(server.db, 'video/mp4', Buffer.from('abcdefg'));
  const reply = await fetch(server.url + mediaUrl(id), { headers: { range } });
  expect([reply.status, await reply.text()]).toEqual([status, content]);
});
