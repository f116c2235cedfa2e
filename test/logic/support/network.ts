/** A network under the real backend client that keeps to fake time, and the ways that it can fail. */
import type { Place } from '@nearlands/contract';
import { searchQuerySchema } from '../../../backend/src/modules/places/searchQuery';
import { searchByBruteForce } from '../../support/standInBackend';

const NO_ROUTE = 'no route';
const SILENCE = 'silence';

const refusal = (status: number, headers = {}) => ({ status, headers, data: { message: 'No.' } });

/** Each is given `serve`, which passes the request to the server and returns its answer. */
export const NETWORKS = {
  healthy: serve => serve(),
  unreachable: () => NO_ROUTE,
  hung: () => SILENCE,
  serverError: () => refusal(500),
  rejecting: () => refusal(400),
  rateLimited: () => refusal(429, { 'retry-after': '120' }),
  loginPage: () => ({ status: 200, data: '<html>Sign in to use this Wi-Fi</html>' }),
  wrongEcho: () => ({ status: 200, data: { id: '00000000-0000-4000-8000-000000000000' } }),
  proxyNotFound: () => refusal(404),
  replyLost: serve => serve() && NO_ROUTE,
  hungAfterCommit: serve => serve() && SILENCE,
};

export function createNetwork(places: Place[]) {
  const network = {
    places,
    behave: NETWORKS.healthy as (serve, request) => unknown,
    /** Each way. */
    latencyMs: 20,
    /** The publisher's rows, by id. */
    inbox: new Map(),
    requests: [] as { url: string; params; body; at: number }[],
    mostAtOnce: 0,

    /** An axios adapter for one run of the app. */
    adapter(isReachable: () => boolean) {
      let open = 0;
      return ({ url, params, data, signal }) => {
        if (!isReachable()) return Promise.reject(new Error('Network Error'));
        const request = { url, params, body: data && JSON.parse(data), at: Date.now() };
        const { behave, latencyMs } = network;
        network.requests.push(request);
        network.mostAtOnce = Math.max(network.mostAtOnce, ++open);
        return new Promise((resolve, reject) => {
          signal.addEventListener('abort', reject);
          setTimeout(() => {
            const answer = behave(() => serve(request), request);
            if (answer === SILENCE) return;
            const arrives = () => answer !== NO_ROUTE && isReachable();
            setTimeout(
              () =>
                arrives()
                  ? resolve({ headers: {}, ...answer })
                  : reject(new Error('Network Error')),
              latencyMs,
            );
          }, latencyMs);
        }).finally(() => open--);
      };
    },
  };

  function serve({ url, params, body }) {
    if (url === '/feedback') {
      const first = network.inbox.get(body.id) ?? body;
      network.inbox.set(body.id, first);
      return first.message === body.message ? { status: 200, data: { id: body.id } } : refusal(422);
    }
    if (url === '/places') {
      const asText = Object.entries(params).map(([name, value]) => [name, value?.toString()]);
      const query = searchQuerySchema.parse(Object.fromEntries(asText));
      return { status: 200, data: searchByBruteForce(network.places, query) };
    }
    const placeId = url.split('/').at(-1);
    const place = network.places.find(({ id }) => id === placeId);
    return place
      ? { status: 200, data: place }
      : { status: 404, data: { message: 'Not listed.', placeId } };
  }

  return network;
}
