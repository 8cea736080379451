import type { CaveMap, FloodRisk, Passage, PassageType } from '../cave/types';
import { updatePassages, type PassageDetails } from './passages';

/** A change to several passages. A null field leaves each passage's own value. */
export interface Restyle {
  type: PassageType | null;
  floodRisk: FloodRisk | null;
  /** Read only when `type` is water. */
  isSump: boolean;
  /** By passage id. Required for each passage that becomes a pitch. */
  pitchLengthsM: Readonly<Record<string, number>>;
}

/** "Not a sump" reopens a sump, but never a passage that is impassable for another reason. */
export function isImpassableAsWater(
  passage: Pick<Passage, 'type' | 'isImpassable'>,
  isSump: boolean,
): boolean {
  return isSump || (passage.isImpassable && passage.type !== 'water');
}

function getRestyleChanges(passage: Passage, restyle: Restyle): Partial<PassageDetails> {
  return {
    type: restyle.type ?? passage.type,
    floodRisk: restyle.floodRisk ?? passage.floodRisk,
    isImpassable:
      restyle.type === 'water'
        ? isImpassableAsWater(passage, restyle.isSump)
        : passage.isImpassable,
    overrideLengthM: restyle.type === 'pitch' ? restyle.pitchLengthsM[passage.id] : undefined,
  };
}

export function restylePassages(
  caveMap: CaveMap,
  passageIds: readonly string[],
  restyle: Restyle,
): CaveMap {
  return updatePassages(caveMap, passageIds, passage => getRestyleChanges(passage, restyle));
}
