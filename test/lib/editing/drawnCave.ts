import type { CaveMap, Route } from '../../../src/lib/cave/types';
import { addNodes, addPassages, type PassageDraft } from '../../../src/lib/editing';
import { buildCaveMap } from '../../support/caveBuilders';

type Link = [fromNodeId: string, toNodeId: string, details?: Partial<PassageDraft>];

/** Builds a map at 0.05 m/px with computed lengths. A passage's id is `<from>-<to>`. */
export function buildDrawnCave(
  positions: Record<string, [x: number, y: number]>,
  links: Link[] = [],
  routes: Route[] = [],
): CaveMap {
  const nodeDrafts = Object.entries(positions).map(([id, [x, y]]) => ({ id, x, y }));
  const passageDrafts = links.map(([fromNodeId, toNodeId, details]) => ({
    id: `${fromNodeId}-${toNodeId}`,
    fromNodeId,
    toNodeId,
    ...details,
  }));
  return addPassages(addNodes(buildCaveMap({ routes }), nodeDrafts), passageDrafts);
}
