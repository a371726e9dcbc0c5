import { expo } from './expo.mjs';

// The bundles catch imports that only the web accepts. Hermes's compiler has no Linux Arm build.
expo(
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  '.expo/native',
);
