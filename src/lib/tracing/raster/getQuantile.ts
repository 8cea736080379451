/** Returns the element at `fraction` (0 inclusive to 1 exclusive) of the ascending `sortedValues`. */
export function getQuantile(sortedValues: ArrayLike<number>, fraction: number): number {
  return sortedValues[Math.floor(sortedValues.length * fraction)];
}
