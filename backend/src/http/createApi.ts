/** A Fastify instance with all that routes share: checks, limits, compression, errors and the log. */
import { maxHeaderSize } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Api } from './api';
import { gzipAnswer } from './compression';
import { createErrorHandler, MAX_BODY_BYTES } from './errors';
import { addOpenApi } from './openApi';

const REQUEST_ARRIVAL_MS = 30_000;
const COUNTED_ADDRESSES = 50_000;

export async function createApi(settings: Settings, log: Log): Promise<Api> {
  const handleError = createErrorHandler(log);
  const api: Api = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_ARRIVAL_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: handleError,
    // A request that arrives during shutdown is served: the database closes last.
    return503OnClosing: false,
    // An overlong id is refused by its schema, which names it, and not by the router.
    routerOptions: { maxParamLength: maxHeaderSize },
  });

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.removeContentTypeParser('text/plain');
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'No such route. /openapi.json lists them.' }),
  );

  // The route's pattern, never the URL: even a place's id tells where a visitor is.
  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  hangUpWhenClosing(api);

  api.addHook('onSend', gzipAnswer);
  await api.register(rateLimit, {
    max: settings.readsPerMinute,
    timeWindow: '1 minute',
    cache: COUNTED_ADDRESSES,
  });
  await addOpenApi(api);
  return api;
}

/** Closing ends only idle connections. One that is busy just then would be kept alive, and delay it. */
function hangUpWhenClosing(api: Api): void {
  let closing = false;
  api.addHook('preClose', done => {
    closing = true;
    done();
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    if (closing) reply.header('connection', 'close');
    done();
  });
}
