import { measurePolylinePx } from '../../cave/geometry';
import type { Point } from '../../cave/types';

/** A mutable graph of centrelines in working coordinates. */
export interface SkeletonGraph {
  vertices: Set<Vertex>;
  edges: Set<Edge>;
}

export interface Vertex {
  point: Point;
  /** Half the passage's width at `point`. */
  radiusPx: number;
  /** A loop appears twice. */
  edges: Edge[];
}

export interface Edge {
  from: Vertex;
  to: Vertex;
  /** Includes both ends. */
  points: Point[];
  lengthPx: number;
}

export function addEdge(graph: SkeletonGraph, from: Vertex, to: Vertex, points: Point[]): Edge {
  const edge = { from, to, points, lengthPx: measurePolylinePx(points) };
  graph.edges.add(edge);
  from.edges.push(edge);
  to.edges.push(edge);
  return edge;
}

export function removeEdge(graph: SkeletonGraph, edge: Edge): void {
  graph.edges.delete(edge);
  for (const vertex of [edge.from, edge.to]) {
    vertex.edges = vertex.edges.filter(other => other !== edge);
  }
}

export function getOppositeVertex(edge: Edge, vertex: Vertex): Vertex {
  return edge.from === vertex ? edge.to : edge.from;
}

export function getPointsFrom(edge: Edge, vertex: Vertex): Point[] {
  return edge.from === vertex ? edge.points : [...edge.points].reverse();
}

/** Removes `vertex` if it is isolated, or if it only links two edges, which become one. */
export function dissolveVertex(graph: SkeletonGraph, vertex: Vertex): void {
  const [first, second] = vertex.edges;
  if (vertex.edges.length === 2 && first !== second) {
    const from = getOppositeVertex(first, vertex);
    const points = getPointsFrom(first, from).concat(getPointsFrom(second, vertex).slice(1));
    removeEdge(graph, first);
    removeEdge(graph, second);
    addEdge(graph, from, getOppositeVertex(second, vertex), points);
  }
  if (vertex.edges.length === 0) {
    graph.vertices.delete(vertex);
  }
}

/** Replaces `edge` and its two distinct ends by one vertex at its middle. */
export function contractEdge(graph: SkeletonGraph, edge: Edge): Vertex {
  const middleIndex = edge.points.length >> 1;
  const radiusPx = Math.max(edge.from.radiusPx, edge.to.radiusPx);
  const middle: Vertex = { point: edge.points[middleIndex], radiusPx, edges: [] };
  graph.vertices.add(middle);
  removeEdge(graph, edge);
  const links: [Vertex, Point[]][] = [
    [edge.from, edge.points.slice(1, middleIndex + 1).reverse()],
    [edge.to, edge.points.slice(middleIndex, -1)],
  ];
  for (const [end, linkPoints] of links) {
    while (end.edges.length > 0) {
      const [arm] = end.edges;
      removeEdge(graph, arm);
      addEdge(
        graph,
        middle,
        getOppositeVertex(arm, end),
        linkPoints.concat(getPointsFrom(arm, end)),
      );
    }
    graph.vertices.delete(end);
  }
  return middle;
}
