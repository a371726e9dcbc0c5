import { execFileSync } from 'node:child_process';

interface Element {
  $: Record<string, string>;
  _?: string;
  item?: Element[];
}

/** The native projects' settings, as Expo's own plugins and ours leave them. */
function introspect() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, command, { cwd: __dirname, env });
  return JSON.parse(output.toString())._internal.modResults;
}

const { android, ios } = introspect();
const { application, 'uses-permission': permissions } = android.manifest.manifest;

const removedFrom = (elements: Element[] = []) =>
  elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);

test('the camera and Face ID are explained, and the microphone is never asked for', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('QR');
  expect(ios.infoPlist.NSFaceIDUsageDescription).toContain('PIN');
  expect(removedFrom(permissions)).toContain('android.permission.RECORD_AUDIO');
  expect(removedFrom(permissions)).not.toContain('android.permission.CAMERA');
});

test('storage stays out of backups', () => {
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('Android’s forced dark mode may not invert the code', () => {
  const themes: Element[] = android.styles.resources.style;
  expect(themes.find(({ $ }) => $.name === 'AppTheme')?.item).toContainEqual({
    $: expect.objectContaining({ name: 'android:forceDarkAllowed' }),
    _: 'false',
  });
});

test('Android’s code reader has no way to report its use to Google', () => {
  expect(removedFrom(application[0].service)).toEqual([
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  ]);
});
