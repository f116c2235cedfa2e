/** Recognizes the ways in which PostgreSQL can be out of reach, and says what to do about each. */
import pg from 'pg';

/** SQLSTATEs for connections, sign-in, a missing database, resources, shutdown and a standby. */
const OUTAGE_STATES = /^(08|28|3D|53|55000|57|25006)/;
const NETWORK_CODES = /^E(CONN|HOST|NET|AI_|NOTFOUND|TIMEDOUT|PIPE)/;
/** pg gives its own connection errors no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout (exceeded|expired)|Query read timeout|Client .* not queryable|SASL)/;

export function isConnectionFailure(error: unknown): error is NodeJS.ErrnoException {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) return OUTAGE_STATES.test(code);
  return syscall === 'connect' || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}

/** One line that never holds the password, or undefined for an error of another kind. */
export function explainConnectionFailure(error: unknown, url: string): string | undefined {
  if (!isConnectionFailure(error)) return undefined;
  const { host, port, user, database } = new pg.Client(url);

  if (error.code === '28P01' || error.message.startsWith('SASL')) {
    return `PostgreSQL wants the right password for the role "${user}". Check that the role exists, and put both in DATABASE_URL: postgres://ROLE:PASSWORD@HOST:PORT/DATABASE`;
  }
  if (error.code === '28000') {
    return `PostgreSQL refused the role "${user}" (${error.message}). Create it with \`createuser --createdb ${user}\`, or name another in DATABASE_URL.`;
  }
  if (error.code === '3D000') {
    return `The database "${database}" does not exist. Create it with \`createdb ${database}\`, or name another in DATABASE_URL.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}:${port} is not taking work (${error.message}). Try again when it is.`;
  }
  return `PostgreSQL does not answer at ${host}:${port}. Start it, or set DATABASE_URL to its address.`;
}
