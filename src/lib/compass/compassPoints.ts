import { wrapDegrees } from '../angles';

const COMPASS_POINTS = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];

/** Returns the name of the nearest of the eight compass points. */
export function getCompassPointName(headingDeg: number): string {
  return COMPASS_POINTS[Math.round(wrapDegrees(headingDeg) / 45) % COMPASS_POINTS.length];
}
