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
  const server = await startServer(settings);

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
