/** The server's log. Fastify and its plugins get no logger, since theirs would record URLs. */
import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

export function createLog(level: Settings['logLevel']): Log {
  return pino({ level, base: undefined, serializers: { error: withoutMessage } });
}

/** An error's message and details can quote what a visitor sent. Its kind and frames cannot. */
function withoutMessage({ name, code, message, stack = '' }: NodeJS.ErrnoException): object {
  const lines = stack.replace(message, '').split('\n');
  return {
    name,
    code,
    frames: lines.filter(line => line.startsWith('    at ')).map(line => line.trim()),
  };
}
