/** Turns an agency's HTML or loose text into paragraphs that read well on a phone. */
import { compile, type HtmlToTextOptions } from 'html-to-text';

const UNREAD = ['img', 'map', 'iframe', 'style', 'script', 'noscript', 'form', 'select', 'hr'];
const PARAGRAPHS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'td', 'th'];
const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'li', format: 'block' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...UNREAD.map(selector => ({ selector, format: 'skip' })),
    ...PARAGRAPHS.map(selector => ({ selector, format: 'paragraph' })),
  ],
};
const fromHtml = compile(OPTIONS);
const fromTextWithMarkup = compile({ ...OPTIONS, preserveNewlines: true });

const MARKUP = /<\/?[a-z!][^<>]*>|&#?\w+;/i;
const LAYOUT_TAG = /<(p|br|div|li|h\d|table)\b/i;
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\u00ad\u200b\ufeff\u202a-\u202e\u2066-\u2069]/gu;
/** Exports often lose the break between paragraphs: "the lake.Other trails". */
const RUN_ON_SENTENCE = /(?<=[a-z\d)]{2}[.!?])(?=[A-Z][a-z]*[ ,])(?!(?:Gov|Com|Org|Net)\b)/g;

/** The text as typed, less what a database or a screen cannot hold. */
export function printable(text: string): string {
  return text
    .toWellFormed()
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE, '')
    .normalize()
    .trim();
}

export function readableText(text: string): string {
  if (!text) return '';
  return printable(withoutMarkup(text))
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(RUN_ON_SENTENCE, ' ');
}

export function readableLine(text: string): string {
  return printable(withoutMarkup(text)).replace(/\s+/g, ' ');
}

/** Lower-case words without accents or punctuation, for comparing. */
export function plainWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'`‘’ʻʼ]/gu, '')
      .replaceAll('&', ' and ')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

function withoutMarkup(text: string): string {
  if (!MARKUP.test(text)) return text;
  return LAYOUT_TAG.test(text) ? fromHtml(text) : fromTextWithMarkup(printable(text));
}
