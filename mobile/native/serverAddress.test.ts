import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { requireServerAddress } from './settings';
import { APP_ROOT, EXPO, runNode, scratchFolder } from './testing/commands';

const output = join(scratchFolder(), 'bundle.js');

/** The command that Gradle and Xcode run for a release, on the one module with the address. */
function releaseBundle(platform: string, address: string): string {
  const entry = join(APP_ROOT, 'lib/utils/serverUrl.ts');
  const command = ['export:embed', '--platform', platform, '--dev', 'false', '--max-workers', '1'];
  const files = ['--entry-file', entry, '--bundle-output', output];
  runNode(APP_ROOT, [EXPO, ...command, ...files], { EXPO_PUBLIC_API_URL: address });
  return readFileSync(output, 'utf8');
}

test('a bundle never has the address of the one before', () => {
  for (const address of ['https://old.example.org', 'https://new.example.org']) {
    expect(releaseBundle('android', address).match(/https:..\w+\.example\.org/g)).toEqual([
      address,
    ]);
  }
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
