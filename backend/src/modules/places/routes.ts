/** GET /places and GET /places/:id. */
import {
  placeNotFoundSchema,
  placeSchema,
  searchPageSchema,
  type SearchQuery,
} from '@nearlands/contract';
import type { FastifyReply } from 'fastify';
import type { Database } from '../../db/connection';
import type { Api } from '../../http/api';
import { REFUSALS } from '../../http/errors';
import { readBodies } from './queries';
import type { FoundPage } from './searchPlaces';
import { searchQuerySchema } from './searchQuery';

const searchSchema = {
  summary: 'Find places near a point',
  querystring: searchQuerySchema,
  response: { 200: searchPageSchema.describe('A page, by distance and then id.'), ...REFUSALS },
};

const detailSchema = {
  summary: 'Read one place',
  params: placeSchema.pick({ id: true }),
  response: {
    200: placeSchema.describe('The place.'),
    404: placeNotFoundSchema.describe('The place is not listed.'),
    ...REFUSALS,
  },
};

export function addPlaceRoutes(
  api: Api,
  db: Database,
  search: (query: SearchQuery) => Promise<FoundPage>,
): void {
  api.get('/places', { schema: searchSchema }, async ({ query }, reply) => {
    const { bodies, total, nextOffset } = await search(query);
    return sendJson(
      reply,
      `{"places":[${bodies.join()}],"total":${total},"nextOffset":${nextOffset}}`,
    );
  });

  api.get('/places/:id', { schema: detailSchema }, async ({ params: { id } }, reply) => {
    const [body] = await readBodies(db, [id]);
    if (body) return sendJson(reply, body);
    return reply.code(404).send({ message: 'No place with this id is listed.', placeId: id });
  });
}

/** Places are checked on their way in, so their JSON goes out as it is stored. */
function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(Buffer.from(json));
}
