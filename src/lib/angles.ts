export function convertToDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

export function convertToRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

/** Wraps `angleDeg` to [0, 360). */
export function wrapDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg` in [-180, 180); clockwise is positive. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return wrapDegrees(toDeg - fromDeg + 180) - 180;
}
