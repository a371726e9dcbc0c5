import { Marked } from 'marked';
import { serverUrl } from './serverUrl';

const isHttps = (url: string) => /^https:\/\//i.test(url);
const isUploaded = (url: string) => url.startsWith('/api/media/');
const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

// With its HTML tokenizers off, marked treats typed tags as text, so every tag in the output is
// one that it wrote itself. That leaves only the addresses to check.
const marked = new Marked({
  breaks: true,
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    link({ href, tokens }) {
      const label = this.parser.parseInline(tokens);
      return isHttps(href) ? `<a href="${escapeHtml(href)}">${label}</a>` : label;
    },
    image({ href, text }) {
      const alt = escapeHtml(text);
      return isHttps(href) || isUploaded(href)
        ? `<img src="${escapeHtml(serverUrl(href))}" alt="${alt}">`
        : alt;
    },
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
  },
});

/** HTML with no script, no style and no address that is not HTTPS or an upload of ours. */
export function safeHtmlOf(markdown: string): string {
  return marked.parse(markdown, { async: false });
}
