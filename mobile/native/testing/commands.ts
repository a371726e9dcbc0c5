import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Settings = Record<string, string>;

export const APP_ROOT = join(__dirname, '../..');
export const EXPO = require.resolve('expo/bin/cli');

/** A folder that lasts for the tests of one file. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'companion-native-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs Node with these settings and none of the developer's own. */
export function runNode(cwd: string, args: string[], settings: Settings = {}) {
  const env = { PATH: process.env.PATH, CI: '1', ...settings };
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const { status, stdout, stderr } = spawnSync(process.execPath, args, {
    cwd,
    env: { ...env, ...quiet } as NodeJS.ProcessEnv,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(stdout + stderr);
}
