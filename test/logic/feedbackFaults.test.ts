/** Each fault that the queue must survive with nothing lost and nothing doubled. */
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { keepDraft, openDraft, queueDraft } from '../../src/store/feedback/draft';
import { deleteFeedback, sendNow } from '../../src/store/feedback/items';
import { clearHistory } from '../../src/store/history';
import { resume } from '../../src/store/launch';
import { NETWORKS } from './support/network';
import { createPhone, DAY, MINUTE, moveClock, pass, SECOND } from './support/phone';

const FIRST = 'The first message.';
const SECOND_MESSAGE = 'The second message.';

function expectDeliveredOnce(phone, ...messages: string[]) {
  expect(phone.delivered()).toEqual(messages);
  expect(phone.feedback()).toMatchObject(messages.map(() => ({ status: 'sent' })));
}

test('offline, then a relaunch', async () => {
  const phone = await createPhone().launch();
  phone.device.setConnected(false);
  await phone.send(FIRST);
  await phone.launch(DAY);
  expect(phone.feedback()).toMatchObject([
    { status: 'queued', attempts: 0, mayHaveArrived: false },
  ]);
  phone.device.setConnected(true);
  await pass(2 * SECOND);
  expectDeliveredOnce(phone, FIRST);
});

test.each([
  ['a 5xx', 'serverError', 'serverError'],
  ['a Wi-Fi login page answering 200', 'loginPage', 'intercepted'],
  ['a 200 that echoes another id', 'wrongEcho', 'intercepted'],
  ['the reply lost after the commit', 'replyLost', 'noAnswer'],
])('%s', async (_name, network, lastFault) => {
  const phone = await createPhone().launch();
  phone.network.behave = NETWORKS[network];
  await phone.send(FIRST);
  expect(phone.feedback()).toMatchObject([
    { status: 'queued', attempts: 1, lastFault, mayHaveArrived: true },
  ]);
  phone.network.behave = NETWORKS.healthy;
  await pass(7 * SECOND);
  expectDeliveredOnce(phone, FIRST);
});

test('a hung server fails the attempt after 10 s', async () => {
  const phone = await createPhone().launch();
  phone.network.behave = NETWORKS.hungAfterCommit;
  await phone.send(FIRST, 9.9 * SECOND);
  expect(phone.feedback()[0].attempts).toBe(0);
  await pass(0.2 * SECOND);
  expect(phone.feedback()).toMatchObject([{ attempts: 1, lastFault: 'noAnswer' }]);
  phone.network.behave = NETWORKS.healthy;
  await pass(7 * SECOND);
  expectDeliveredOnce(phone, FIRST);
});

test('several wake-ups at once', async () => {
  const phone = await createPhone().launch();
  phone.device.setConnected(false);
  await phone.send(FIRST);
  phone.device.setConnected(true);
  phone.dispatch(resume());
  await phone.run(sendNow([phone.feedback()[0].id]), MINUTE);
  expect(phone.posts()).toHaveLength(1);
  expectDeliveredOnce(phone, FIRST);
});

test('20 overlapping submissions go one at a time, oldest first', async () => {
  const phone = await createPhone().launch();
  phone.device.writeMs = 7;
  const messages = Array.from({ length: 20 }, (_, index) => `Message number ${index}`);
  for (const message of messages)
    phone.dispatch(queueDraft({ ...phone.dispatch(openDraft()), id: randomUUID(), message }));
  await pass(10 * SECOND);
  await phone.launch();
  expect(phone.network.mostAtOnce).toBe(1);
  expect(phone.posts()).toHaveLength(20);
  expectDeliveredOnce(phone, ...messages);
});

test('a rejected item at the head blocks no other', async () => {
  const phone = await createPhone().launch();
  phone.network.behave = (serve, { body }) =>
    body.message === FIRST ? NETWORKS.rejecting() : serve();
  await phone.send(FIRST, 1);
  await phone.send(SECOND_MESSAGE);
  expect(phone.delivered()).toEqual([SECOND_MESSAGE]);
  await pass(2 * MINUTE);
  expect(phone.feedback()).toMatchObject([
    { status: 'failed', lastFault: 'rejected', mayHaveArrived: false },
    { status: 'sent' },
  ]);
});

test('a damaged record shows as unreadable, stays on disk and affects no other', async () => {
  const phone = await createPhone().launch();
  phone.device.setConnected(false);
  await phone.send(FIRST);
  await phone.send(SECOND_MESSAGE);
  const [{ id }] = phone.feedback();
  phone.device.user.set(`feedback/${id}`, '{"version":1,"val');
  phone.device.connected = true;
  await phone.launch();
  expectDeliveredOnce(phone, SECOND_MESSAGE);
  await phone.run(clearHistory());
  expect(phone.state().feedback.unreadableIds).toEqual([id]);
  expect(phone.device.user.get(`feedback/${id}`)).toBe('{"version":1,"val');

  await phone.run(deleteFeedback(id));
  await phone.launch();
  expect(phone.state().feedback.unreadableIds).toEqual([]);
});

// Writes take 20 ms and the request 40, so these land before, during and after each step.
const KILL_TIMES_MS = Array.from({ length: 12 }, (_, step) => step * 10 + 5);

test.each(KILL_TIMES_MS)('the app killed %i ms after Send', async killMs => {
  const phone = await createPhone().launch();
  const draft = { ...phone.dispatch(openDraft()), message: FIRST };
  await phone.run(keepDraft(draft));
  phone.device.writeMs = 10;
  phone.dispatch(queueDraft(draft));
  await pass(killMs);
  await phone.launch();

  const unsentDraft = phone.state().feedback.draft;
  expect(unsentDraft).toEqual(killMs < 10 ? draft : null);
  if (unsentDraft) await phone.run(queueDraft(unsentDraft));
  expectDeliveredOnce(phone, FIRST);
});

test('a full disk at Send keeps the text, says so and sends nothing', async () => {
  const phone = await createPhone().launch();
  phone.device.capacityBytes = 0;
  expect(await phone.send(FIRST)).toMatch(/^Couldn't save on this phone/);
  expect(phone.state().feedback).toMatchObject({
    ids: [],
    draft: { message: FIRST },
    draftIsStored: false,
  });
  expect(phone.posts()).toEqual([]);
  phone.device.capacityBytes = Infinity;
  await phone.send(FIRST);
  expectDeliveredOnce(phone, FIRST);
});

test('a disk that fills after Send still delivers, and does not send in a loop', async () => {
  const phone = await createPhone().launch();
  phone.device.setConnected(false);
  await phone.send(FIRST);
  phone.device.capacityBytes = 0;
  phone.device.setConnected(true);
  await pass(DAY);
  expect(phone.posts()).toHaveLength(1);
  await phone.launch();
  expectDeliveredOnce(phone, FIRST);
});

test('a flapping connection spends no attempt', async () => {
  const phone = await createPhone().launch();
  phone.network.latencyMs = 300;
  await phone.send(FIRST, 1);
  for (let flap = 0; flap < 20; flap++) {
    await pass(400);
    phone.device.setConnected(flap % 2 === 1);
  }
  expect(phone.feedback()).toMatchObject([{ status: 'queued', attempts: 0 }]);
  await pass(2 * SECOND);
  expectDeliveredOnce(phone, FIRST);
});

test('a connection that dropped unreported spends no attempt', async () => {
  const phone = await createPhone().launch();
  phone.device.connected = false;
  await phone.send(FIRST, DAY);
  expect(phone.feedback()).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('a 429 pauses the whole queue, across a relaunch too', async () => {
  const phone = await createPhone().launch();
  phone.network.behave = NETWORKS.rateLimited;
  await phone.send(FIRST);
  phone.network.behave = NETWORKS.healthy;
  await phone.send(SECOND_MESSAGE);
  await phone.launch(117 * SECOND);
  expect(phone.posts()).toHaveLength(1);
  await pass(2 * SECOND);
  expectDeliveredOnce(phone, FIRST, SECOND_MESSAGE);
});

test('a pause that "Send now" ended is not restored by a relaunch', async () => {
  const phone = await createPhone().launch();
  phone.network.behave = NETWORKS.rateLimited;
  await phone.send(FIRST);
  phone.network.behave = NETWORKS.healthy;
  await phone.run(sendNow([phone.feedback()[0].id]));
  await phone.launch();
  await phone.send(SECOND_MESSAGE);
  expectDeliveredOnce(phone, FIRST, SECOND_MESSAGE);
});

test.each([
  [{ 'retry-after': '86400' }, 10 * MINUTE],
  [
    { 'retry-after': 'Fri, 01 Jan 2100 00:03:00 GMT', date: 'Fri, 01 Jan 2100 00:00:00 GMT' },
    3 * MINUTE,
  ],
])('Retry-After %j pauses for %i ms', async (headers, pauseMs) => {
  const phone = await createPhone().launch();
  phone.network.behave = () => ({ status: 503, headers, data: { message: 'Busy.' } });
  await phone.send(FIRST);
  phone.network.behave = NETWORKS.healthy;
  await pass(pauseMs - 2 * SECOND);
  expect(phone.delivered()).toEqual([]);
  await pass(2 * SECOND);
  expectDeliveredOnce(phone, FIRST);
});

test.each([
  ['while the app runs', () => {}],
  ['before a relaunch', phone => phone.launch(0)],
])('the clock set back %s keeps the waits and the order', async (_name, then) => {
  const phone = await createPhone().launch();
  phone.network.behave = NETWORKS.rateLimited;
  await phone.send(FIRST);
  phone.network.behave = NETWORKS.healthy;
  moveClock(-365 * DAY);
  await then(phone);
  await pass(2 * MINUTE);
  expectDeliveredOnce(phone, FIRST);
  await phone.send(SECOND_MESSAGE);
  expect(phone.feedback().map(item => item.message)).toEqual([FIRST, SECOND_MESSAGE]);
});

test.each(['healthy', 'serverError', 'hung'])(
  'Delete during a send to a %s server stays deleted',
  async network => {
    const phone = await createPhone().launch();
    phone.network.behave = NETWORKS[network];
    await phone.send(FIRST, 30);
    expect(phone.feedback()).toMatchObject([{ status: 'queued', mayHaveArrived: true }]);
    phone.dispatch(deleteFeedback(phone.feedback()[0].id));
    phone.network.behave = NETWORKS.healthy;
    await phone.send(SECOND_MESSAGE);
    await phone.launch(DAY);
    expect(phone.feedback()).toMatchObject([{ message: SECOND_MESSAGE, status: 'sent' }]);
    expect(phone.posts()).toHaveLength(2);
  },
);

test('"Clear history" during a send', async () => {
  const phone = await createPhone().launch();
  await phone.send(FIRST);
  await phone.send(SECOND_MESSAGE, 30);
  await phone.run(clearHistory());
  await phone.launch();
  expect(phone.delivered()).toEqual([FIRST, SECOND_MESSAGE]);
  expect(phone.feedback()).toMatchObject([{ message: SECOND_MESSAGE, status: 'sent' }]);
});
