/**
 * Gzips answers on Node's thread pool. @fastify/compress either blocks the main thread or sets up
 * a stream pipeline for each answer, which costs about as much as the search itself.
 */
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

const SMALLEST_BYTES = 1024;
const compress = promisify(gzip);

/** An onSend hook. */
export async function gzipAnswer(
  request: FastifyRequest,
  reply: FastifyReply,
  body: string | Buffer | null,
): Promise<string | Buffer | null> {
  if (!body || body.length < SMALLEST_BYTES) return body;
  reply.header('vary', 'accept-encoding');
  if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return body;
  reply.header('content-encoding', 'gzip');
  return compress(body, { level: constants.Z_BEST_SPEED });
}
