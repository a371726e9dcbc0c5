// Imports point one way: each part may import only the parts after it. Type imports count too.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

const LAYERS = {
  'server/src': [
    ...['cli', 'server.ts', 'app.ts', 'monitoring.ts', 'cleanUp.ts', 'installation.ts'],
    ...['worker.js', 'jobs.ts', 'demo'],
    ...['restore', 'sync', 'roster', 'people'],
    ...['reports', 'feed', 'training', 'surveys', 'benefits', 'statistics'],
    ...['trust', 'auth', 'documents', 'records', 'imports', 'editing', 'platform', 'paths.ts'],
  ],
  mobile: [
    ...['app', 'components', 'lib/hooks', 'lib/schemas', 'lib/services', 'lib/api'],
    ...['lib/stores', 'lib/device', 'lib/utils', 'constants', 'locales'],
  ],
};

const known = Object.entries(LAYERS).flatMap(([root, parts]) =>
  parts.map((part) => `${root}/${part}`),
);
for (const folder of ['server/src', 'mobile/lib']) {
  const stray = readdirSync(join(import.meta.dirname, folder)).find(
    (name) => !/^(testing|\..*|.*\.test\.ts)$/.test(name) && !known.includes(`${folder}/${name}`),
  );
  if (stray) throw new Error(`Give ${folder}/${stray} its place in eslint.layers.js`);
}

function importsOf(higher, start) {
  const names = higher.map((part) => parse(part).name).join('|');
  // A selector's pattern cannot hold a slash.
  const path = `^${start}(lib/)?(${names})(/|$)`.replaceAll('/', '\\x2f');
  return {
    selector: `:matches([source.value=/${path}/], TSImportType Literal[value=/${path}/])`,
    message: 'This imports a higher layer. See docs/architecture.md.',
  };
}

export function layerRules(ignores) {
  return Object.entries(LAYERS).flatMap(([root, parts]) =>
    parts.slice(1).map((part, above) => {
      const isFile = part.includes('.');
      const start = isFile ? '[.]/' : '(@/|([.][.]/)+)';
      return {
        files: [isFile ? `${root}/${part}` : `${root}/${part}/**`],
        ignores,
        rules: { 'no-restricted-syntax': ['error', importsOf(parts.slice(0, above + 1), start)] },
      };
    }),
  );
}
