const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder ships with the app, so that scanning works offline.
config.resolver.assetExts.push('wasm');

// Metro's default cache is one folder for the whole machine, where two checkouts would collide.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '../node_modules/.cache/metro') }),
];

module.exports = config;
