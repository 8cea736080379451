import type { Boundary } from '../segmentation/measureBoundaries';
import { type Cells, FILL_CELL, NO_CELL, SOLID_CELL } from '../segmentation/splitIntoCells';
import { PIXELS_PER_CHUNK, type Task } from '../task';

// Penalties per pixel of boundary. A wall between passage and rock has none.
/** A line with rock on both sides, such as a leader line. */
const ROCK_WALL_PENALTY = 1;
/** A line with passage on both sides, such as a step, a boulder or another level. */
const PASSAGE_WALL_PENALTY = 0.4;
/** A change from passage to rock with no line drawn, as at an entrance. */
const MISSING_WALL_PENALTY = 1.25;
/** Of the two sides of a wall, the narrower is more likely the passage. */
const NARROW_SIDE_BONUS = 0.1;
/** Penalty for calling open paper a passage, per pixel of area divided by the search radius. */
const OPEN_AREA_PENALTY = 0.5;
/** Open paper larger than this fraction of the sheet is rock, even if a frame encloses it. */
const MAX_CHAMBER_AREA_FRACTION = 0.08;
/** Two cells on the same side of a wall also touch for this length inside its ink. */
const WALL_OVERLAP_PX = 4;
const HARD_CONSTRAINT_PENALTY = 1e9;

export const PASSAGE = 1;
export const ROCK = -1;

/**
 * The penalties as an Ising model, in which each cell is `PASSAGE` or `ROCK`. The per-cell values
 * are the penalty that a cell saves by being passage, so negative values favour rock.
 */
export interface CellModel {
  /** Per cell: open paper is rock, and colour fill is passage. */
  priors: Float64Array;
  /** Per cell: one that borders many lines is more likely passage. */
  wallBiases: Float64Array;
  /** Per cell: one that is narrower than the cells across its walls is more likely passage. */
  widthBiases: Float64Array;
  // Per boundary.
  firstCells: Int32Array;
  secondCells: Int32Array;
  /** The penalty for differing states. It is negative across a wall. */
  couplings: Float64Array;
}

export function* buildCellModel(
  boundaries: Boundary[],
  { labels, openAreas, radii }: Cells,
  searchRadiusPx: number,
): Task<CellModel> {
  const priors = new Float64Array(openAreas).map(area =>
    area > MAX_CHAMBER_AREA_FRACTION * labels.length
      ? -HARD_CONSTRAINT_PENALTY
      : (-OPEN_AREA_PENALTY * area) / searchRadiusPx,
  );
  priors[NO_CELL] = -HARD_CONSTRAINT_PENALTY;
  priors[FILL_CELL] = HARD_CONSTRAINT_PENALTY;
  priors[SOLID_CELL] = HARD_CONSTRAINT_PENALTY;
  const model = {
    priors,
    wallBiases: new Float64Array(priors.length),
    widthBiases: new Float64Array(priors.length),
    firstCells: new Int32Array(boundaries.length),
    secondCells: new Int32Array(boundaries.length),
    couplings: new Float64Array(boundaries.length),
  };
  for (let edge = 0; edge < boundaries.length; edge++) {
    const { firstCell, secondCell, markLength, openLength } = boundaries[edge];
    const wallLength = openLength > 0 ? Math.max(0, markLength - WALL_OVERLAP_PX) : markLength;
    const bias = (wallLength * (ROCK_WALL_PENALTY - PASSAGE_WALL_PENALTY)) / 2;
    model.wallBiases[firstCell] += bias;
    model.wallBiases[secondCell] += bias;
    if (firstCell !== FILL_CELL) {
      const widthContrast =
        (radii[secondCell] - radii[firstCell]) / (radii[secondCell] + radii[firstCell]);
      const narrowness = NARROW_SIDE_BONUS * wallLength * widthContrast;
      model.widthBiases[firstCell] += narrowness;
      model.widthBiases[secondCell] -= narrowness;
    }
    model.firstCells[edge] = firstCell;
    model.secondCells[edge] = secondCell;
    model.couplings[edge] =
      openLength * MISSING_WALL_PENALTY -
      (wallLength * (ROCK_WALL_PENALTY + PASSAGE_WALL_PENALTY)) / 2;
    if (edge % PIXELS_PER_CHUNK === 0) {
      yield;
    }
  }
  return model;
}
