/** POST /feedback. No route reads feedback: the inbox is a command. */
import { errorSchema, feedbackReceiptSchema, feedbackSubmissionSchema } from '@nearlands/contract';
import type { Database } from '../../db/connection';
import type { Api } from '../../http/api';
import { REFUSALS } from '../../http/errors';
import { storeFeedback } from './intake';

const schema = {
  summary: 'Send feedback to the publisher',
  description: 'Sending the same id and content again is safe, and stores nothing more.',
  body: feedbackSubmissionSchema,
  response: {
    200: feedbackReceiptSchema.describe('The feedback is stored.'),
    413: errorSchema.describe('The body is too large.'),
    422: errorSchema.describe('The id already belongs to other content.'),
    ...REFUSALS,
  },
};

export function addFeedbackRoutes(api: Api, db: Database, perMinute: number): void {
  const config = { rateLimit: { max: perMinute } };
  api.post('/feedback', { schema, config }, async ({ body }, reply) => {
    if (await storeFeedback(db, body)) return { id: body.id };
    return reply.code(422).send({ message: 'id: Already used for different feedback.' });
  });
}
