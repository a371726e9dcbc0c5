import { Marked } from 'marked';
import { serverUrl } from './serverUrl';

const isHttps = (url: string) => /^https:\/\//i.test(url);
const isUploaded = (url: string) => url.startsWith('/api/media/');
const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

// No `*` or `#`, which would make a command to the network, and no headers for the letter.
const PHONE_LINK = /^tel:(\+?[\d(][\d ().-]{1,30})$/i;
const MAIL_LINK = /^mailto:([\w.+-]{1,64}@[\w.-]{1,255})(\?.*)?$/i;

const digitsOf = (text: string) => text.replace(/\D/g, '');
const anchor = (href: string, label: string) => `<a href="${escapeHtml(href)}">${label}</a>`;

/** A number or an address is always in sight, since it may have to be used from another phone. */
function linkHtml(href: string, label: string): string {
  if (isHttps(href)) return anchor(href, label);
  const [, phone] = PHONE_LINK.exec(href) ?? [];
  if (phone) {
    // The last nine digits are the same with and without the country's code.
    const isShown = digitsOf(label).includes(digitsOf(phone).slice(-9));
    return anchor(`tel:${phone.replace(/[^+\d]/g, '')}`, isShown ? label : `${label} (${phone})`);
  }
  const [, mail] = MAIL_LINK.exec(href) ?? [];
  if (!mail) return label;
  return anchor(`mailto:${mail}`, label.includes(mail) ? label : `${label} (${mail})`);
}

// With its HTML tokenizers off, marked treats typed tags as text, so every tag in the output is
// one that it wrote itself. That leaves only the addresses to check.
const marked = new Marked({
  breaks: true,
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    link({ href, tokens }) {
      return linkHtml(href, this.parser.parseInline(tokens));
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

/** HTML with no script, no style and no address but HTTPS, our uploads, phones and mailboxes. */
export function safeHtmlOf(markdown: string): string {
  return marked.parse(markdown, { async: false });
}
