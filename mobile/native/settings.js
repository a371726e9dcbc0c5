// The settings of a phone build. Plain JavaScript, since Metro and Gradle load it with no compiler.
const { statSync } = require('node:fs');
const { isAbsolute } = require('node:path');

const ORIGIN = /^(https?):\/\/[^\s/?#@]+\/*$/;
// Google Play's limit.
const LAST_BUILD_NUMBER = 2_100_000_000;
const ANDROID_RELEASE = [
  'BUILD_NUMBER',
  'ANDROID_KEYSTORE',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
];

/**
 * A phone has no page to take the server's address from, so without one it is offline for ever.
 * @param {string} address
 * @param {{ release: boolean }} build
 * @returns {void}
 */
function requireServerAddress(address, { release }) {
  const scheme = URL.canParse(address) && ORIGIN.exec(address)?.[1];
  if (!scheme) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the server’s address with no path, such as https://companion.example.org.',
    );
  }
  if (release && scheme !== 'https') {
    throw new Error('A release needs an https:// address in EXPO_PUBLIC_API_URL.');
  }
}

/** @returns {number | undefined} */
function buildNumber() {
  const text = process.env.BUILD_NUMBER;
  if (!text) return undefined;
  if (!/^[1-9]\d*$/.test(text) || Number(text) > LAST_BUILD_NUMBER) {
    throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${LAST_BUILD_NUMBER}.`);
  }
  return Number(text);
}

/** @returns {boolean} */
function wantsIosPush() {
  const choice = process.env.IOS_PUSH || 'on';
  if (choice !== 'on' && choice !== 'off') throw new Error('IOS_PUSH must be on or off.');
  return choice === 'on';
}

/** @returns {void} */
function requireAndroidRelease() {
  const settings = { ...process.env };
  const missing = ANDROID_RELEASE.filter((name) => !settings[name]);
  if (missing.length > 0) {
    throw new Error(`An Android release needs ${missing.join(', ')}. See docs/phone.md.`);
  }
  buildNumber();
  const { ANDROID_KEYSTORE: keystore = '', ANDROID_KEY_ALIAS: alias = '' } = settings;
  if (!isAbsolute(keystore) || !statSync(keystore, { throwIfNoEntry: false })?.isFile()) {
    throw new Error('ANDROID_KEYSTORE must be the full path of a keystore file.');
  }
  if (alias.toLowerCase() === 'androiddebugkey') {
    throw new Error('ANDROID_KEY_ALIAS names the debug key, with which anyone can sign an update.');
  }
}

module.exports = { requireServerAddress, buildNumber, wantsIosPush, requireAndroidRelease };
