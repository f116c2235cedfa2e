/** A bounded stream of feedback from several senders, who note what the server acknowledged. */
import { expect } from 'vitest';
import { makeFeedback, post } from './servers';

const ITEMS = 120;
const SENDERS = 8;

/** Calls `disturb` when a third of the items are acknowledged, with the others still on their way. */
export async function sendThroughFault(server, disturb) {
  const items = Array.from({ length: ITEMS }, () => makeFeedback());
  const waiting = items.values();
  const acknowledged = [];
  const statuses = new Set();

  async function send() {
    for (const item of waiting) {
      const { status } = await post(server, item).catch(() => ({ status: 'no answer' }));
      statuses.add(status);
      if (status === 200 && acknowledged.push(item.id) === ITEMS / 3) await disturb();
    }
  }
  await Promise.all(Array.from({ length: SENDERS }, send));
  return { items, acknowledged, statuses };
}

/** All that was acknowledged is stored, and sending everything again leaves one row each. */
export async function expectNothingLost(server, db, { items, acknowledged }) {
  const ids = items.map(item => item.id).sort();
  const query = db.selectFrom('feedback').select('id').where('id', 'in', ids).orderBy('id');
  const storedIds = async () => (await query.execute()).map(row => row.id);

  expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged));
  for (const item of items) expect((await post(server, item)).status).toBe(200);
  expect(await storedIds()).toEqual(ids);
}
