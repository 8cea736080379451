import { measureHalfWidthPx } from '../measureHalfWidthPx';
import { getPixelIndex } from '../raster/grid';
import { simplifyCentreline } from '../simplifyCentreline';
import type { Task } from '../task';
import type { PreparedSurvey, SuggestedNetwork } from '../types';
import { convertToImagePoint } from '../workingSize';
import { findArmPairs } from './findCrossings';
import type { Edge, SkeletonGraph, Vertex } from './skeletonGraph';

/** Fewer pixels of blank paper than this are within the error of the segmentation. */
const MIN_GAP_PIXEL_COUNT = 3;

function spansGap(survey: PreparedSurvey, edge: Edge): boolean {
  const gapPixels = edge.points
    .map(point => getPixelIndex(survey, point))
    .filter(index => !survey.passageMask[index] && !survey.ink[index]);
  return gapPixels.length >= MIN_GAP_PIXEL_COUNT;
}

/** Converts the graph to records with ids, in stored-image pixels. */
export function* convertToNetwork(
  survey: PreparedSurvey,
  graph: SkeletonGraph,
): Task<SuggestedNetwork> {
  const numbers = new Map<Vertex | Edge, number>(
    [...graph.vertices, ...graph.edges].map((element, index) => [element, index]),
  );
  const getNodeId = (vertex: Vertex): string => `node-${numbers.get(vertex)}`;
  const getPassageId = (edge: Edge): string => `passage-${numbers.get(edge)}`;

  const midpoints = Array.from(graph.edges, ({ points }) => points[points.length >> 1]);
  const halfWidthPx = measureHalfWidthPx(
    survey,
    midpoints.map(point => getPixelIndex(survey, point)),
  );
  const network: SuggestedNetwork = { nodes: [], passages: [], crossings: [], halfWidthPx };
  for (const vertex of graph.vertices) {
    const node = { id: getNodeId(vertex), ...convertToImagePoint(survey, vertex.point) };
    network.nodes.push(node);
    const armPairs = findArmPairs(vertex);
    if (armPairs) {
      const [[first, second], [third, fourth]] = armPairs.map(pair => pair.map(getPassageId));
      network.crossings.push({
        ...node,
        armPairs: [
          [first, second],
          [third, fourth],
        ],
      });
    }
    yield;
  }
  for (const edge of graph.edges) {
    const points = yield* simplifyCentreline(survey, edge.points);
    network.passages.push({
      id: getPassageId(edge),
      fromNodeId: getNodeId(edge.from),
      toNodeId: getNodeId(edge.to),
      bendPoints: points.slice(1, -1).map(point => convertToImagePoint(survey, point)),
      spansGap: spansGap(survey, edge),
    });
  }
  return network;
}
