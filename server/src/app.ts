import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import sse from '@fastify/sse';
import fastify, { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { enforceAccess } from './auth/access';
import { accountRoutes } from './auth/accountRoutes';
import { limitFloods } from './auth/floodLimit';
import { signInRoutes } from './auth/signInRoutes';
import { ACCESS_LIFE_SECONDS, createTokens } from './auth/tokens';
import { benefitsRoutes } from './benefits/routes';
import { demoRoutes } from './demo/routes';
import { holderRoutes } from './documents/holderRoutes';
import { feedRoutes } from './feed/routes';
import { peopleRoutes } from './people/routes';
import type { Api } from './platform/api';
import { serveApiDocs } from './platform/apiDocs';
import { replyToError } from './platform/errorReplies';
import { notFound } from './platform/errors';
import { eventRoutes } from './platform/eventRoutes';
import { healthRoutes } from './platform/healthRoutes';
import { parseJsonBodies } from './platform/jsonBodies';
import { mediaRoutes } from './platform/mediaRoutes';
import { onLane, type Services } from './platform/services';
import { noteConnection, startInTurn, type Rank } from './platform/turns';
import { serveWebApp } from './platform/webApp';
import { addWorkers } from './platform/workers';
import { reportsRoutes } from './reports/routes';
import { statisticsRoutes } from './statistics/routes';
import { surveysRoutes } from './surveys/routes';
import { syncRoutes } from './sync/routes';
import { trainingRoutes } from './training/routes';
import { checkpointRoutes } from './trust/routes';

/** The plain sections. However busy they are, they take no connection from the rest. */
const SECTIONS = [
  feedRoutes,
  trainingRoutes,
  surveysRoutes,
  benefitsRoutes,
  statisticsRoutes,
  mediaRoutes,
];

/** In place of Helmet's, most of which concern pages and would outweigh a typical reply. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export async function buildApp(services: Services, demo: boolean): Promise<FastifyInstance> {
  const { logLevel, trustProxy } = services.settings;
  const app = fastify({
    logger: { level: logLevel },
    // Fastify's own lines hold the network address and the query, which may be a name.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: replyToError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyToError);
  app.server.on('connection', noteConnection);
  addWorkers(app);
  app.decorateRequest('language', {
    getter(this: FastifyRequest) {
      const first = this.headers['accept-language']?.match(/(?:^|,)\s*(uk|en)\b/i)?.[1];
      return first?.toLowerCase() === 'en' ? 'en' : 'uk';
    },
  });
  if (logLevel === 'debug') {
    app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }),
    );
  }

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        mediaSrc: ["'self'", 'blob:', 'https:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await serveApiDocs(app);
  await app.register((api) => serveApi(api.withTypeProvider(), services, demo), { prefix: '/api' });
  await serveWebApp(app);
  return app;
}

async function serveApi(api: Api, services: Services, demo: boolean): Promise<void> {
  const main = onLane(services, 'main');
  const tokens = createTokens(services);
  await api.register(sse, { heartbeatInterval: 20_000 });
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await limitFloods(api, main, tokens);
  enforceAccess(api, main, tokens);

  parseJsonBodies(api);
  api.addHook('onRoute', (route) => {
    route.config = Object.assign({ helmet: { skipRoute: true } }, route.config);
  });
  api.addHook('onRequest', (_request, reply, done) => {
    const now = services.clock.now();
    reply
      .headers(API_HEADERS)
      .header('date', now.toUTCString())
      .header('server-time', now.getTime());
    done();
  });
  api.setNotFoundHandler(() => {
    throw notFound();
  });

  healthRoutes(api, main, demo);
  checkpointRoutes(api, onLane(services, 'checkpoint'));
  syncRoutes(api, main, tokens);

  // Every route from here on starts only in its turn.
  let lane: Rank = 'main';
  api.addHook('onRoute', (route) => startInTurn(route, lane));
  signInRoutes(api, main, tokens);
  // On no lane: overload must neither lift the limit on streams nor end them.
  eventRoutes(api, services, ACCESS_LIFE_SECONDS);
  accountRoutes(api, main);
  holderRoutes(api, main);
  reportsRoutes(api, main);
  peopleRoutes(api, main);
  if (demo) demoRoutes(api, main);
  lane = 'content';
  for (const addRoutes of SECTIONS) addRoutes(api, onLane(services, lane));
}
