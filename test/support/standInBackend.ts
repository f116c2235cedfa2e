/** A stand-in for the backend's four routes, over a fixed array and by brute force. */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import {
  distanceMi,
  feedbackSubmissionSchema,
  MAX_RESULTS,
  MAX_SUGGEST_LENGTH,
  MAX_SUGGESTIONS,
  MIN_SUGGEST_LENGTH,
  PAGE_SIZE,
  textLength,
  type FeedbackSubmission,
  type Place,
  type SearchPage,
  type SearchQuery,
  type Suggestion,
} from '@nearlands/contract';
import { searchQuerySchema } from '../../backend/src/modules/places/searchQuery';

export interface StandInBackend {
  url: string;
  /** What it has stored, oldest first. */
  feedback: FeedbackSubmission[];
  close: () => Promise<void>;
}

export async function startStandInBackend(places: Place[]): Promise<StandInBackend> {
  const feedback: FeedbackSubmission[] = [];

  async function answer(request: IncomingMessage): Promise<[status: number, body: unknown]> {
    const { pathname, searchParams } = new URL(request.url!, 'http://127.0.0.1');
    const route = `${request.method} ${pathname}`;

    if (route === 'GET /places') {
      return [
        200,
        searchByBruteForce(places, searchQuerySchema.parse(Object.fromEntries(searchParams))),
      ];
    }
    if (route.startsWith('GET /places/')) {
      const placeId = decodeURIComponent(pathname.slice('/places/'.length));
      const place = places.find(({ id }) => id === placeId);
      return place ? [200, place] : [404, { message: 'Not listed.', placeId }];
    }
    if (route === 'GET /geocode/suggest') return [200, suggest(places, searchParams.get('q'))];
    if (route === 'POST /feedback') {
      const sent = feedbackSubmissionSchema.parse(await json(request));
      const stored = feedback.find(({ id }) => id === sent.id);
      if (stored && !isDeepStrictEqual(stored, sent))
        return [422, { message: 'id: Already used.' }];
      if (!stored) feedback.push(sent);
      return [200, { id: sent.id }];
    }
    return [404, { message: 'No such route.' }];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request).catch(
      ({ message }) => [400, { message }] as const,
    );
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    feedback,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** The search rules at their plainest. The real server must agree with this exactly. */
export function searchByBruteForce(places: Place[], query: SearchQuery): SearchPage {
  const { activities, mode, landTypes, radiusMi, offset } = query;
  const found = places
    .filter(place => landTypes.length === 0 || landTypes.includes(place.landType))
    .filter(place => {
      const offers = (code: string) => place.activities.some(activity => activity.code === code);
      return activities.length === 0 || activities[mode === 'any' ? 'some' : 'every'](offers);
    })
    .map(place => ({ place, miles: distanceMi(query, place) }))
    .filter(({ miles }) => miles <= radiusMi)
    .sort((a, b) => a.miles - b.miles || (a.place.id < b.place.id ? -1 : 1))
    .slice(0, MAX_RESULTS);
  const end = offset + PAGE_SIZE;
  return {
    places: found.slice(offset, end).map(({ place }) => place),
    total: found.length,
    nextOffset: end < found.length ? end : null,
  };
}

/** It has no gazetteer, so it suggests only its places. */
function suggest(places: Place[], text: string | null): Suggestion[] {
  if (text === null || text.length > MAX_SUGGEST_LENGTH) throw new Error('q: Missing or too long.');
  if (textLength(text) < MIN_SUGGEST_LENGTH) return [];
  return places
    .map(({ name, state, lat, lng }) => ({ label: `${name}, ${state}`, lat, lng }))
    .filter(({ label }) => label.toLowerCase().startsWith(text.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTIONS);
}
