/**
 * The promise, under random schedules of faults: once Send is accepted, the message reaches the
 * publisher exactly once, or stays on the phone, visibly, with a way to retry.
 */
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { keepDraft, openDraft, queueDraft } from '../../src/store/feedback/draft';
import { deleteFeedback, sendNow } from '../../src/store/feedback/items';
import { clearHistory } from '../../src/store/history';
import { resume } from '../../src/store/launch';
import { NETWORKS } from './support/network';
import { createPhone, DAY, MINUTE, moveClock, pass, SECOND } from './support/phone';

function createStory() {
  const phone = createPhone();
  const accepted = new Set<string>();
  /** Deleted by the writer, or damaged: the promise's two exceptions. */
  const excused = new Set<string>();
  let written = 0;
  const someItem = (pick: number) => phone.feedback()[pick % phone.feedback().length];

  function tapSend(taps: number) {
    const shown = phone.dispatch(openDraft());
    const draft = { ...shown, message: shown.message || `Message number ${++written}` };
    phone.dispatch(keepDraft(draft));
    for (let tap = 0; tap < taps; tap++) {
      phone.dispatch(queueDraft(draft)).then(problem => problem || accepted.add(draft.message));
    }
  }

  const events = {
    send: () => tapSend(1),
    doubleTap: () => tapSend(2),
    changeNetwork: pick =>
      (phone.network.behave = Object.values(NETWORKS)[pick % Object.keys(NETWORKS).length]),
    flipConnection: () => phone.device.setConnected(!phone.device.connected),
    flipConnectionUnreported: () => (phone.device.connected = !phone.device.connected),
    flipFullDisk: () => (phone.device.capacityBytes = phone.device.capacityBytes ? 0 : Infinity),
    killAndRelaunch: () => phone.launch(0),
    foreground: () => void phone.dispatch(resume()),
    setClockBack: pick => moveClock(-pick * pick * MINUTE),
    clearHistory: () => void phone.dispatch(clearHistory()),
    retry: pick => void (someItem(pick) && phone.dispatch(sendNow([someItem(pick).id]))),
    delete(pick) {
      const item = someItem(pick);
      if (!item) return;
      excused.add(item.message);
      phone.dispatch(deleteFeedback(item.id));
    },
    async damageRecord(pick) {
      const item = someItem(pick);
      if (!item) return;
      excused.add(item.message);
      phone.device.user.set(`feedback/${item.id}`, '{"vers');
      await phone.launch(0);
      expect(phone.state().feedback.unreadableIds).toContain(item.id);
    },
  };

  function expectPromiseKept() {
    const delivered = phone.delivered();
    const shown = phone.feedback();
    expect(new Set(delivered).size).toBe(delivered.length);
    expect(
      shown.filter(item => item.status === 'sent' && !delivered.includes(item.message)),
    ).toEqual([]);
    expect(shown.filter(item => (item.status === 'failed') !== item.attempts >= 3)).toEqual([]);
    const retryable = shown.filter(
      item => item.status !== 'sent' && phone.device.user.has(`feedback/${item.id}`),
    );
    const accountedFor = new Set([
      ...delivered,
      ...excused,
      ...retryable.map(item => item.message),
    ]);
    expect([...accepted].filter(message => !accountedFor.has(message))).toEqual([]);
  }

  async function expectAllToArriveOnceFaultsEnd() {
    phone.network.behave = NETWORKS.healthy;
    phone.device.capacityBytes = Infinity;
    phone.device.setConnected(true);
    await pass(11 * MINUTE);
    expect(phone.feedback().filter(item => item.status === 'queued')).toEqual([]);
    await phone.run(sendNow(phone.feedback().map(item => item.id)), MINUTE);
    expect(phone.feedback().filter(item => item.status !== 'sent')).toEqual([]);
    expectPromiseKept();
    expect(phone.network.mostAtOnce).toBeLessThanOrEqual(1);
  }

  return { phone, events, expectPromiseKept, expectAllToArriveOnceFaultsEnd };
}

const step = fc.record({
  event: fc.constantFrom('send', 'send', 'changeNetwork', ...Object.keys(createStory().events)),
  pick: fc.nat(99),
  // Most gaps are short, so that the next event lands inside a write or a request.
  thenMs: fc.oneof(fc.nat(30), fc.nat(150), fc.nat(12 * SECOND), fc.constantFrom(90 * SECOND, DAY)),
});

test('holds through 1,000 random schedules', async () => {
  const schedules = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40 }),
    fc.integer({ min: 1, max: 2 ** 30 }),
    async (steps, seed) => {
      vi.spyOn(Math, 'random').mockImplementation(
        () => (seed = (seed * 48271) % (2 ** 31 - 1)) / 2 ** 31,
      );
      const { phone, events, expectPromiseKept, expectAllToArriveOnceFaultsEnd } = createStory();
      Object.assign(phone.device, { permission: 'blocked', writeMs: 8 });
      await phone.launch(0);
      for (const { event, pick, thenMs } of steps) {
        await events[event](pick);
        await pass(thenMs);
        expectPromiseKept();
      }
      await expectAllToArriveOnceFaultsEnd();
      phone.kill();
      vi.restoreAllMocks();
    },
  );
  await fc.assert(schedules, { seed: 2027, numRuns: 1000 });
}, 300_000);
