/** `npm run dev`: the dev database, the real server, and the real app in a browser, in one process. */
import { Command, InvalidArgumentError } from 'commander';
import { once } from 'node:events';
import net from 'node:net';
import { createServer } from 'vite';
import { startServer } from '../backend/src/app';
import { runCommand } from '../backend/src/commands/runCommand';
import { readSettings } from '../backend/src/settings';
import { apiProxy } from './apiProxy';
import { prepareDatabase } from './prepareDatabase';

const LOOPBACK = '127.0.0.1';

interface Options {
  port: number;
  apiPort: number;
  database: string;
}

async function launch({ port, apiPort, database }: Options): Promise<void> {
  await assertFree(apiPort, '--api-port');
  await assertFree(port, '--port');
  const databaseUrl = await prepareDatabase(database);

  const api = await startServer({
    ...readSettings({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: databaseUrl }),
    host: LOOPBACK,
    port: apiPort,
  });
  const app = await createServer({
    root: import.meta.dirname,
    server: { host: LOOPBACK, port, strictPort: true, proxy: apiProxy(api.url) },
  });
  try {
    await app.listen();
    const interrupted = once(process, 'SIGINT');
    console.log(`
  Nearlands is running. Ctrl-C stops it.

  App       ${app.resolvedUrls?.local[0]}
  API       ${api.url}
  Database  ${withoutSecrets(databaseUrl)}
`);
    await interrupted;
  } finally {
    await app.close();
    await api.close();
  }
}

async function assertFree(port: number, option: string): Promise<void> {
  const probe = net.createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const fault =
      code === 'EADDRINUSE' ? 'is busy. Stop what is using it, or' : 'is closed to you:';
    throw new Error(`Port ${port} ${fault} choose another with \`npm run dev -- ${option} PORT\`.`);
  });
  await once(probe.close(), 'close');
}

function withoutSecrets(address: string): string {
  const url = new URL(address);
  url.password = '';
  url.searchParams.delete('password');
  return url.href;
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError('A port is a whole number, up to 65535.');
}

await runCommand(
  new Command('npm run dev --')
    .description('Runs the server, and the app in a browser, on the PostgreSQL at DATABASE_URL.')
    .option('--port <port>', "the app's port", parsePort, 5173)
    .option('--api-port <port>', "the server's port", parsePort, 8000)
    .option('--database <name>', 'the database to create and use', 'nearlands_dev')
    .action(launch),
);
