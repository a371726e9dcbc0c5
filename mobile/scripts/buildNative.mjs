import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { differencesOnAPhone } from '../native/unicodeExpressions.js';
import { appRoot, expo } from './expo.mjs';

const output = path.join(appRoot, '.expo/native');

const EXEMPT_MODULES = [
  // In `unicodeEmail`, which the app does not use.
  '/node_modules/zod/v4/core/regexes.js',
  // babel.config.js keeps the preset from rewriting these.
  '/node_modules/marked/lib/marked.esm.js',
];

/** The source of every module in the bundles, by its path. */
function bundledModules() {
  const maps = readdirSync(output, { recursive: true }).filter((file) => file.endsWith('.js.map'));
  return new Map(
    maps.flatMap((map) => {
      const { sources, sourcesContent } = JSON.parse(readFileSync(path.join(output, map), 'utf8'));
      return sources.map((source, index) => [source, sourcesContent[index]]);
    }),
  );
}

// These bundles are never shipped, so their address is one that no server can have.
process.env.EXPO_PUBLIC_API_URL = 'https://server.invalid';

// The bundles catch imports that only the web accepts. Hermes's compiler has no Linux Arm build.
expo(
  ...['export', '--platform', 'android', '--platform', 'ios', '--output-dir', output],
  ...['--no-bytecode', '--no-minify', '--source-maps'],
  ...process.argv.slice(2),
);

const modules = bundledModules();
const differences = [...modules]
  .filter(([file]) => !EXEMPT_MODULES.includes(file))
  .flatMap(([file, code]) => differencesOnAPhone(code, file).map((found) => `${file}: ${found}`));
if (differences.length > 0) throw new Error(['On a phone:', ...differences].join('\n'));
console.log(`The /u expressions of ${modules.size} modules were checked.`);
