/** In Android's device axes: x right, y towards the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface AccelerationSample {
  /** Gravity included: +1 on z at rest, face up. */
  accelerationG: Vector3;
  timestampMs: number;
}

export interface MagneticFieldSample {
  fieldMicrotesla: Vector3;
  isAccuracyLow: boolean;
  timestampMs: number;
}
