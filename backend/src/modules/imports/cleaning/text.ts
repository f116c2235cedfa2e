/** Turns an agency's HTML or loose text into paragraphs that read well on a phone. */
import { stripVTControlCharacters } from 'node:util';
import { compile, type HtmlToTextOptions } from 'html-to-text';

const UNREAD = ['img', 'map', 'iframe', 'style', 'script', 'noscript', 'form', 'select', 'hr'];
const PARAGRAPHS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'td', 'th'];
const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    // Two private-use characters mark where each link's words begin and end.
    {
      selector: 'a[href]',
      format: 'inlineSurround',
      options: { prefix: '\ue000', suffix: '\ue001' },
    },
    { selector: 'li', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...UNREAD.map(selector => ({ selector, format: 'skip' })),
    ...PARAGRAPHS.map(selector => ({ selector, format: 'paragraph' })),
  ],
};
const fromHtml = compile(OPTIONS);
const fromTextWithMarkup = compile({ ...OPTIONS, preserveNewlines: true });

const MARKUP = /<\/?[a-z!][^<>]*>|&#?\w+;/i;
const LAYOUT_TAG = /<(p|br|div|li|h\d|table)\b/i;
const BROKEN_TAG = /[<,]?a[<,]? href="[^"<>]*"[^<>]{0,40}>|<\/?(?:p|br)>|<\/$/gi;
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\u00ad\u200b\ufeff\u202a-\u202e\u2066-\u2069]/gu;
const PLAIN_ASCII = /^[\n -~]*$/;

const LINK_MARK = /[\ue000\ue001]/g;
/** A link that stands alone, such as "Current Reservoir Levels", says nothing once it is text. */
const LONE_LINKS = /(?<=^|[.!?])(?:• )?(?: ?\ue000[^\ue000\ue001]{0,100}\ue001[.|]?){1,20} ?$/gm;
const CLICK_HERE =
  /(?<=^|[.!?] )[^.!?\n]{0,200}\bclick here\b[^.!?\n]{0,200}(?:[.!?]+(?: |$)|$)/gim;
const LEAD_IN_TO_NOTHING = /\n[^\n.]{0,80}:\s*$/;
/** Quotes left over from a spreadsheet, around a paragraph too long to be a quotation. */
const QUOTED_PARAGRAPH = /^" ?([^"\n]{300,}[^"\s]) ?"$/gm;
/** Exports lose the break between paragraphs ("the lake.Other trails"), and add some mid-sentence. */
const RUN_ON_SENTENCE = /([.!?])(?=[A-Z][a-z]*[ ,])(?<=[a-z\d)]{2}.)(?!(?:Gov|Com|Org|Net)\b)/g;
const BREAK_IN_SENTENCE =
  /\n(?<=[a-z,]\n)\n?(?=[a-z]+(?:[ ,—]|\.\s))|\n(?<= (?:a|an|and|as|by|for|from|in|of|or|the|to|with)\n)\n?(?=\w)/g;

/** The text as typed, less what a database or a screen cannot hold. */
export function printable(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .toWellFormed()
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE, '')
    .normalize()
    .trim();
}

export function readableText(text: string): string {
  if (!text) return '';
  const linkless = evenlySpaced(printable(withoutMarkup(text)))
    .replace(LONE_LINKS, '')
    .replace(LINK_MARK, '')
    .replace(RUN_ON_SENTENCE, '$1 ');
  return evenlySpaced(/click here/i.test(linkless) ? linkless.replace(CLICK_HERE, '') : linkless)
    .replace(BREAK_IN_SENTENCE, ' ')
    .replace(LEAD_IN_TO_NOTHING, '')
    .replace(QUOTED_PARAGRAPH, '$1')
    .trim();
}

export function readableLine(text: string): string {
  return printable(withoutMarkup(text).replace(LINK_MARK, '')).replace(/\s+/g, ' ');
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
  const plain = LAYOUT_TAG.test(text) ? fromHtml(text) : fromTextWithMarkup(printable(text));
  return plain.replace(BROKEN_TAG, '');
}

function evenlySpaced(text: string): string {
  return text
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');
}
