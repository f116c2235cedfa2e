/** What all routes share: refusals, compression, OpenAPI and rate limits. */
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { makePlace } from '../support/places';
import { call, makeFeedback, post, startOn, startWithPlaces } from './support/servers';

const place = makePlace({ id: 'a'.repeat(100), overview: 'Sandstone and juniper. '.repeat(200) });

let server;
beforeAll(async () => {
  server = await startWithPlaces([place]);
});
afterAll(() => server.close());

test.each([
  ['/places?lng=0', 'lat'],
  ['/places?lat=&lng=0', 'lat'],
  ['/places?lat=%20&lng=0', 'lat'],
  ['/places?lat=0x10&lng=0', 'lat'],
  ['/places?lat=1&lat=2&lng=0', 'lat'],
  ['/places?lat=90.1&lng=0', 'lat'],
  ['/places?lat=0&lng=1e999', 'lng'],
  ['/places?lat=0&lng=0&radiusMi=0', 'radiusMi'],
  ['/places?lat=0&lng=0&activities=hiking,napping', 'activities'],
  ['/places?lat=0&lng=0&landTypes=moon', 'landTypes'],
  ['/places?lat=0&lng=0&mode=some', 'mode'],
  ['/places?lat=0&lng=0&offset=-1', 'offset'],
  ['/places?lat=0&lng=0&offset=1.5', 'offset'],
  ['/places/a%00', 'id'],
  [`/places/${'a'.repeat(101)}`, 'id'],
  ['/geocode/suggest', 'q'],
])('%s is refused for its %s', async (path, field) => {
  const { status, body } = await call(server, path);
  expect([status, body]).toEqual([400, { message: expect.stringMatching(`^${field}: `) }]);
});

test('a broken or unknown path gets a message too', async () => {
  expect(await call(server, '/places/%zz')).toMatchObject({
    status: 400,
    body: { message: 'The path is not a valid URL.' },
  });
  expect((await call(server, '/parks')).body).toEqual({
    message: 'No such route. /openapi.json lists them.',
  });
});

test('answers are compressed for a client that accepts it', async () => {
  for (const [accepted, used] of [
    ['br, gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { headers, body } = await call(server, `/places/${place.id}`, {
      headers: { 'accept-encoding': accepted },
    });
    expect([headers.get('content-encoding'), body]).toEqual([used, place]);
  }
});

test('OpenAPI describes each route with the limits that are enforced', async () => {
  const { paths } = (await call(server, '/openapi.json')).body;
  expect(Object.keys(paths)).toEqual([
    '/places',
    '/places/{id}',
    '/geocode/suggest',
    '/feedback',
    '/health',
  ]);
  const { parameters } = paths['/places'].get;
  expect(parameters.filter(each => each.required).map(each => each.name)).toEqual(['lat', 'lng']);
  expect(parameters[2]).toMatchObject({ name: 'radiusMi', schema: { default: 50, maximum: 250 } });
});

async function startLimited(env) {
  const limited = await startOn(server.databaseUrl, {
    READS_PER_MINUTE: '2',
    FEEDBACK_PER_MINUTE: '1',
    ...env,
  });
  onTestFinished(limited.close);
  return limited;
}

async function statusesFor(limited, forwardedFor) {
  const statuses = [];
  for (const addresses of forwardedFor) {
    const headers = { 'x-forwarded-for': addresses };
    statuses.push((await call(limited, '/places?lat=0&lng=0', { headers })).status);
  }
  return statuses;
}

test('reads share one limit, feedback has its own, and health has none', async () => {
  const limited = await startLimited();
  // No proxy is trusted, so naming other addresses changes nothing.
  expect(await statusesFor(limited, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
    200, 200, 429,
  ]);
  expect((await call(limited, '/geocode/suggest?q=moab')).status).toBe(429);
  expect((await call(limited, '/health')).status).toBe(200);

  expect((await post(limited, makeFeedback())).status).toBe(200);
  const { status, headers, body } = await post(limited, makeFeedback());
  expect([status, body]).toEqual([429, { message: expect.stringContaining('Rate limit') }]);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('behind a trusted proxy, each address that the proxy saw has its own limit', async () => {
  const limited = await startLimited({ TRUST_PROXY: 'loopback' });
  const clients = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
  expect(await statusesFor(limited, clients)).toEqual([200, 200, 429, 200]);
});
