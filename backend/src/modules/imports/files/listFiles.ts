/** Turns the paths that an editor names into files. */
import { readdir, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Report } from '../report';

/** A file is taken whatever its name. A folder gives its own files with these extensions. */
export async function listFiles(
  paths: readonly string[],
  extensions: readonly string[],
  report: Report,
): Promise<string[]> {
  const files = new Set<string>();
  for (const path of paths) {
    if (!(await isFolder(path))) {
      files.add(path);
      continue;
    }
    const names = (await readdir(path)).filter(name => !name.startsWith('.')).sort();
    const isWanted = (name: string): boolean => extensions.includes(extname(name).toLowerCase());
    if (!names.some(isWanted)) throw new Error(`${path} holds no ${extensions.join(' or ')} file.`);
    for (const name of names) {
      if (isWanted(name)) files.add(join(path, name));
      else passOver(join(path, name), `not a ${extensions.join(' or ')} file`, report);
    }
  }
  return [...files];
}

export function passOver(file: string, reason: string, report: Report): void {
  report.notes.push(`Passed over ${file}: ${reason}.`);
}

async function isFolder(path: string): Promise<boolean> {
  try {
    return (await stat(path)).isDirectory();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error(`There is no file or folder ${path}.`);
  }
}
