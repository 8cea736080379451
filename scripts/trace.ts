/**
 * Runs the app's tracer on an image file. Reads one JSON request on stdin, and prints a JSON array
 * of polylines in image pixels. docs/tracing.md describes the protocol.
 */
import { json } from 'node:stream/consumers';
import * as v from 'valibot';

import { getPassagePoints } from '../src/lib/cave/geometry';
import { indexById } from '../src/lib/cave/indexById';
import type { Point } from '../src/lib/cave/types';
import {
  followPassage,
  type PreparedSurvey,
  prepareSurvey,
  suggestNetwork,
} from '../src/lib/tracing';
import { readSurveyImage } from './readSurveyImage';

const pointSchema = v.object({ x: v.number(), y: v.number() });
const imageEntries = {
  imagePath: v.string(),
  metresPerPixel: v.nullable(v.pipe(v.number(), v.gtValue(0))),
};
const requestSchema = v.union(
  [
    v.object({ ...imageEntries, pairs: v.array(v.object({ from: pointSchema, to: pointSchema })) }),
    v.object({ ...imageEntries, seed: pointSchema }),
  ],
  'The request must have imagePath, a positive metresPerPixel, and either pairs or seed',
);

async function followPairs(
  survey: PreparedSurvey,
  pairs: { from: Point; to: Point }[],
): Promise<(Point[] | null)[]> {
  const polylines = [];
  for (const { from, to } of pairs) {
    const result = await followPassage(survey, from, to);
    polylines.push(result.status === 'followed' ? [from, ...result.bendPoints, to] : null);
  }
  return polylines;
}

/** The arms of a crossing share its node, so the unresolved network has every crossing joined. */
async function suggestPolylines(survey: PreparedSurvey, seed: Point): Promise<Point[][]> {
  const result = await suggestNetwork(survey, seed);
  if (result.status === 'noPassage') {
    return [];
  }
  const { nodes, passages } = result.network;
  const nodesById = indexById(nodes);
  return passages.map(passage => getPassagePoints(passage, nodesById));
}

async function main(): Promise<void> {
  const request = v.parse(requestSchema, await json(process.stdin));
  const image = await readSurveyImage(request.imagePath, request.metresPerPixel);
  const survey = await prepareSurvey(image);
  const polylines = await ('pairs' in request
    ? followPairs(survey, request.pairs)
    : suggestPolylines(survey, request.seed));
  console.log(JSON.stringify(polylines));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
