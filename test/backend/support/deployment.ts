/** The production build in a folder outside the checkout, with only the server's own dependencies. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { buildBackend } from '../../support/serverProcess';

/** Links what `npm ci -w backend --omit=dev` would fetch, so it needs no network. */
export async function deploy() {
  const root = mkdtempSync(join(tmpdir(), 'nearlands-deployment-'));
  const listing = execFileSync('npm', [
    'ls',
    '-w',
    'backend',
    '--omit=dev',
    '--all',
    '--parseable',
  ]);
  const packages = String(listing)
    .split('\n')
    .map(path => relative('.', path))
    .filter(path => path.includes('node_modules') && !path.includes('@nearlands'));
  for (const path of packages.filter(each => !/node_modules.*node_modules/.test(each))) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    symlinkSync(resolve(path), join(root, path));
  }
  cpSync('backend/package.json', join(root, 'backend/package.json'));
  await buildBackend(join(root, 'backend/dist'));

  return {
    packages,
    entry: name => join(root, 'backend/dist', `${name}.js`),
    remove: () => rmSync(root, { recursive: true }),
  };
}
