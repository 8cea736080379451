import { DiskFullError } from '../services/DiskFullError';
import { Observable } from './Observable';
import type { SaveStatus } from './types';

export const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Must be idempotent, because a retry can repeat it. */
type Write = () => Promise<void>;

/** Runs writes one at a time, coalesces those of one record, and retries those that fail. */
export class WriteQueue {
  readonly status = new Observable<SaveStatus>('saved');

  private readonly latestWrites = new Map<string, Write>();
  private readonly waitingIds = new Set<string>();
  private readonly errorsById = new Map<string, unknown>();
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
    this.latestWrites.set(recordId, write);
    this.enqueueRecord(recordId);
  }

  cancelWrite(recordId: string): void {
    this.latestWrites.delete(recordId);
    this.errorsById.delete(recordId);
    this.publishStatus();
  }

  readonly retryWrites = (): void => {
    for (const recordId of this.errorsById.keys()) {
      this.enqueueRecord(recordId);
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

  private enqueueRecord(recordId: string): void {
    if (!this.waitingIds.has(recordId)) {
      this.waitingIds.add(recordId);
      this.runTask(() => this.runWrite(recordId));
      this.publishStatus();
    }
  }

  private async runWrite(recordId: string): Promise<void> {
    this.waitingIds.delete(recordId);
    this.isWriting = true;
    try {
      await this.latestWrites.get(recordId)?.();
      this.errorsById.delete(recordId);
    } catch (error) {
      this.errorsById.set(recordId, error);
    }
    this.isWriting = false;
    this.publishStatus();
    this.updateRetryTimer();
  }

  private publishStatus(): void {
    const errors = [...this.errorsById.values()];
    if (errors.length > 0) {
      const isDiskFull = errors.some(error => error instanceof DiskFullError);
      this.status.setValue(isDiskFull ? 'diskFull' : 'failed');
    } else {
      this.status.setValue(this.isWriting || this.waitingIds.size > 0 ? 'saving' : 'saved');
    }
  }

  private updateRetryTimer(): void {
    if (this.errorsById.size === 0 || !this.isAutoRetryEnabled) {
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
