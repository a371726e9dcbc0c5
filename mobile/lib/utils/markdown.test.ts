import fc from 'fast-check';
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
  ['<tel:112>', 'tel:112'],
  ['![<b>](data:image/svg+xml,x)', '&#60;b&#62;'],
])('%j is only text', (markdown, text) => {
  expect(safeHtmlOf(markdown).trim()).toBe(`<p>${text}</p>`);
});

const SAFE_TAG =
  /<\/?(p|h[1-6]|ul|ol|li|em|strong|del|code|pre|blockquote|br|hr|table|thead|tbody|tr|th|td|a)( (start|align|class)="[^"<>]*")?>|<a href="https:\/\/[^"<>]*">|<img src="(https:\/\/|\/api\/media\/)[^"<>]*" alt="[^"<>]*">/gi;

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
