import { getNodeName } from '../../cave/names';
import type { CaveMap } from '../../cave/types';
import { formatCount } from '../../units';
import { deleteNode } from '../nodes';
import { deletePassages } from '../passages';
import { getAttachedPassages, getRecord } from '../records';
import { applyWithRouteCheck, findNewlyBrokenRouteNames } from './brokenRoutes';
import { updateState } from './state';
import type { Editor, RecordTarget } from './types';

function deleteTarget(caveMap: CaveMap, target: RecordTarget): CaveMap {
  return target.kind === 'node'
    ? deleteNode(caveMap, target.nodeId)
    : deletePassages(caveMap, [target.passageId]);
}

/** Names what deleting `target` removes: "Echo Hall and its 3 passages". */
export function describeDeletion(caveMap: CaveMap, target: RecordTarget): string {
  if (target.kind === 'passage') {
    return 'the passage';
  }
  const name = getNodeName(getRecord(caveMap.nodes, target.nodeId));
  const passageCount = getAttachedPassages(caveMap, target.nodeId).length;
  return passageCount === 0 ? name : `${name} and ${formatCount(passageCount, 'passage')}`;
}

export function confirmDeletion(editor: Editor, target: RecordTarget): Editor {
  const message = `Deleted ${describeDeletion(editor.caveMap, target)}.`;
  return applyWithRouteCheck(editor, deleteTarget(editor.caveMap, target), message);
}

/** Deletes `target` at once, unless that breaks a route, which needs confirmation. */
export function requestDeletion(editor: Editor, target: RecordTarget): Editor {
  const { caveMap } = editor;
  const routeNames = findNewlyBrokenRouteNames(caveMap, deleteTarget(caveMap, target));
  return routeNames.length === 0
    ? confirmDeletion(editor, target)
    : updateState(editor, { sheet: { kind: 'deletion', target, routeNames } });
}
