import { getPassagePoints, measurePolylinePx } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { Cave, CaveMap, Passage, Point } from '../cave/types';

export function computeLengthM(cave: Cave, points: readonly Point[]): number {
  if (cave.metresPerPixel === null) {
    throw new Error(`Cave ${cave.id} has no metresPerPixel; calibrate it before adding passages`);
  }
  return measurePolylinePx(points) * cave.metresPerPixel;
}

/** Recomputes `lengthM` of each passage that matches `isAffected` and is not overridden. */
export function recomputeLengths(
  caveMap: CaveMap,
  isAffected: (passage: Passage) => boolean,
): CaveMap {
  const nodesById = indexById(caveMap.nodes);
  const passages = caveMap.passages.map(passage => {
    if (passage.lengthOverridden || !isAffected(passage)) {
      return passage;
    }
    const lengthM = computeLengthM(caveMap.cave, getPassagePoints(passage, nodesById));
    return lengthM === passage.lengthM ? passage : { ...passage, lengthM };
  });
  return { ...caveMap, passages };
}

export interface Calibration {
  metresPerPixel: number;
  northOffsetDeg: number;
  declinationDeg: number;
}

export function calibrateCave(caveMap: CaveMap, calibration: Calibration): CaveMap {
  return recomputeLengths({ ...caveMap, cave: { ...caveMap.cave, ...calibration } }, () => true);
}
