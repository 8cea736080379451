import type { TracingOptions } from './types';

/** A computation that yields every few milliseconds, optionally with its completed fraction. */
export type Task<Result = void> = Generator<number | void, Result, void>;

/** Just under one frame: Android resumes a timer on the next frame, and idles until then. */
const TIME_SLICE_MS = 14;

/** Loop iterations between two yields of a per-pixel loop. */
export const PIXELS_PER_CHUNK = 2048;

export class TracingCancelledError extends Error {
  constructor() {
    super('Tracing was cancelled through options.signal');
    this.name = 'TracingCancelledError';
  }
}

/** Runs `task` in time slices, and returns to the event loop before each slice. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TracingOptions = {},
): Promise<Result> {
  for (;;) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    do {
      if (signal?.aborted) {
        throw new TracingCancelledError();
      }
      const step = task.next();
      if (step.done) {
        onProgress?.(1);
        return step.value;
      }
      if (typeof step.value === 'number') {
        onProgress?.(step.value);
      }
    } while (Date.now() < deadlineMs);
  }
}

/** Calls `processChunk` on consecutive views of `indices`, and yields after each. */
export function* forEachChunk(
  indices: Int32Array,
  processChunk: (chunk: Int32Array) => void,
): Task {
  for (let start = 0; start < indices.length; start += PIXELS_PER_CHUNK) {
    processChunk(indices.subarray(start, start + PIXELS_PER_CHUNK));
    yield;
  }
}
