/** Limits `value` to the range from `min` to `max`. If `min` exceeds `max`, returns `min`. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}
