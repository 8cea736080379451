import { indexById } from '../cave/indexById';
import { getEndNodeIds } from '../cave/links';
import type { CaveMap, CaveNode, Point } from '../cave/types';
import { computeBounds, intersectsBounds } from '../map/bounds';
import { buildPassageShapes, type PassageShape } from '../map/passageShapes';

/** Edits a draft map one region at a time, because each map edit takes time linear in its map. */
export class RegionEditor {
  private readonly draftMap: CaveMap;
  private readonly nodesById: Map<string, CaveNode>;
  private shapes: PassageShape[];

  constructor(draftMap: CaveMap) {
    this.draftMap = draftMap;
    this.nodesById = indexById(draftMap.nodes);
    this.shapes = buildPassageShapes(draftMap.nodes, draftMap.passages);
  }

  /** Returns a map of the passages that may be near `points`, their nodes and `extraNodeIds`. */
  getRegion(points: Point[], radiusPx: number, extraNodeIds: string[] = []): CaveMap {
    const bounds = computeBounds(
      points.flatMap(({ x, y }) => [
        { x: x - radiusPx, y: y - radiusPx },
        { x: x + radiusPx, y: y + radiusPx },
      ]),
    );
    const passages = this.shapes
      .filter(shape => intersectsBounds(shape.bounds, bounds))
      .map(shape => shape.passage);
    const nodeIds = new Set([...passages.flatMap(getEndNodeIds), ...extraNodeIds]);
    const nodes = Array.from(nodeIds).flatMap(id => this.nodesById.get(id) ?? []);
    return { ...this.draftMap, nodes, passages };
  }

  /** Applies an edit of `region` that has split passages, and removed nothing. */
  applySplits(region: CaveMap, splitRegion: CaveMap): void {
    if (splitRegion.nodes.length === region.nodes.length) {
      return;
    }
    const replaced = new Set(region.passages);
    splitRegion.nodes.forEach(node => this.nodesById.set(node.id, node));
    this.shapes = this.shapes
      .filter(shape => !replaced.has(shape.passage))
      .concat(buildPassageShapes(splitRegion.nodes, splitRegion.passages));
  }

  getDraftMap(): CaveMap {
    const passages = this.shapes.map(shape => shape.passage);
    return { ...this.draftMap, nodes: Array.from(this.nodesById.values()), passages };
  }
}
