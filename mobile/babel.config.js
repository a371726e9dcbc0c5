const rewritePattern = require('regexpu-core');

const MARKED = /node_modules[\\/]marked[\\/]/;

/**
 * marked joins its rules from the sources of smaller expressions. React Native's preset rewrites
 * the `u` flag and named groups out of each as if it stood alone, which spoils the joined rule.
 * Hermes has both, so only `\p{…}`, which a build of Hermes may lack, is written out.
 */
const keepMarkedRules = () => ({
  visitor: {
    RegExpLiteral(path, { filename }) {
      if (!MARKED.test(filename)) return;
      const { pattern, flags } = path.node;
      if (/\\p\{/i.test(pattern)) {
        path.node.pattern = rewritePattern(pattern, flags, { unicodePropertyEscapes: 'transform' });
      }
      path.skip();
    },
  },
});

// The copy that Expo itself depends on, so that the two never differ in version.
const preset = require.resolve('babel-preset-expo', {
  paths: [require.resolve('expo/package.json')],
});

module.exports = { presets: [preset], plugins: [keepMarkedRules] };
