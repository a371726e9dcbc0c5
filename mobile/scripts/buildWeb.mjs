import path from 'node:path';
import { generateSW } from 'workbox-build';
import { appRoot, expo } from './expo.mjs';

const dist = path.join(appRoot, 'dist');

// The server serves the web app, whatever address is set for the phone build.
process.env.EXPO_PUBLIC_API_URL = '';

expo('export', '--platform', 'web', '--output-dir', dist, ...process.argv.slice(2));

const { count, size, warnings } = await generateSW({
  swDest: path.join(dist, 'sw.js'),
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,css,ttf,wasm,png,ico}', 'manifest.json'],
  // Workbox skips node_modules by default, and Expo exports the fonts and the decoder under that name.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api(\/|$)/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  cleanupOutdatedCaches: true,
  sourcemap: false,
});

// A warning means that a file was left out, and the app would then fail offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
