import { DiskFullError } from '../../src/services/DiskFullError';
import { WriteQueue } from '../../src/storage/WriteQueue';

let queue: WriteQueue;
let events: string[];

beforeEach(() => {
  jest.useFakeTimers();
  queue = new WriteQueue();
  queue.setAutoRetry(true);
  events = [];
});

afterEach(() => {
  queue.setAutoRetry(false);
  jest.useRealTimers();
});

function createWrite(name: string, durationMs = 10): () => Promise<void> {
  return async () => {
    await new Promise(resolve => setTimeout(resolve, durationMs));
    events.push(name);
  };
}

function createFailingWrite(error = new Error('Simulated failure')): jest.Mock {
  return jest.fn().mockRejectedValue(error);
}

test('a fast write waits for the slow one before it', async () => {
  queue.scheduleWrite('cave', createWrite('slow', 500));
  queue.scheduleWrite('session', createWrite('fast'));
  await jest.runAllTimersAsync();
  expect(events).toEqual(['slow', 'fast']);
});

test('writes of one record that wait behind a running write are coalesced', async () => {
  queue.scheduleWrite('cave', createWrite('first'));
  await jest.advanceTimersByTimeAsync(1);
  queue.scheduleWrite('cave', createWrite('second'));
  queue.scheduleWrite('cave', createWrite('third'));
  await jest.runAllTimersAsync();
  expect(events).toEqual(['first', 'third']);
});

test('the status is saving until the last write ends', async () => {
  queue.status.subscribe(() => events.push(queue.status.getValue()));
  queue.scheduleWrite('cave', createWrite('cave written'));
  queue.scheduleWrite('session', createWrite('session written'));
  await jest.runAllTimersAsync();
  expect(events).toEqual(['saving', 'cave written', 'session written', 'saved']);
});

test("one record's failure does not block another record", async () => {
  queue.scheduleWrite('cave', createFailingWrite());
  queue.scheduleWrite('session', createWrite('session'));
  await jest.advanceTimersByTimeAsync(10);
  expect(events).toEqual(['session']);
  expect(queue.status.getValue()).toBe('failed');
});

test('a full disk has its own status', async () => {
  queue.scheduleWrite('cave', createFailingWrite(new DiskFullError('No space')));
  await queue.flushWrites();
  expect(queue.status.getValue()).toBe('diskFull');
});

test('the retry delay doubles from 1 s up to 30 s', async () => {
  const startMs = Date.now();
  const attemptTimesS: number[] = [];
  queue.scheduleWrite('cave', async () => {
    attemptTimesS.push((Date.now() - startMs) / 1000);
    throw new Error('Simulated failure');
  });
  await jest.advanceTimersByTimeAsync(100_000);
  expect(attemptTimesS).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a successful retry clears the failure and stops the timer', async () => {
  queue.scheduleWrite('cave', jest.fn().mockRejectedValueOnce(new Error('Simulated failure')));
  await queue.flushWrites();
  queue.retryWrites();
  await queue.flushWrites();
  expect(queue.status.getValue()).toBe('saved');
  expect(jest.getTimerCount()).toBe(0);
});

test('a retry never replaces a newer write with the failed one', async () => {
  const failingWrite = createFailingWrite();
  queue.scheduleWrite('session', failingWrite);
  await queue.flushWrites();
  queue.scheduleWrite('session', createWrite('newer', 2000));
  await jest.advanceTimersByTimeAsync(1);
  queue.retryWrites();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(failingWrite).toHaveBeenCalledTimes(1);
  expect(queue.status.getValue()).toBe('saved');
});

test('a cancelled write is not retried', async () => {
  const failingWrite = createFailingWrite();
  queue.scheduleWrite('cave', failingWrite);
  await queue.flushWrites();
  queue.cancelWrite('cave');
  await jest.runAllTimersAsync();
  expect(failingWrite).toHaveBeenCalledTimes(1);
});
