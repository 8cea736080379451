import { PIXELS_PER_CHUNK, type Task } from '../task';
import type { Boundary } from './measureBoundaries';
import { FILL_CELL, NO_CELL } from './splitIntoCells';

// Penalties per pixel of boundary. A wall between passage and rock has none.
/** A line with rock on both sides, such as a leader line. */
const ROCK_WALL_PENALTY = 1;
/** A line with passage on both sides, such as a step, a boulder or another level. */
const PASSAGE_WALL_PENALTY = 0.5;
/** A change from passage to rock with no line drawn, as at an entrance. */
const MISSING_WALL_PENALTY = 1;
/** Penalty for calling open paper a passage, per pixel of area divided by the search radius. */
const OPEN_AREA_PENALTY = 0.5;

const CERTAIN = 1e9;
const SWEEP_COUNT = 24;

/** A two-state Markov random field. Positive values favour passage, and negative values rock. */
interface Field {
  beliefs: Float64Array;
  firstCells: Int32Array;
  secondCells: Int32Array;
  /** Positive where two cells tend to have the same state, negative where opposite states. */
  couplings: Float64Array;
  messagesToFirst: Float64Array;
  messagesToSecond: Float64Array;
}

function* buildField(boundaries: Boundary[], priors: Float64Array): Task<Field> {
  const count = boundaries.length;
  const field = {
    beliefs: priors,
    firstCells: new Int32Array(count),
    secondCells: new Int32Array(count),
    couplings: new Float64Array(count),
    messagesToFirst: new Float64Array(count),
    messagesToSecond: new Float64Array(count),
  };
  for (let edge = 0; edge < count; edge++) {
    const { firstCell, secondCell, wallLength, openLength } = boundaries[edge];
    const bias = (wallLength * (ROCK_WALL_PENALTY - PASSAGE_WALL_PENALTY)) / 2;
    field.beliefs[firstCell] += bias;
    field.beliefs[secondCell] += bias;
    field.firstCells[edge] = firstCell;
    field.secondCells[edge] = secondCell;
    field.couplings[edge] =
      openLength * MISSING_WALL_PENALTY -
      (wallLength * (ROCK_WALL_PENALTY + PASSAGE_WALL_PENALTY)) / 2;
    if (edge % PIXELS_PER_CHUNK === 0) {
      yield;
    }
  }
  return field;
}

/** A cell passes its belief to a neighbour, limited by the strength of their coupling. */
function computeMessage(belief: number, coupling: number): number {
  const strength = coupling < 0 ? -coupling : coupling;
  const limited = belief > strength ? strength : belief < -strength ? -strength : belief;
  return coupling < 0 ? -limited : limited;
}

function passMessages(field: Field, start: number, end: number): void {
  const { beliefs, firstCells, secondCells, couplings, messagesToFirst, messagesToSecond } = field;
  for (let edge = start; edge < end; edge++) {
    const first = firstCells[edge];
    const second = secondCells[edge];
    const firstBelief = beliefs[first] - messagesToFirst[edge];
    const secondBelief = beliefs[second] - messagesToSecond[edge];
    messagesToFirst[edge] = computeMessage(secondBelief, couplings[edge]);
    messagesToSecond[edge] = computeMessage(firstBelief, couplings[edge]);
    beliefs[first] = firstBelief + messagesToFirst[edge];
    beliefs[second] = secondBelief + messagesToSecond[edge];
  }
}

/**
 * Returns 1 for each cell that is passage and 0 for rock. Minimises the penalties above by min-sum
 * belief propagation, starting from open paper (rock) and colour fill (passage).
 */
export function* classifyCells(
  boundaries: Boundary[],
  openAreas: number[],
  searchRadiusPx: number,
): Task<Uint8Array> {
  const priors = new Float64Array(openAreas).map(
    area => (-OPEN_AREA_PENALTY * area) / searchRadiusPx,
  );
  priors[NO_CELL] = -CERTAIN;
  priors[FILL_CELL] = CERTAIN;
  const field = yield* buildField(boundaries, priors);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (let start = 0; start < boundaries.length; start += PIXELS_PER_CHUNK) {
      passMessages(field, start, Math.min(boundaries.length, start + PIXELS_PER_CHUNK));
      yield;
    }
  }
  return new Uint8Array(field.beliefs.map(belief => (belief > 0 ? 1 : 0)));
}
