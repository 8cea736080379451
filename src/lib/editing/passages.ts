import { getPassagePoints } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { CaveMap, Passage, Point } from '../cave/types';
import { assertPassageCapacity } from './capacity';
import { computeLengthM, recomputeLengths } from './lengths';
import { getRecord, replaceRecord } from './records';

export interface PassageDetails extends Pick<
  Passage,
  'type' | 'floodRisk' | 'oneWay' | 'isImpassable' | 'note'
> {
  /** Null computes the length from the polyline. A pitch requires a number. */
  overrideLengthM: number | null;
}

/** Omitted details default to a straight, dry, two-way walk. */
export interface PassageDraft extends Partial<PassageDetails> {
  id: string;
  fromNodeId: string;
  toNodeId: string;
  bendPoints?: Point[];
}

function assertValidPassage(passage: Passage): Passage {
  if (passage.fromNodeId === passage.toNodeId) {
    throw new Error(`Passage ${passage.id} starts and ends at node ${passage.fromNodeId}`);
  }
  if (passage.type === 'pitch' && !passage.lengthOverridden) {
    throw new Error(`Passage ${passage.id} is a pitch and requires overrideLengthM`);
  }
  return passage;
}

/** @throws CapacityError */
export function addPassages(caveMap: CaveMap, drafts: readonly PassageDraft[]): CaveMap {
  assertPassageCapacity(caveMap, drafts.length);
  const nodesById = indexById(caveMap.nodes);
  const addedPassages = drafts.map(({ overrideLengthM = null, ...draft }) => {
    const passage: Passage = {
      id: draft.id,
      caveId: caveMap.cave.id,
      fromNodeId: draft.fromNodeId,
      toNodeId: draft.toNodeId,
      bendPoints: draft.bendPoints ?? [],
      type: draft.type ?? 'walk',
      floodRisk: draft.floodRisk ?? 'none',
      oneWay: draft.oneWay ?? false,
      isImpassable: draft.isImpassable ?? false,
      lengthM: 0,
      lengthOverridden: overrideLengthM !== null,
      note: draft.note ?? '',
    };
    const planLengthM = computeLengthM(caveMap.cave, getPassagePoints(passage, nodesById));
    return assertValidPassage({ ...passage, lengthM: overrideLengthM ?? planLengthM });
  });
  return { ...caveMap, passages: caveMap.passages.concat(addedPassages) };
}

/** @throws CapacityError */
export function addPassage(caveMap: CaveMap, draft: PassageDraft): CaveMap {
  return addPassages(caveMap, [draft]);
}

function applyDetails(passage: Passage, changes: Partial<PassageDetails>): Passage {
  const { overrideLengthM, ...fields } = changes;
  if (overrideLengthM === undefined) {
    return { ...passage, ...fields };
  }
  return {
    ...passage,
    ...fields,
    lengthM: overrideLengthM ?? passage.lengthM,
    lengthOverridden: overrideLengthM !== null,
  };
}

export function updatePassages(
  caveMap: CaveMap,
  passageIds: readonly string[],
  getChanges: (passage: Passage) => Partial<PassageDetails>,
): CaveMap {
  const updatedIds = new Set(passageIds);
  const passages = caveMap.passages.map(passage =>
    updatedIds.has(passage.id)
      ? assertValidPassage(applyDetails(passage, getChanges(passage)))
      : passage,
  );
  return recomputeLengths({ ...caveMap, passages }, passage => updatedIds.has(passage.id));
}

export function updatePassage(
  caveMap: CaveMap,
  passageId: string,
  changes: Partial<PassageDetails>,
): CaveMap {
  return updatePassages(caveMap, [passageId], () => changes);
}

export function getReversedPassage(passage: Passage): Passage {
  return {
    ...passage,
    fromNodeId: passage.toNodeId,
    toNodeId: passage.fromNodeId,
    bendPoints: [...passage.bendPoints].reverse(),
  };
}

/** Swaps the end nodes, which reverses the permitted direction of a one-way passage. */
export function reversePassage(caveMap: CaveMap, passageId: string): CaveMap {
  const passage = getReversedPassage(getRecord(caveMap.passages, passageId));
  return { ...caveMap, passages: replaceRecord(caveMap.passages, passage) };
}

export function setBendPoints(caveMap: CaveMap, passageId: string, bendPoints: Point[]): CaveMap {
  const passage = { ...getRecord(caveMap.passages, passageId), bendPoints };
  const passages = replaceRecord(caveMap.passages, passage);
  return recomputeLengths({ ...caveMap, passages }, ({ id }) => id === passageId);
}

/** Keeps the end nodes. Routes are kept too: whether one is broken is derived. */
export function deletePassages(caveMap: CaveMap, passageIds: readonly string[]): CaveMap {
  const deletedIds = new Set(passageIds);
  return { ...caveMap, passages: caveMap.passages.filter(({ id }) => !deletedIds.has(id)) };
}
