import type { Task } from '../task';
import {
  addEdge,
  contractEdge,
  dissolveVertex,
  type Edge,
  getOppositeVertex,
  removeEdge,
  type SkeletonGraph,
  type Vertex,
} from './skeletonGraph';

/** A side passage must reach this many of the main passage's radii beyond its wall. */
const MIN_BRANCH_RADII = 1.5;
/** Two junctions closer than this many radii are one. */
const MIN_JUNCTION_SPACING_RADII = 1.2;
const MIN_JUNCTION_SPACING_PX = 4;
const MAX_MERGED_DEGREE = 4;
/** The shortest loop that is kept, in multiples of the shortest side passage. */
const MIN_LOOP_BRANCH_LENGTHS = 6;
const MAX_LOOP_EDGE_COUNT = 6;

function isStub({ from, to, lengthPx }: Edge, minBranchPx: number): boolean {
  const [tip, junction] = from.edges.length === 1 ? [from, to] : [to, from];
  if (tip.edges.length !== 1 || junction.edges.length < 3) {
    return false;
  }
  const reachPx = lengthPx + tip.radiusPx - junction.radiusPx;
  return reachPx < Math.max(minBranchPx, MIN_BRANCH_RADII * junction.radiusPx);
}

/** Whether edges no longer than `edge`, other than itself, lead from `vertex` to its far end. */
function hasBypass(edge: Edge, vertex: Vertex, remainingPx: number, visited: Vertex[]): boolean {
  return (
    vertex === edge.to ||
    (visited.length < MAX_LOOP_EDGE_COUNT &&
      vertex.edges.some(other => {
        const next = getOppositeVertex(other, vertex);
        return (
          other !== edge &&
          other.lengthPx <= Math.min(edge.lengthPx, remainingPx) &&
          !visited.includes(next) &&
          hasBypass(edge, next, remainingPx - other.lengthPx, [...visited, next])
        );
      }))
  );
}

/** The longest edge of a loop that is too small to be a choice of route, as round a boulder. */
function closesSmallLoop(edge: Edge, minBranchPx: number): boolean {
  const remainingPx = MIN_LOOP_BRANCH_LENGTHS * minBranchPx - edge.lengthPx;
  return remainingPx > 0 && hasBypass(edge, edge.from, remainingPx, [edge.from]);
}

function isWithinJunction({ from, to, lengthPx }: Edge): boolean {
  const degrees = [from.edges.length, to.edges.length];
  if (from === to || Math.min(...degrees) < 3) {
    return false;
  }
  const spacingPx = MIN_JUNCTION_SPACING_RADII * Math.max(from.radiusPx, to.radiusPx);
  return (
    lengthPx < MIN_JUNCTION_SPACING_PX ||
    (lengthPx < spacingPx && degrees[0] + degrees[1] - 2 <= MAX_MERGED_DEGREE)
  );
}

/** Applies `edit` to edges that match, shortest first, until none does. */
function* editMatchingEdges(
  graph: SkeletonGraph,
  isMatch: (edge: Edge) => boolean,
  edit: (edge: Edge) => void,
): Task {
  for (;;) {
    const matches = Array.from(graph.edges).filter(isMatch);
    if (matches.length === 0) {
      return;
    }
    yield;
    for (const edge of matches.sort((first, second) => first.lengthPx - second.lengthPx)) {
      if (graph.edges.has(edge) && isMatch(edge)) {
        edit(edge);
      }
      yield;
    }
  }
}

/** Removes the stubs and small loops that uneven walls cause, and merges adjacent junctions. */
export function* cleanGraph(graph: SkeletonGraph, minBranchPx: number): Task {
  for (const vertex of graph.vertices) {
    dissolveVertex(graph, vertex);
    yield;
  }
  const isSpurious = (edge: Edge): boolean =>
    isStub(edge, minBranchPx) || closesSmallLoop(edge, minBranchPx);
  function deleteEdge(edge: Edge): void {
    removeEdge(graph, edge);
    dissolveVertex(graph, edge.from);
    dissolveVertex(graph, edge.to);
  }
  yield* editMatchingEdges(graph, isSpurious, deleteEdge);
  yield* editMatchingEdges(graph, isWithinJunction, edge => contractEdge(graph, edge));
  yield* editMatchingEdges(graph, isSpurious, deleteEdge);
}

/** Splits each edge that returns to its own vertex, because a passage joins two different nodes. */
export function splitLoops(graph: SkeletonGraph): void {
  for (const edge of Array.from(graph.edges).filter(({ from, to }) => from === to)) {
    const middleIndex = edge.points.length >> 1;
    const middle = { point: edge.points[middleIndex], radiusPx: edge.from.radiusPx, edges: [] };
    graph.vertices.add(middle);
    removeEdge(graph, edge);
    addEdge(graph, edge.from, middle, edge.points.slice(0, middleIndex + 1));
    addEdge(graph, middle, edge.to, edge.points.slice(middleIndex));
  }
}
