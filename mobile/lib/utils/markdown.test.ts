import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { Marked } from 'marked';
import { safeHtmlOf } from './markdown';

test('keeps formatting, HTTPS links and uploaded pictures', () => {
  expect(
    safeHtmlOf(
      '## Rights\n\n**Leave** is [paid](https://example.org/?a=1&b=2) ![Map](/api/media/7)',
    ),
  ).toBe(
    '<h2>Rights</h2>\n<p><strong>Leave</strong> is <a href="https://example.org/?a=1&#38;b=2">paid</a> <img src="/api/media/7" alt="Map"></p>\n',
  );
});

test('keeps a line break where the editor typed one', () => {
  expect(safeHtmlOf('Medic: 103\nPolice: 102')).toBe('<p>Medic: 103<br>Police: 102</p>\n');
});

test.each([
  ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
  ['[tap](javascript:alert(1))', 'tap'],
  ['[tap](JaVaScRiPt&colon;alert(1))', 'tap'],
  ['[tap](http://example.org)', 'tap'],
  ['[tap](//example.org)', 'tap'],
  ['[tap][1]\n\n[1]: data:text/html,x', 'tap'],
  ['[tap](tel:*21*380671234567#)', 'tap'],
  ['[tap](sms:112)', 'tap'],
  ['![<b>](data:image/svg+xml,x)', '&#60;b&#62;'],
])('%j is only text', (markdown, text) => {
  expect(safeHtmlOf(markdown).trim()).toBe(`<p>${text}</p>`);
});

test.each([
  ['[Гаряча лінія](tel:1512)', 'tel:1512', 'Гаряча лінія (1512)'],
  ['[044 000 00 00](tel:+380-44-000-00-00)', 'tel:+380440000000', '044 000 00 00'],
  [
    '[Write](mailto:a@example.org?bcc=b@example.org)',
    'mailto:a@example.org',
    'Write (a@example.org)',
  ],
  ['help@example.org', 'mailto:help@example.org', 'help@example.org'],
])('%j is a link that shows where it leads', (markdown, href, label) => {
  expect(safeHtmlOf(markdown)).toBe(`<p><a href="${href}">${label}</a></p>\n`);
});

describe('under React Native’s Babel preset', () => {
  test('emphasis ends beside an emoji', () => {
    expect(safeHtmlOf('**Слава Україні!**🇺🇦')).toBe('<p><strong>Слава Україні!</strong>🇺🇦</p>\n');
  });

  test('any mix of marks comes out as it does from marked as published', () => {
    const marks = ['*', '**', '***', '_', '__', '~', '~~', '`', '``', '\\', '[', '](x)', '<', '>'];
    const text = [' ', '\n', 'a', 'ї', '1', '!', '«', '“', '(', '$', '^', '🇺🇦', '💙', '𝐀', '𠀀'];
    const mixes = fc.array(fc.constantFrom(...marks, ...text, '\ude00'), {
      maxLength: 14,
      size: 'max',
    });
    const texts = fc.sample(mixes, { seed: 15, numRuns: 20_000 }).map((parts) => parts.join(''));
    const inPlainNode = `
      import { readFileSync } from 'node:fs';
      import { marked } from 'marked';
      const texts = JSON.parse(readFileSync(0, 'utf8'));
      console.log(JSON.stringify(texts.map((text) => marked(text, { breaks: true }))));`;
    const expected = JSON.parse(
      execFileSync(process.execPath, ['--input-type=module', '-e', inPlainNode], {
        input: JSON.stringify(texts),
        encoding: 'utf8',
        maxBuffer: 2 ** 24,
      }),
    );
    const marked = new Marked({ breaks: true });
    expect(texts.filter((each, at) => marked.parse(each) !== expected[at]).slice(0, 9)).toEqual([]);
  });
});

const SAFE_TAG =
  /<\/?(p|h[1-6]|ul|ol|li|em|strong|del|code|pre|blockquote|br|hr|table|thead|tbody|tr|th|td|a)( (start|align|class)="[^"<>]*")?>|<a href="(https:\/\/|tel:|mailto:)[^"<>]*">|<img src="(https:\/\/|\/api\/media\/)[^"<>]*" alt="[^"<>]*">/gi;

test('no mix of hostile pieces gives any other tag or attribute', () => {
  const pieces = fc.constantFrom(
    ...[
      '<',
      '>',
      '"',
      "'",
      '[',
      '](',
      ')',
      '![',
      '`',
      '```',
      '\\',
      '\n',
      '\n\n',
      ' ',
      '|',
      '- [x] ',
      '*',
      '<!--',
    ],
    ...[
      '<script>',
      '<pre>',
      '<code>',
      '<img src=x onerror=y>',
      'javascript:x',
      'https://a.b/',
      'tel:112',
      'mailto:a@b.c',
      'onclick=',
      'www.a.b',
    ],
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 25, size: 'max' }), (parts) => {
      expect(safeHtmlOf(parts.join('')).replace(SAFE_TAG, '')).not.toContain('<');
    }),
    { seed: 4, numRuns: 3000 },
  );
});
