export { buildReviewLines, buildReviewMarkers } from './layers';
export { reduceReview, type ReviewAction } from './reduceReview';
export { createPolylineGetter, getKeptPieces } from './review';
export * from './state';
export type * from './types';
