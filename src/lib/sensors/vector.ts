import type { Vector3 } from './types';

export function computeMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns NaN components for a zero vector. */
export function normalizeVector(vector: Vector3): Vector3 {
  const magnitude = computeMagnitude(vector);
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
}
