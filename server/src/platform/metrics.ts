import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { LaneName } from './database';
import { telemetry } from './telemetry';

const SECONDS = [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 10];

/** A figure that is read from the database at each scrape. */
export interface Reading {
  name: string;
  help: string;
  read(): PromiseLike<number>;
}

/** Measures the app, and gives a server of `/metrics` that is yet to listen. */
export function buildMetricsServer(app: FastifyInstance, readings: Reading[]): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests, and the time taken to answer them',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers,
  });
  const poolWaits = new Histogram({
    name: 'companion_pool_wait_seconds',
    help: 'Waits for a database connection',
    labelNames: ['pool'],
    buckets: SECONDS,
    registers,
  });
  const mailFailures = new Counter({
    name: 'companion_mail_failures_total',
    help: 'Letters that could not be sent',
    registers,
  });
  for (const { read, ...naming } of readings) {
    new Gauge({
      ...naming,
      registers,
      async collect() {
        // The other figures matter most when the database is down.
        this.set(await read().then(Number, () => NaN));
      },
    });
  }

  // The route's pattern, never the URL, which can hold an id or a name.
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url ?? 'unknown';
    requests.observe({ method, route, status: statusCode }, elapsedTime / 1000);
    done();
  });
  const onPoolWait = (pool: LaneName, seconds: number): void =>
    poolWaits.observe({ pool }, seconds);
  const onMailFailure = (): void => mailFailures.inc();
  telemetry.on('poolWait', onPoolWait).on('mailFailure', onMailFailure);

  const server = fastify({ forceCloseConnections: true });
  server.addHook('onClose', async () => {
    telemetry.off('poolWait', onPoolWait).off('mailFailure', onMailFailure);
  });
  server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return server;
}
