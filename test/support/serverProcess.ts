/** Builds the production server, and runs it or a command as a process of its own. */
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

export interface Exit {
  code: number | null;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop: (signal?: NodeJS.Signals) => Promise<Exit>;
}

/** Vite refuses a second build while one runs, so only one test file may call this. */
export async function buildBackend(outDir = 'dist'): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '-w', 'backend', '--', '--outDir', outDir]);
}

/** The process gets only the settings in `env`, whatever the developer's own shell holds. */
export function spawnNode(args: string[], env: NodeJS.ProcessEnv) {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH$|HOME$|PG)/.test(name));
  const child = spawn(process.execPath, args, {
    env: { ...Object.fromEntries(inherited), ...env },
  });
  const exit: Promise<Exit> = Promise.all([text(child.stderr), once(child, 'close')]).then(
    ([stderr]) => ({ code: child.exitCode, stderr }),
  );
  return { child, exit };
}

export async function runNode(args: string[], env: NodeJS.ProcessEnv) {
  const { child, exit } = spawnNode(args, env);
  return { stdout: await text(child.stdout), ...(await exit) };
}

/** Resolves once the server listens, on a free port of the loopback address. */
export function spawnServer(
  args: string[],
  env: NodeJS.ProcessEnv,
  onLogLine?: (line: string) => void,
): Promise<ServerProcess> {
  const { child, exit } = spawnNode(args, { PORT: '0', ...env });
  const stop: ServerProcess['stop'] = signal => {
    child.kill(signal);
    return exit;
  };
  return new Promise((resolve, reject) => {
    void exit.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
    createInterface(child.stdout).on('line', line => {
      onLogLine?.(line);
      if (line.includes('"Listening"')) resolve({ url: JSON.parse(line).url, child, stop });
    });
  });
}
