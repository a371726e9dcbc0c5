// React Native's Babel preset rewrites each /u regular expression as one without that flag, and
// the two do not always agree. A browser runs the original.
const { runInNewContext } = require('node:vm');
const babel = require('@babel/core');

const NO_CONFIG = { babelrc: false, configFile: false };
const FOR_A_PHONE = {
  ...NO_CONFIG,
  presets: [require.resolve('expo/internal/babel-preset')],
  caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
};
// Parsing every module would take a minute.
const MAY_HAVE_ONE = /\/[dgimsy]*[uv][dgimsy]*(?![\w/'"-])/;

const CHARACTERS = [...'aZ1 \n@:*!іҐʼ«ſ\u212a\u0301\ufe0f\u200d😀🇺𝐀\u{e0100}'];
const HALVES = ['\ud83d', '\ude00'];
const withOneMore = (texts) =>
  texts.flatMap((text) => ['', ...CHARACTERS, ...HALVES].map((next) => text + next));
const SAMPLES = new Set(withOneMore(withOneMore(withOneMore(['']))));

/**
 * @param {string} code
 * @param {string} filename
 * @returns {{ expressions: RegExp[], readsSource: boolean }}
 */
function inspect(code, filename) {
  const found = { expressions: [], readsSource: false };
  babel.types.traverseFast(babel.parseSync(code, { ...FOR_A_PHONE, filename }), (node) => {
    if (node.type === 'RegExpLiteral' && /[uv]/.test(node.flags)) {
      found.expressions.push(new RegExp(node.pattern, node.flags));
    }
    found.readsSource ||= node.type === 'MemberExpression' && node.property.name === 'source';
  });
  return found;
}

/**
 * @param {RegExp} original
 * @returns {string[]}
 */
function disagreements(original) {
  const { code } = babel.transformSync(String(original), { ...FOR_A_PHONE, filename: 'a.js' });
  const rewritten = runInNewContext(code, { require });
  const marked = (text, expression) => text.replace(expression, '<$&|$1>');
  const text = [...SAMPLES].find((text) => marked(text, original) !== marked(text, rewritten));
  return text === undefined ? [] : [`${original} reads ${JSON.stringify(text)} differently`];
}

/**
 * The ways in which a module's /u expressions would act differently on a phone.
 * @param {string} code
 * @param {string} filename
 * @returns {string[]}
 */
function differencesOnAPhone(code, filename) {
  if (!MAY_HAVE_ONE.test(code)) return [];
  const { expressions, readsSource } = inspect(code, filename);
  const mayRebuild = readsSource && expressions.length > 0;
  return [
    ...expressions.flatMap(disagreements),
    ...(mayRebuild ? ['the rewritten `source` of an expression misses emoji under /u'] : []),
  ];
}

module.exports = { differencesOnAPhone };
