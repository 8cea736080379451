export { computeHeadingDeg, detectInterference, smoothHeadingDeg } from './heading';
export { createShakeDetector, type ShakeDetector } from './shakeDetector';
export type { AccelerationSample, MagneticFieldSample, Vector3 } from './types';
export { computeMagnitude } from './vector';
