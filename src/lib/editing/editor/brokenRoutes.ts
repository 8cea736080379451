import type { CaveMap } from '../../cave/types';
import { findBrokenRoutes } from '../../routing';
import type { Editor, Notice } from './types';

/** Returns the names of the routes that are valid in `before` and broken in `after`. */
export function findNewlyBrokenRouteNames(before: CaveMap, after: CaveMap): string[] {
  const brokenAfter = findBrokenRoutes(after);
  const brokenBeforeIds = findBrokenRoutes({ ...before, routes: brokenAfter }).map(({ id }) => id);
  return brokenAfter.filter(({ id }) => !brokenBeforeIds.includes(id)).map(({ name }) => name);
}

function formatBrokenRoutes([firstName, ...otherNames]: string[]): string {
  return otherNames.length === 0
    ? `The route “${firstName}” is now broken. Undo mends it.`
    : `“${firstName}” and ${otherNames.length} more of your routes are now broken. Undo mends them.`;
}

/** Applies `edited`, with a warning if it breaks a route and otherwise with `message`. */
export function applyWithRouteCheck(editor: Editor, edited: CaveMap, message: string): Editor {
  const routeNames = findNewlyBrokenRouteNames(editor.caveMap, edited);
  const notice: Notice =
    routeNames.length > 0
      ? { tone: 'warning', message: formatBrokenRoutes(routeNames) }
      : { tone: 'info', message };
  return { caveMap: edited, state: { ...editor.state, notice } };
}
