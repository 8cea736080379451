import { readSurveyImage } from '../../../scripts/readSurveyImage';
import {
  getPointAlongPolyline,
  measurePolylinePx,
  projectOntoPolyline,
} from '../../../src/lib/cave/geometry';
import type { Point } from '../../../src/lib/cave/types';
import { type PreparedSurvey, prepareSurvey, type SurveyImage } from '../../../src/lib/tracing';
import { buildPoints } from '../../support/caveBuilders';
import { type Drawing, renderDrawing } from '../../support/surveyDrawing';

export const PASSAGE_WIDTH_PX = 20;
export const MAIN_PASSAGE = buildPoints([80, 450], [220, 200], [420, 380], [560, 160], [720, 240]);
export const SIDE_PASSAGE = buildPoints([420, 380], [450, 530]);

export async function drawSurvey(changes: Partial<Drawing> = {}): Promise<SurveyImage> {
  const drawing = {
    width: 800,
    height: 600,
    passages: [MAIN_PASSAGE],
    passageWidthPx: PASSAGE_WIDTH_PX,
  };
  return readSurveyImage(await renderDrawing({ ...drawing, ...changes }), 0.1);
}

export async function prepareDrawing(changes: Partial<Drawing> = {}): Promise<PreparedSurvey> {
  return prepareSurvey(await drawSurvey(changes));
}

/** Returns the greatest distance from any position on `line` to the nearest of `centrelines`. */
export function measureDeviationPx(line: Point[], centrelines: Point[][]): number {
  const samples = Array.from({ length: Math.ceil(measurePolylinePx(line) / 2) }, (_, index) =>
    getPointAlongPolyline(line, 2 * index),
  );
  return Math.max(
    ...samples.map(sample =>
      Math.min(...centrelines.map(points => projectOntoPolyline(points, sample).distancePx)),
    ),
  );
}
