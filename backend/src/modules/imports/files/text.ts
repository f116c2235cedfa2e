/** Reads a file as UTF-8 text, up to a size limit. */
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

/** Tables and JSON Lines are read a piece at a time. A JSON document is held whole. */
export const MAX_STREAMED_MB = 1000;
export const MAX_DOCUMENT_MB = 200;

const READ_FAILURES: Record<string, string> = {
  ENOENT: 'does not exist',
  EACCES: 'may not be read by this user',
  EISDIR: 'is a folder, not a file',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'is not UTF-8 text. Unpack it if it is an archive, or save it again as UTF-8 ("CSV UTF-8" in a spreadsheet)',
};

export async function* readText(file: string, maxMb: number): AsyncGenerator<string> {
  try {
    if ((await stat(file)).size > maxMb * 1e6) {
      throw new Error(
        `${file} is over the size limit of ${maxMb} MB. Split it into smaller files.`,
      );
    }
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for await (const bytes of createReadStream(file)) {
      yield decoder.decode(bytes as Buffer, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    const failure = READ_FAILURES[(error as NodeJS.ErrnoException).code ?? ''];
    throw failure ? new Error(`${file} ${failure}.`) : error;
  }
}
