/** Reads JSON and JSON Lines, and checks what they hold against a schema. */
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { z } from 'zod';
import { MAX_DOCUMENT_MB, MAX_STREAMED_MB, readText } from './text';

/** `npm run` prints two such lines before a command's output, so a saved export opens with them. */
const NPM_BANNER = /^(?:\s*> [^\n]*){1,2}/;

export async function readJson(file: string): Promise<unknown> {
  let text = '';
  for await (const piece of readText(file, MAX_DOCUMENT_MB)) text += piece;
  return parseJson(
    text.replace(NPM_BANNER, banner => banner.replace(/.+/g, '')),
    file,
  );
}

/** The items of an array, a single object, or one object on each line. */
export async function* readJsonRecords(
  file: string,
): AsyncGenerator<{ value: unknown; where: string }> {
  if (await holdsJsonLines(file)) {
    for await (const { text, where } of readLines(file)) {
      yield { value: parseJson(text, where), where };
    }
    return;
  }
  for (const [index, value] of [await readJson(file)].flat().entries()) {
    yield { value, where: `${file}, record ${index + 1}` };
  }
}

/** The value as the schema reads it, or an error that names the first wrong field. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown, where: string): Value {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Error([where, issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

/** JSON Lines open with a whole object on one line. An array or an indented object does not. */
async function holdsJsonLines(file: string): Promise<boolean> {
  for await (const start of readText(file, MAX_STREAMED_MB)) {
    return /^\s*\{(?:[^\r\n]*\}[ \t]*[\r\n]|[^\r\n]*$)/.test(start.replace(NPM_BANNER, ''));
  }
  return false;
}

async function* readLines(file: string): AsyncGenerator<{ text: string; where: string }> {
  const input = Readable.from(readText(file, MAX_STREAMED_MB));
  let number = 0;
  try {
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      number += 1;
      if (text.trim() && !NPM_BANNER.test(text)) yield { text, where: `${file}, line ${number}` };
    }
  } finally {
    input.destroy();
  }
}

function parseJson(text: string, where: string): unknown {
  if (!text.trim()) throw new Error(`${where} is empty.`);
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const position = Number(/position (\d+)/.exec(message)?.[1]);
    const endsEarly = message.includes('end of JSON') || position >= text.trimEnd().length;
    const line =
      text.includes('\n') && position
        ? ` on line ${text.slice(0, position).split('\n').length}`
        : '';
    throw new Error(
      endsEarly
        ? `${where} is cut off: its JSON ends too soon. Get the whole file again.`
        : `${where} is not valid JSON${line}: ${message}`,
    );
  }
}
