/** The production server's entry point. */
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';
import { startServer } from '../app';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { runCommand } from './runCommand';

const SHUTDOWN_LIMIT_MS = 10_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel);
  const server = await startServer(settings).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is in use. Stop what uses it, or set PORT to another.`);
  });

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: false }, async ({ err: error, signal }) => {
    if (error) log.error({ error }, 'Stopping after an unexpected error');
    else log.info({ signal }, 'Stopping');
    await server.close();
  });
  log.info({ url: server.url }, 'Listening');
}

await runCommand(
  new Command('server')
    .description('Serve the API from DATABASE_URL on HOST and PORT.')
    .action(serve),
);
