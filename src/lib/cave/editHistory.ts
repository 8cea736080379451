import { indexById } from './indexById';
import type { CaveMap, Route } from './types';

export const MAX_UNDO_COUNT = 100;

export type CaveMapEdit = (caveMap: CaveMap) => CaveMap;

/** Maps share their unchanged records, so a step costs only its changed arrays. */
interface EditStep {
  before: CaveMap;
  after: CaveMap;
}

/**
 * Covers nodes, passages and calibration. Saving, renaming or deleting a route and renaming the
 * cave are not steps, and undo and redo keep them.
 */
export interface EditHistory {
  caveMap: CaveMap;
  undoSteps: EditStep[];
  redoSteps: EditStep[];
}

export function createHistory(caveMap: CaveMap): EditHistory {
  return { caveMap, undoSteps: [], redoSteps: [] };
}

function hasSameGeometry(first: CaveMap, second: CaveMap): boolean {
  return (
    first.nodes === second.nodes &&
    first.passages === second.passages &&
    first.cave.metresPerPixel === second.cave.metresPerPixel &&
    first.cave.northOffsetDeg === second.cave.northOffsetDeg &&
    first.cave.declinationDeg === second.cave.declinationDeg
  );
}

export function recordEdit(history: EditHistory, caveMap: CaveMap): EditHistory {
  const before = history.caveMap;
  if (hasSameGeometry(before, caveMap)) {
    return { ...history, caveMap };
  }
  // Undoing the first calibration would leave the editor without a scale.
  if (before.cave.metresPerPixel === null) {
    return createHistory(caveMap);
  }
  const undoSteps = [...history.undoSteps, { before, after: caveMap }].slice(-MAX_UNDO_COUNT);
  return { caveMap, undoSteps, redoSteps: [] };
}

/** Applies `edit` to the current map and to every map in the history, without adding a step. */
export function amendHistory(history: EditHistory, edit: CaveMapEdit): EditHistory {
  const amendStep = ({ before, after }: EditStep): EditStep => ({
    before: edit(before),
    after: edit(after),
  });
  return {
    caveMap: edit(history.caveMap),
    undoSteps: history.undoSteps.map(amendStep),
    redoSteps: history.redoSteps.map(amendStep),
  };
}

function hasSamePath(first: Route, second: Route): boolean {
  const serializePath = (route: Route): string => JSON.stringify([route.nodeIds, route.passageIds]);
  return serializePath(first) === serializePath(second);
}

/** Applies a step's changes of path, as a split makes, to the routes not replanned since. */
function restorePaths(routes: Route[], source: CaveMap, target: CaveMap): Route[] {
  if (source.routes === target.routes) {
    return routes;
  }
  const sourceRoutes = indexById(source.routes);
  const targetRoutes = indexById(target.routes);
  return routes.map(route => {
    const sourceRoute = sourceRoutes.get(route.id);
    const targetRoute = targetRoutes.get(route.id);
    return sourceRoute && targetRoute && hasSamePath(route, sourceRoute)
      ? { ...route, nodeIds: targetRoute.nodeIds, passageIds: targetRoute.passageIds }
      : route;
  });
}

function restoreGeometry(current: CaveMap, source: CaveMap, target: CaveMap): CaveMap {
  const { metresPerPixel, northOffsetDeg, declinationDeg } = target.cave;
  return {
    cave: { ...current.cave, metresPerPixel, northOffsetDeg, declinationDeg },
    nodes: target.nodes,
    passages: target.passages,
    routes: restorePaths(current.routes, source, target),
  };
}

export function undoEdit(history: EditHistory): EditHistory {
  const [step] = history.undoSteps.slice(-1);
  if (!step) {
    return history;
  }
  return {
    caveMap: restoreGeometry(history.caveMap, step.after, step.before),
    undoSteps: history.undoSteps.slice(0, -1),
    redoSteps: [...history.redoSteps, step],
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const [step] = history.redoSteps.slice(-1);
  if (!step) {
    return history;
  }
  return {
    caveMap: restoreGeometry(history.caveMap, step.before, step.after),
    undoSteps: [...history.undoSteps, step],
    redoSteps: history.redoSteps.slice(0, -1),
  };
}
