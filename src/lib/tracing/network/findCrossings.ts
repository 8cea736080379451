import { convertToRadians } from '../../angles';
import { getPointAlongPolyline } from '../../cave/geometry';
import type { Point } from '../../cave/types';
import type { Task } from '../task';
import {
  contractEdge,
  type Edge,
  getPointsFrom,
  type SkeletonGraph,
  type Vertex,
} from './skeletonGraph';

/** The skeleton of an oblique crossing is two forks, up to this many radii apart. */
const MAX_FORK_SPACING_RADII = 7;
/** An arm's direction is measured this many radii from its junction. */
const ARM_SAMPLE_RADII = 4;
const MIN_ARM_SAMPLE_PX = 12;
/** How far a passage may turn as it passes through a crossing between two forks. */
const MAX_TURN_RAD = convertToRadians(35);

export type ArmPairs = [[Edge, Edge], [Edge, Edge]];

interface Arm {
  edge: Edge;
  vertex: Vertex;
  angleRad: number;
}

/** Returns the edges that leave `vertices`, except `link`, in angular order around `center`. */
function listArms(vertices: Vertex[], center: Point, link?: Edge): Arm[] {
  return vertices
    .flatMap(vertex =>
      vertex.edges
        .filter(edge => edge !== link)
        .map(edge => {
          const samplePx = Math.max(MIN_ARM_SAMPLE_PX, ARM_SAMPLE_RADII * vertex.radiusPx);
          const { x, y } = getPointAlongPolyline(getPointsFrom(edge, vertex), samplePx);
          return { edge, vertex, angleRad: Math.atan2(y - center.y, x - center.x) };
        }),
    )
    .sort((first, second) => first.angleRad - second.angleRad);
}

function isObliqueCrossing(link: Edge): boolean {
  const { from, to, points, lengthPx } = link;
  if (
    from.edges.length !== 3 ||
    to.edges.length !== 3 ||
    lengthPx > MAX_FORK_SPACING_RADII * Math.max(from.radiusPx, to.radiusPx)
  ) {
    return false;
  }
  const arms = listArms([from, to], points[points.length >> 1], link);
  return (
    new Set(arms.map(({ edge }) => edge)).size === 4 &&
    [0, 1].every(index => {
      const turnRad = Math.abs(arms[index + 2].angleRad - arms[index].angleRad - Math.PI);
      return arms[index].vertex !== arms[index + 2].vertex && turnRad <= MAX_TURN_RAD;
    })
  );
}

/** Replaces each pair of forks through which two passages run straight by one four-way vertex. */
export function* mergeObliqueCrossings(graph: SkeletonGraph): Task {
  for (const edge of graph.edges) {
    if (isObliqueCrossing(edge)) {
      contractEdge(graph, edge);
    }
    yield;
  }
}

/** Any four-way vertex may be a crossing. Returns its opposite arms, or null for other vertices. */
export function findArmPairs(vertex: Vertex): ArmPairs | null {
  if (vertex.edges.length !== 4) {
    return null;
  }
  const [first, second, third, fourth] = listArms([vertex], vertex.point).map(({ edge }) => edge);
  return [
    [first, third],
    [second, fourth],
  ];
}
