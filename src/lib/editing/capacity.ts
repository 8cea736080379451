import { MAX_NODE_COUNT, MAX_PASSAGE_COUNT } from '../cave/limits';
import type { CaveMap } from '../cave/types';

/** Thrown by an edit that would exceed a record limit. `message` is written for the user. */
export class CapacityError extends Error {
  constructor(maxCount: number, recordName: 'stations' | 'passages') {
    super(
      `A cave can hold ${maxCount.toLocaleString('en-GB')} ${recordName}. ` +
        'Delete some to add more.',
    );
    this.name = 'CapacityError';
  }
}

export function assertNodeCapacity(caveMap: CaveMap, addedCount: number): void {
  if (caveMap.nodes.length + addedCount > MAX_NODE_COUNT) {
    throw new CapacityError(MAX_NODE_COUNT, 'stations');
  }
}

export function assertPassageCapacity(caveMap: CaveMap, addedCount: number): void {
  if (caveMap.passages.length + addedCount > MAX_PASSAGE_COUNT) {
    throw new CapacityError(MAX_PASSAGE_COUNT, 'passages');
  }
}
