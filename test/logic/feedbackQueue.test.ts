/** The queue when nothing out of the ordinary goes wrong: order, waits, retries, limits and the draft. */
import { describe, expect, test } from 'vitest';
import { keepDraft, openDraft, queueDraft, startCorrection } from '../../src/store/feedback/draft';
import { sendNow } from '../../src/store/feedback/items';
import { clearHistory } from '../../src/store/history';
import { resume } from '../../src/store/launch';
import { makePlace } from '../support/places';
import { NETWORKS } from './support/network';
import { createPhone, DAY, MINUTE, moveClock, pass, SECOND } from './support/phone';

const MESSAGE = 'The gate is locked in winter.';

describe('sending', () => {
  test('delivers only the four agreed fields, and says so', async () => {
    const phone = await createPhone().launch();
    await phone.run(startCorrection(makePlace({ id: 'nps-arch', name: 'Arches' })));
    expect(await phone.send(`  ${MESSAGE}\n`)).toBeUndefined();

    const [item] = phone.feedback();
    expect(item).toMatchObject({ status: 'sent', attempts: 0, placeName: 'Arches' });
    expect([...phone.network.inbox.values()]).toEqual([
      { id: item.id, category: 'data', message: MESSAGE, placeId: 'nps-arch' },
    ]);
    expect(phone.notices()).toEqual(['Feedback sent. Thank you!']);
  });

  test('has the item on disk before a request goes out', async () => {
    const phone = await createPhone().launch();
    phone.device.writeMs = 100;
    const onDisk = [];
    phone.network.behave = (serve, { body }) =>
      onDisk.push(phone.device.user.get(`feedback/${body.id}`)) && serve();
    await phone.send(MESSAGE, 2 * SECOND);
    expect(onDisk).toEqual([expect.stringContaining('"status":"queued"')]);
  });

  test.each([
    ['a'.repeat(9), 'Write at least 10 characters.'],
    [`${'a'.repeat(9)}     `, 'Write at least 10 characters.'],
    ['🌲'.repeat(9), 'Write at least 10 characters.'],
    ['a'.repeat(10), undefined],
    ['🌲'.repeat(2000), undefined],
    ['a'.repeat(2001), 'Keep it to 2000 characters.'],
  ])('counts code points of the trimmed message (%#)', async (message, problem) => {
    const phone = await createPhone().launch();
    expect(await phone.send(message)).toBe(problem);
    expect(phone.delivered()).toHaveLength(problem ? 0 : 1);
  });

  test('wakes on a return to the foreground, though no reconnect was reported', async () => {
    const phone = await createPhone().launch();
    phone.device.setConnected(false);
    await phone.send(MESSAGE);
    phone.device.connected = true;
    await phone.run(resume());
    expect(phone.delivered()).toEqual([MESSAGE]);
  });

  test('"Send now" makes a real request when the system wrongly says offline', async () => {
    const phone = await createPhone().launch();
    phone.device.setConnected(false);
    phone.radioLies = true;
    await phone.send(MESSAGE);
    expect(phone.delivered()).toEqual([]);
    await phone.run(sendNow([phone.feedback()[0].id]));
    expect(phone.delivered()).toEqual([MESSAGE]);
    expect(phone.state().lifecycle.connected).toBe(true);
  });
});

describe('retrying', () => {
  async function phoneWithFailingItem(afterMs: number) {
    const phone = await createPhone().launch();
    phone.network.behave = NETWORKS.unreachable;
    await phone.send(MESSAGE, afterMs);
    return phone;
  }

  test('waits about 5 s and then 60 s, fails after the third attempt, and stops', async () => {
    const phone = await phoneWithFailingItem(DAY);
    const [first, second, third, ...more] = phone.posts().map(post => post.at);
    expect(Math.abs(second - first - 5 * SECOND)).toBeLessThan(1.1 * SECOND);
    expect(Math.abs(third - second - MINUTE)).toBeLessThan(12.1 * SECOND);
    expect(more).toEqual([]);
    expect(phone.feedback()).toMatchObject([
      { status: 'failed', attempts: 3, lastFault: 'noAnswer' },
    ]);
    expect(phone.notices()).toEqual(["Feedback wasn't sent. Retry it from your feedback history."]);
  });

  test('Retry starts again with the same id and three new attempts', async () => {
    const phone = await phoneWithFailingItem(2 * MINUTE);
    const [{ id }] = phone.feedback();
    await phone.run(sendNow([id]), 2 * MINUTE);
    expect(phone.posts().map(post => post.body.id)).toEqual(Array(6).fill(id));
    phone.network.behave = NETWORKS.healthy;
    await phone.run(sendNow([id]), 2 * SECOND);
    expect(phone.feedback()).toMatchObject([{ id, status: 'sent' }]);
  });

  test('the count and the wait survive a relaunch', async () => {
    const phone = await phoneWithFailingItem(10 * SECOND);
    await phone.launch();
    expect(phone.feedback()).toMatchObject([{ status: 'queued', attempts: 2 }]);
    await pass(2 * MINUTE);
    expect(phone.feedback()).toMatchObject([{ status: 'failed', attempts: 3 }]);
    expect(phone.posts()).toHaveLength(3);
  });

  test.each([
    ['a reconnect', phone => [false, true].forEach(phone.device.setConnected)],
    ['"Send now"', phone => phone.dispatch(sendNow([phone.feedback()[0].id]))],
  ])('%s ends a wait, and sends within 2 s', async (_name, wake) => {
    const phone = await phoneWithFailingItem(10 * SECOND);
    phone.network.behave = NETWORKS.healthy;
    wake(phone);
    await pass(2 * SECOND);
    expect(phone.feedback()).toMatchObject([{ status: 'sent' }]);
  });
});

describe('limits', () => {
  test('refuses the 101st unsent message and keeps its text', async () => {
    const phone = await createPhone().launch();
    phone.device.setConnected(false);
    for (let count = 1; count <= 100; count++) await phone.send(`Message number ${count}`);
    expect(await phone.send(MESSAGE)).toMatch(/^100 messages are still unsent/);
    await phone.launch();
    expect(phone.feedback()).toHaveLength(100);
    expect(phone.state().feedback.draft.message).toBe(MESSAGE);
  });

  test('keeps the newest 200 sent items, and unsent ones for good', async () => {
    const phone = await createPhone().launch();
    phone.network.behave = NETWORKS.rejecting;
    await phone.send(MESSAGE, 2 * MINUTE);
    phone.network.behave = NETWORKS.healthy;
    for (let count = 1; count <= 205; count++) await phone.send(`Message number ${count}`);
    moveClock(1000 * DAY);
    await phone.launch();
    expect(phone.feedback()).toHaveLength(201);
    expect(phone.feedback().slice(0, 2)).toMatchObject([
      { message: MESSAGE },
      { message: 'Message number 6' },
    ]);

    await phone.run(clearHistory());
    await phone.launch();
    expect(phone.feedback()).toMatchObject([{ message: MESSAGE, status: 'failed' }]);
  });
});

describe('the draft', () => {
  test('survives a relaunch with its id, and a double tap sends it once', async () => {
    const phone = await createPhone().launch();
    const draft = { ...phone.dispatch(openDraft()), category: 'idea', message: MESSAGE };
    await phone.run(keepDraft(draft));
    await phone.launch();
    expect(phone.dispatch(openDraft())).toEqual(draft);

    phone.dispatch(queueDraft(draft));
    phone.dispatch(queueDraft(draft));
    await phone.run(keepDraft(draft));
    await phone.launch();
    expect(phone.posts()).toHaveLength(1);
    expect(phone.feedback()).toMatchObject([{ id: draft.id, status: 'sent' }]);
    expect(phone.state().feedback.draft).toBeNull();
  });

  test('"Report a problem" keeps text that is still being stored', async () => {
    const phone = await createPhone().launch();
    phone.device.writeMs = 50;
    phone.dispatch(keepDraft({ ...phone.dispatch(openDraft()), message: MESSAGE }));
    await phone.run(startCorrection(makePlace()));
    expect(phone.state().feedback.draft).toMatchObject({
      message: MESSAGE,
      category: 'data',
      place: { id: 'test-place' },
    });
  });

  test('a huge paste stays in the form, and never becomes a record too large to read back', async () => {
    const phone = await createPhone().launch();
    await phone.run(keepDraft({ ...phone.dispatch(openDraft()), message: 'a'.repeat(3e6) }));
    expect(phone.state().feedback.draft.message).toHaveLength(3e6);
    expect(phone.state().feedback.draftIsStored).toBe(false);
    expect(phone.device.usedBytes()).toBeLessThan(1e4);
  });
});
