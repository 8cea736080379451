import { useMemo } from 'react';

import { buildPassageShapes, type PassageShape } from '../../lib/map/passageShapes';
import type { Size } from '../../lib/map/types';
import type { MapContent } from './types';
import { getSurveyLayout, type SurveyLayout } from './viewTransforms';

interface CaveGeometry {
  imageSize: Size;
  surveyLayout: SurveyLayout;
  shapes: PassageShape[];
}

/** Derives what does not depend on the zoom. Each value keeps its identity until its inputs change. */
export function useCaveGeometry({ cave, nodes, passages }: MapContent['caveMap']): CaveGeometry {
  const { imageWidth: width, imageHeight: height } = cave;
  const imageSize = useMemo(() => ({ width, height }), [width, height]);
  return {
    imageSize,
    surveyLayout: useMemo(() => getSurveyLayout(imageSize), [imageSize]),
    shapes: useMemo(() => buildPassageShapes(nodes, passages), [nodes, passages]),
  };
}
