import type { Boundary } from '../segmentation/measureBoundaries';
import { FILL_CELL, SOLID_CELL } from '../segmentation/splitIntoCells';
import { PASSAGE, ROCK } from './cellModel';

/** A drawing is colour-filled if fill has this share of the walls between passage and rock. */
const MIN_FILL_FRACTION = 0.75;

/**
 * In a colour-filled drawing, blank paper is never passage. Resets such cells in `states`, which
 * removes the pockets that labels and leader lines enclose.
 */
export function preferFill(boundaries: Boundary[], states: Int8Array): void {
  let wallLength = 0;
  let fillWallLength = 0;
  for (const { firstCell, secondCell, markLength } of boundaries) {
    if (states[firstCell] !== states[secondCell]) {
      wallLength += markLength;
      fillWallLength += firstCell === FILL_CELL ? markLength : 0;
    }
  }
  if (fillWallLength > MIN_FILL_FRACTION * wallLength) {
    states.fill(ROCK);
    states[FILL_CELL] = PASSAGE;
    states[SOLID_CELL] = PASSAGE;
  }
}
