import { getPixelPoint } from '../raster/grid';
import type { Task } from '../task';
import type { PreparedSurvey } from '../types';
import { addEdge, type SkeletonGraph, type Vertex } from './skeletonGraph';

/** A diagonal neighbour counts only if no orthogonal neighbour already leads to it. */
function listNeighbours(skeleton: Uint8Array, width: number, index: number): number[] {
  const neighbours = [index - 1, index + 1, index - width, index + width];
  for (const dx of [-1, 1]) {
    for (const dy of [-width, width]) {
      if (!skeleton[index + dx] && !skeleton[index + dy]) {
        neighbours.push(index + dx + dy);
      }
    }
  }
  return neighbours.filter(neighbour => skeleton[neighbour] === 1);
}

/** Converts the skeleton to a graph with a vertex at each end and each branch point. */
export function* buildSkeletonGraph(
  survey: PreparedSurvey,
  skeleton: Uint8Array,
  pixels: Int32Array,
): Task<SkeletonGraph> {
  const neighboursByPixel = new Map<number, number[]>();
  const verticesByPixel = new Map<number, Vertex>();
  for (const index of pixels) {
    const neighbours = listNeighbours(skeleton, survey.width, index);
    neighboursByPixel.set(index, neighbours);
    // The first pixel is always a vertex, so that a cave that is one ring has one.
    if (neighbours.length !== 2 || index === pixels[0]) {
      const point = getPixelPoint(survey, index);
      verticesByPixel.set(index, { point, radiusPx: survey.clearances[index], edges: [] });
    }
    yield;
  }

  /** Removes one link of `index` from both of its pixels, and returns the other pixel. */
  function takeLink(index: number): number | undefined {
    const next = neighboursByPixel.get(index)?.pop();
    if (next !== undefined) {
      const backLinks = neighboursByPixel.get(next) ?? [];
      backLinks.splice(backLinks.indexOf(index), 1);
    }
    return next;
  }

  const graph: SkeletonGraph = { vertices: new Set(verticesByPixel.values()), edges: new Set() };
  for (const [start, from] of verticesByPixel) {
    let points = [from.point];
    let index = takeLink(start);
    while (index !== undefined) {
      points.push(getPixelPoint(survey, index));
      const to = verticesByPixel.get(index);
      if (to) {
        addEdge(graph, from, to, points);
        points = [from.point];
      }
      index = takeLink(to ? start : index);
      yield;
    }
  }
  return graph;
}
