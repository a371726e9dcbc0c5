// The projects as `expo prebuild` makes them from the template in the expo package. None is compiled.
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import { APP_ROOT, EXPO, runNode, scratchFolder, type Settings } from './testing/commands';

const SOURCES = ['app.config.ts', 'package.json', 'assets', 'locales', 'native'];
const GRADLE = 'android/app/build.gradle';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO = 'ios/ServiceCompanion/Info.plist';
const ENTITLEMENTS = 'ios/ServiceCompanion/ServiceCompanion.entitlements';

const scratch = scratchFolder();

function fileWith(name: string, content: string): string {
  writeFileSync(join(scratch, name), content);
  return join(scratch, name);
}

const RELEASE = {
  BUILD_NUMBER: '42',
  ANDROID_KEYSTORE: fileWith('release.jks', ''),
  ANDROID_KEYSTORE_PASSWORD: 'password-of-the-store',
  ANDROID_KEY_ALIAS: 'companion',
  ANDROID_KEY_PASSWORD: 'password-of-the-key',
};

function generate(name: string, settings: Settings) {
  const root = join(scratch, name);
  const prebuild = (given: Settings) => runNode(root, [EXPO, 'prebuild', '--no-install'], given);
  beforeAll(() => {
    for (const source of SOURCES) {
      cpSync(join(APP_ROOT, source), join(root, source), { recursive: true });
    }
    symlinkSync(join(APP_ROOT, '../node_modules'), join(root, 'node_modules'), 'junction');
    prebuild(settings);
  });
  const read = (path: string) => readFileSync(join(root, path), 'utf8');
  const filesWith = (text: RegExp) =>
    ['android', 'ios']
      .flatMap((platform) =>
        readdirSync(join(root, platform), { recursive: true }).map((file) => `${platform}/${file}`),
      )
      .filter((file) => statSync(join(root, file)).isFile() && text.test(read(file)));
  return { root, prebuild, read, filesWith };
}

describe('with no settings', () => {
  const { root, prebuild, read, filesWith } = generate('plain', {});

  function releaseScript(): string {
    const [, path] = /\napply from: "(.+)"\n$/.exec(read(GRADLE))!;
    return read(`android/app/${path}`);
  }

  /** Runs the command that Gradle runs before a release. */
  function checkRelease(settings: Settings) {
    const [, script] = /commandLine "node", "(.+)"/.exec(releaseScript())!;
    runNode(root, [script!], settings);
  }

  test('only the debug build is signed with the template’s public key', () => {
    const signed = read(GRADLE).matchAll(/(\w+) \{[^{}]*signingConfigs\.(\w+)/g);
    expect([...signed].map(([, build, key]) => [build, key])).toEqual([['debug', 'debug']]);
    expect(releaseScript()).toMatch(/release \{\s+signingConfig = signingConfigs\.release/);
  });

  test('an Android release needs its keystore and build number', () => {
    expect(() => checkRelease({})).toThrow(
      'needs BUILD_NUMBER, ANDROID_KEYSTORE, ANDROID_KEYSTORE_PASSWORD, ANDROID_KEY_ALIAS.',
    );
    expect(() => checkRelease(RELEASE)).not.toThrow();
    const readByGradle = releaseScript().matchAll(/getenv\("(\w+)"\)/g);
    expect([...readByGradle].map(([, name]) => name).sort()).toEqual(Object.keys(RELEASE).sort());
  });

  test.each([
    ['BUILD_NUMBER', '0'],
    ['BUILD_NUMBER', '0.2.0'],
    ['BUILD_NUMBER', '202701090900'],
    ['ANDROID_KEYSTORE', '../release.jks'],
    ['ANDROID_KEYSTORE', '/no/such.jks'],
    ['ANDROID_KEYSTORE_PASSWORD', ''],
    ['ANDROID_KEY_ALIAS', 'AndroidDebugKey'],
  ])('an Android release refuses %s=%s', (name, value) => {
    expect(() => checkRelease({ ...RELEASE, [name]: value })).toThrow(name);
  });

  test('neither project has anything of Firebase’s SDK', () => {
    expect(filesWith(/google-services|crashlytics|FirebaseApp/i)).toEqual([]);
  });

  test('each reason that iOS shows for a permission is in both languages', () => {
    const reasonsIn = (path: string) =>
      read(path)
        .match(/NS\w+UsageDescription/g)!
        .sort();
    for (const language of ['uk', 'en']) {
      const translated = `ios/ServiceCompanion/Supporting/${language}.lproj/InfoPlist.strings`;
      expect(reasonsIn(translated)).toEqual(reasonsIn(INFO));
    }
  });

  test('IOS_PUSH=off takes away the entitlement, and a second prebuild doubles none of our changes', () => {
    expect(read(ENTITLEMENTS)).toContain('<key>aps-environment</key>');
    expect(() => prebuild({ IOS_PUSH: 'no' })).toThrow('IOS_PUSH must be on or off');
    prebuild({ IOS_PUSH: 'off' });
    expect(read(ENTITLEMENTS)).not.toContain('<key>');
    expect(read(GRADLE).match(/release\.gradle/g)).toHaveLength(1);
    expect(read(MANIFEST).match(/TransportBackendDiscovery/g)).toHaveLength(1);
  });
});

describe('with every setting', () => {
  const { root, read, filesWith } = generate('release', {
    ...RELEASE,
    APP_ID: 'org.example.unit',
    GOOGLE_SERVICES_JSON: fileWith('google-services.json', '{}'),
    GOOGLE_SERVICES_PLIST: fileWith('GoogleService-Info.plist', '<plist><dict/></plist>'),
  });

  test('both projects have the app’s id, version and build number', () => {
    expect(read(GRADLE)).toContain("applicationId 'org.example.unit'");
    expect(read(GRADLE)).toMatch(new RegExp(`versionCode 42\\s+versionName "${version}"`));
    expect(read('ios/ServiceCompanion.xcodeproj/project.pbxproj')).toContain('org.example.unit');
    expect(read(INFO)).toMatch(/CFBundleVersion<\/key>\s+<string>42</);
  });

  test('no generated file holds a password', () => {
    expect(filesWith(/password-of-the/)).toEqual([]);
  });

  test('both projects start Firebase', () => {
    expect(filesWith(/crashlytics|FirebaseApp/i)).toEqual(
      expect.arrayContaining([GRADLE, 'ios/ServiceCompanion/AppDelegate.swift']),
    );
    expect(existsSync(join(root, 'android/app/google-services.json'))).toBe(true);
  });
});
