import type { EscapeOptions } from './escape';
import type { Notice } from './types';

export const NO_EXIT_MESSAGE = 'No exit marked on this map';

/** Without the whole map, nothing is known about the other ways out. */
export function getExitFloodWarning(isCaveUnreadable: boolean): string {
  return `${isCaveUnreadable ? 'This' : 'Every'} way out crosses high flood risk`;
}

function getShelterAdvice({ isAtRefuge, offers }: EscapeOptions): string | undefined {
  if (isAtRefuge) {
    return 'You are at a refuge. You can wait here.';
  }
  return offers.length === 0
    ? 'If water is rising, climb to a high, dry place and wait.'
    : undefined;
}

/** Returns what the Escape screen says about `options`, or null if the offer speaks for itself. */
export function getEscapeNotice(options: EscapeOptions, isCaveUnreadable: boolean): Notice | null {
  const detail = getShelterAdvice(options);
  switch (options.status) {
    case 'noPosition':
    case 'safe':
      return null;
    case 'atExit':
      return { tone: 'info', message: 'You are already at an exit' };
    case 'highFloodRisk':
      return { tone: 'warning', message: getExitFloodWarning(isCaveUnreadable), detail };
    case 'unreachable':
    case 'noExit': {
      const message =
        options.status === 'noExit' ? NO_EXIT_MESSAGE : 'No exit can be reached from here';
      return {
        tone: 'warning',
        message: isCaveUnreadable ? 'No way out along your route' : message,
        detail,
      };
    }
  }
}
