/** Turns whatever went wrong into JSON that names the field or the cause, and nothing internal. */
import { errorSchema } from '@nearlands/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionFailure } from '../db/failures';
import type { Log } from '../log';

export const MAX_BODY_BYTES = 32 * 1024;
const OUTAGE_RETRY_SECONDS = 5;

/** The refusals that routes share, for their response schemas. */
export const REFUSALS = {
  400: errorSchema.describe('Bad input. The message names the field.'),
  429: errorSchema.describe('Too many requests. Wait for Retry-After seconds.'),
  503: errorSchema.describe('The database is out of reach. Wait for Retry-After seconds.'),
};

const CLEARER_MESSAGES: Record<string, string> = {
  FST_ERR_BAD_URL: 'The path is not a valid URL.',
  FST_ERR_CTP_BODY_TOO_LARGE: `The body is over ${MAX_BODY_BYTES / 1024} KB.`,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the body with Content-Type: application/json.',
};

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

export function createErrorHandler(log: Log): ErrorHandler {
  return (error, request, reply) => {
    const [issue] = error.validation ?? [];
    if (issue) {
      const field = issue.instancePath.split('/')[1] || error.validationContext;
      reply.code(400).send({ message: `${field}: ${issue.message}` });
    } else if (error.statusCode && error.statusCode < 500) {
      reply.code(error.statusCode).send({ message: CLEARER_MESSAGES[error.code] ?? error.message });
    } else if (isConnectionFailure(error)) {
      reply.code(503).header('retry-after', OUTAGE_RETRY_SECONDS);
      reply.send({ message: 'The database is out of reach. Try again shortly.' });
    } else {
      log.error({ route: request.routeOptions.url, error }, 'A request failed');
      reply.code(500).send({ message: 'The server met an error of its own.' });
    }
  };
}
