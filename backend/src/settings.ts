/** The server's settings, read from the environment. */
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

export interface Settings {
  databaseUrl: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  trustedProxies: string[];
  readsPerMinute: number;
  feedbackPerMinute: number;
  logLevel: (typeof LOG_LEVELS)[number];
}

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxyListSchema = z
  .string()
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(proxySchema));
const wholeNumber = z.coerce.number().int();

export function readDatabaseUrl(env: Environment): string {
  const schema = z.url({ protocol: /^postgres(ql)?$/ });
  return read(env, 'DATABASE_URL', schema, 'postgres://ROLE:PASSWORD@HOST:PORT/DATABASE');
}

export function readSettings(env: Environment): Settings {
  const limit = (name: string, usual: number): number =>
    read(env, name, wholeNumber.min(1).default(usual), 'a whole number above 0');

  return {
    databaseUrl: readDatabaseUrl(env),
    host: read(env, 'HOST', z.string().default('127.0.0.1'), 'an address'),
    port: read(env, 'PORT', wholeNumber.min(0).max(65535).default(8000), 'a port, up to 65535'),
    trustedProxies: read(
      env,
      'TRUST_PROXY',
      proxyListSchema.default([]),
      "your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    ),
    readsPerMinute: limit('READS_PER_MINUTE', 3000),
    feedbackPerMinute: limit('FEEDBACK_PER_MINUTE', 300),
    logLevel: read(env, 'LOG_LEVEL', z.enum(LOG_LEVELS).default('info'), LOG_LEVELS.join(' or ')),
  };
}

/** An empty setting counts as unset. The error never repeats the value, which may be a secret. */
function read<Value>(
  env: Environment,
  name: string,
  schema: z.ZodType<Value>,
  expected: string,
): Value {
  const parsed = schema.safeParse(env[name]?.trim() || undefined);
  if (!parsed.success) throw new Error(`Set ${name} to ${expected}`);
  return parsed.data;
}
