import { hasErrorCode } from '../services/ServiceError';
import { Observable } from './Observable';
import type { SaveStatus } from './types';

export const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Writes the current in-memory state of one record, so repeating it is always safe. */
type Write = () => Promise<void>;

/** Runs writes one at a time, coalesces those of one record, and retries those that fail. */
export class WriteQueue {
  readonly status = new Observable<SaveStatus>('saved');

  private readonly waitingWrites = new Map<string, Write>();
  private readonly failures = new Map<string, { write: Write; error: unknown }>();
  private lastTask: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private isAutoRetryEnabled = false;
  private isWriting = false;

  /** Runs `task` once, after all earlier tasks. Its failure is the caller's to report. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  /** Replaces any write for `recordId` that has not started. */
  scheduleWrite(recordId: string, write: Write): void {
    const isScheduled = this.waitingWrites.has(recordId);
    this.waitingWrites.set(recordId, write);
    if (!isScheduled) {
      this.runTask(() => this.runWrite(recordId));
    }
    this.publishStatus();
  }

  cancelWrite(recordId: string): void {
    this.waitingWrites.delete(recordId);
    this.failures.delete(recordId);
    this.publishStatus();
  }

  readonly retryWrites = (): void => {
    for (const [recordId, { write }] of this.failures) {
      if (!this.waitingWrites.has(recordId)) {
        this.scheduleWrite(recordId, write);
      }
    }
  };

  /** Resolves when every write scheduled so far has succeeded or failed. */
  async flushWrites(): Promise<void> {
    await this.lastTask;
  }

  /** While enabled, failed writes are retried with exponential back-off. */
  setAutoRetry(isEnabled: boolean): void {
    this.isAutoRetryEnabled = isEnabled;
    this.updateRetryTimer();
  }

  private async runWrite(recordId: string): Promise<void> {
    const write = this.waitingWrites.get(recordId);
    if (!write) {
      return;
    }
    this.waitingWrites.delete(recordId);
    this.isWriting = true;
    try {
      await write();
      this.failures.delete(recordId);
    } catch (error) {
      this.failures.set(recordId, { write, error });
    }
    this.isWriting = false;
    this.publishStatus();
    this.updateRetryTimer();
  }

  private publishStatus(): void {
    const failures = [...this.failures.values()];
    if (failures.length > 0) {
      const isDiskFull = failures.some(({ error }) => hasErrorCode(error, 'diskFull'));
      this.status.setValue(isDiskFull ? 'diskFull' : 'failed');
    } else {
      this.status.setValue(this.isWriting || this.waitingWrites.size > 0 ? 'saving' : 'saved');
    }
  }

  private updateRetryTimer(): void {
    if (this.failures.size === 0 || !this.isAutoRetryEnabled) {
      clearTimeout(this.retryTimer);
      this.retryTimer = undefined;
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (this.retryTimer === undefined) {
      this.retryTimer = setTimeout(() => {
        this.retryTimer = undefined;
        this.retryWrites();
      }, this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
