import { PixelRatio, type ViewStyle } from 'react-native';

import type { MapTransform, MapViewport, Size } from '../../lib/map/types';

type ViewTransform = ViewStyle['transform'];

/**
 * The layout of the survey. Both platforms decode an image at its layout size, so the survey is
 * laid out at one image pixel per device pixel and zoomed only by a transform.
 */
export interface SurveyLayout extends Size {
  pixelRatio: number;
}

export function getSurveyLayout(imageSize: Size): SurveyLayout {
  const pixelRatio = PixelRatio.get();
  return { width: imageSize.width / pixelRatio, height: imageSize.height / pixelRatio, pixelRatio };
}

/** Scales a view of `size` about its top left corner, which then moves to (`left`, `top`). */
function placeView(size: Size, scale: number, left: number, top: number): ViewTransform {
  'worklet';
  return [
    { translateX: left + ((scale - 1) * size.width) / 2 },
    { translateY: top + ((scale - 1) * size.height) / 2 },
    { scale },
  ];
}

/** Returns the view transform that shows the survey as `transform` specifies. */
export function getSurveyTransform(layout: SurveyLayout, transform: MapTransform): ViewTransform {
  'worklet';
  const { scale, offsetX, offsetY } = transform;
  return placeView(layout, scale * layout.pixelRatio, offsetX, offsetY);
}

/**
 * Returns the view transform that pins a drawing of `viewport` to the survey, as its child. The
 * drawing and this transform change in the same commit, so a redraw cannot jump, whatever the UI
 * thread has done to the survey in the meantime.
 */
export function getDrawingTransform(layout: SurveyLayout, viewport: MapViewport): ViewTransform {
  const { scale, offsetX, offsetY } = viewport.transform;
  const inverseScale = 1 / (scale * layout.pixelRatio);
  return placeView(viewport.size, inverseScale, -offsetX * inverseScale, -offsetY * inverseScale);
}
