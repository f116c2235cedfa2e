/** GET /health, for load balancers and monitors. */
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import type { Api } from '../../http/api';
import { REFUSALS } from '../../http/errors';

export function addHealthRoutes(api: Api, db: Database): void {
  const schema = {
    summary: 'Check that the server reaches its database',
    response: {
      200: z.object({ status: z.literal('ok') }).describe('It does.'),
      503: REFUSALS[503],
    },
  };
  api.get('/health', { schema, config: { rateLimit: false } }, async () => {
    await sql`select`.execute(db);
    return { status: 'ok' as const };
  });
}
