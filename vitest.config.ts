import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const files = ['core/src', 'server/src']
  .map((folder) => join(import.meta.dirname, folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => file.endsWith('.test.ts'));
const altersItsProcess = (file: string) =>
  /\bvi\s*\.(mock|doMock|spyOn|stub|useFakeTimers|resetModules)/.test(readFileSync(file, 'utf8'));

export default defineConfig({
  test: {
    globalSetup: 'server/src/testing/globalSetup.ts',
    maxWorkers: '100%',
    // Loading the server anew takes longer than most files' tests, so they share a process if they can.
    projects: [false, true].map((isolate) => ({
      test: {
        name: isolate ? 'alone' : 'shared',
        include: files.filter((file) => altersItsProcess(file) === isolate),
        isolate,
        testTimeout: 120_000,
        hookTimeout: 120_000,
      },
    })),
  },
});
