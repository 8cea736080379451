import type { Cave } from './types';

export type SetupStep = 'calibrate' | 'trace' | 'complete';

export function getSetupStep(cave: Cave, nodeCount: number): SetupStep {
  if (cave.metresPerPixel === null) {
    return 'calibrate';
  }
  return nodeCount === 0 ? 'trace' : 'complete';
}
