import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serverPath } from '../paths';

const BUILT = serverPath('bin/service-companion.js');

type Settings = Record<string, string>;

/** Starts the built command (`npm run build:server`) with these settings and no others. */
export function spawnCli(args: string[], settings: Settings, cwd?: string, bin = BUILT) {
  const child = spawn(process.execPath, [bin, ...args], {
    env: { PATH: process.env.PATH, ...settings },
    cwd,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  return { child, output, ended };
}

export function runCli(args: string[], settings: Settings = {}, input = '') {
  const { child, ended } = spawnCli(args, settings);
  child.stdin.end(input);
  return ended;
}

/** Starts `demo` or `serve` on a free port, unless PORT is given, and waits until it answers. */
export async function startServerProcess(
  command: 'demo' | 'serve',
  settings: Settings,
  bin = BUILT,
) {
  const { child, output, ended } = spawnCli([command], { PORT: '0', ...settings }, undefined, bin);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /is at (http\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`${command} ended: ${stderr}`)));
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, pid: child.pid!, output, stop };
}
