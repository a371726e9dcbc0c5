import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

const url = (protocol: RegExp, example: string): z.ZodOptional<z.ZodString> =>
  z
    .string()
    .regex(protocol, { error: `must look like ${example}`, abort: true })
    // PostgreSQL's form for a socket has no host.
    .refine((text) => URL.canParse(text.replace('@/', '@socket/')), {
      error: 'is not a URL: in a password, write / as %2F, # as %23 and ? as %3F',
    })
    .optional();

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
// Fastify would take the customary "1" for the address 0.0.0.1, and so trust no proxy.
const proxies = z
  .string()
  .refine((list) => list.split(',').every((each) => proxy.safeParse(each.trim()).success), {
    error: 'must be addresses or ranges, as in 127.0.0.1,10.0.0.0/8',
  });

const port = z.coerce.number().int().min(0).max(65_535);

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8080),
  METRICS_PORT: port.optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  SMTP_URL: url(/^smtps?:\/\/./, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().default('Service Companion <no-reply@localhost>'),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
  // `fetch` refuses a URL that holds a password.
  PUSH_RELAY_URL: url(/^https?:\/\/[^/@]+(\/|$)/, 'https://host/path, with no user or password'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  TRUST_PROXY: proxies.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export interface Settings {
  host: string;
  port: number;
  metricsPort?: number;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  secretKey?: string;
  pushRelayUrl?: string;
  requestsPerMinute: number;
  /** The proxies whose X-Forwarded-For is believed: addresses or ranges, comma-separated. */
  trustProxy?: string;
  logLevel: string;
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new OperatorError(faults.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    metricsPort: data.METRICS_PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    secretKey: data.SECRET_KEY,
    pushRelayUrl: data.PUSH_RELAY_URL,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
