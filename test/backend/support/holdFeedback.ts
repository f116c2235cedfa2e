/** Sends feedback, and runs `meanwhile` while a lock keeps the server's insert waiting. */
import { sql } from 'kysely';
import { expect } from 'vitest';
import { EVENTUALLY, makeFeedback, post } from './servers';

export async function holdFeedback(server, db, meanwhile) {
  let answer;
  await db.transaction().execute(async trx => {
    await sql`lock table feedback`.execute(trx);
    answer = post(server, makeFeedback());
    const waiting = sql`select from pg_locks where relation = 'feedback'::regclass and not granted`;
    await expect.poll(async () => (await waiting.execute(trx)).rows, EVENTUALLY).toHaveLength(1);
    await meanwhile(answer);
  });
  return answer;
}
