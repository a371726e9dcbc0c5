import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { requireServerAddress } from './settings';
import { APP_ROOT, EXPO, runNode, scratchFolder } from './testing/commands';

const output = join(scratchFolder(), 'bundle.js');

/** Bundles with the command that Gradle and Xcode run for a release, and runs the result. */
function releaseBundle(platform: string, address: string, entry = 'lib/utils/serverUrl.ts') {
  const command = ['export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false'];
  const files = ['--entry-file', join(APP_ROOT, entry), '--bundle-output', output];
  runNode(APP_ROOT, [EXPO, ...command, ...files, '--max-workers', '1'], {
    EXPO_PUBLIC_API_URL: address,
  });
  const globals = {};
  runInNewContext(readFileSync(output, 'utf8'), globals);
  return globals as Record<'serverUrl' | 'htmlOf', (text: string) => string>;
}

describe('a bundle made after one for another server', () => {
  let bundle: ReturnType<typeof releaseBundle>;
  beforeAll(() => {
    releaseBundle('android', 'https://old.example.org');
    bundle = releaseBundle('android', 'https://new.example.org', 'native/testing/entry.ts');
  });

  test('has its own address', () => {
    expect(bundle.serverUrl('/api')).toBe('https://new.example.org/api');
  });

  test('reads emphasis beside an emoji as a browser does', () => {
    expect(bundle.htmlOf('**Слава Україні!**🇺🇦')).toBe('<strong>Слава Україні!</strong>🇺🇦');
  });
});

test.each(['android', 'ios'])('a release for %s fails with no address', (platform) => {
  expect(() => releaseBundle(platform, '')).toThrow('Set EXPO_PUBLIC_API_URL');
});

test.each([
  ['https://companion.example.org', ['development', 'release']],
  ['https://companion.example.org:8443/', ['development', 'release']],
  ['http://192.168.1.20:8080', ['development']],
  ['https://companion.example.org/api', []],
  ['https://user:secret@companion.example.org', []],
  ['https://companion.example.org:port', []],
  ['companion.example.org', []],
  ['', []],
])('“%s” will do for %j', (address, builds) => {
  for (const build of ['development', 'release']) {
    const check = expect(() => requireServerAddress(address, { release: build === 'release' }));
    if (builds.includes(build as never)) check.not.toThrow();
    else check.toThrow('EXPO_PUBLIC_API_URL');
  }
});
