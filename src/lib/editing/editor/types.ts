import type { CaveMap, NodeType, Passage, Point } from '../../cave/types';
import type { DragTarget, MapTap } from '../../map/types';
import type { FollowRequest } from '../followLine';
import type { NodeDetails } from '../nodes';
import type { PassageDetails } from '../passages';
import type { Restyle } from '../restyle';

export type Tool = 'addStation' | 'addPassage' | 'edit' | 'delete';

/** What a tap does in the Edit tool: open a sheet, select for dragging, or toggle a selection. */
export type EditMode = 'details' | 'move' | 'multiSelect';

/** What a tap on empty map adds in the Add passage tool. */
export type VertexKind = 'station' | 'bend';

export type DrawingStyle = Pick<Passage, 'type' | 'floodRisk' | 'isImpassable'>;

export type NodeTarget = { kind: 'node'; nodeId: string };
export type PassageTarget = { kind: 'passage'; passageId: string; point: Point };
export type RecordTarget = NodeTarget | PassageTarget;
export type TapTarget = RecordTarget | { kind: 'empty'; point: Point };

/**
 * One tap of the line being drawn. The line always ends in a saved node, so it survives a kill. A
 * `bend` is such a node too, until the next tap converts it.
 */
export interface ChainLink {
  nodeId: string;
  vertexKind: VertexKind;
  /** The passage that the tap added, if any. Undoing it moves the chain back one link. */
  passageId: string | null;
}

export interface Selection {
  nodeId: string | null;
  passageIds: string[];
}

export type EditorSheet =
  | { kind: 'chooser'; targets: RecordTarget[] }
  | { kind: 'node'; nodeId: string }
  | { kind: 'passage'; passageId: string }
  | { kind: 'pitchLength'; target: TapTarget }
  | { kind: 'deletion'; target: RecordTarget; routeNames: string[] }
  | { kind: 'sump' | 'restyle' | 'menu' | 'help' | 'search' };

export type NoticeAction =
  { kind: 'straighten'; straightMap: CaveMap } | { kind: 'adjust'; passageId: string };

/** The outcome of the last action. The next action clears it. */
export interface Notice {
  tone: 'info' | 'warning';
  message: string;
  action?: NoticeAction;
}

/** Done opens the overview, and Back the previous screen. */
export type EditorExit = 'done' | 'back';

export interface EditorState {
  tool: Tool;
  editMode: EditMode;
  style: DrawingStyle;
  vertexKind: VertexKind;
  isFollowEnabled: boolean;
  chain: ChainLink[];
  followQueue: FollowRequest[];
  /** Passages that should have been followed and were left straight. */
  unfollowedPassageIds: string[];
  selection: Selection;
  sheet: EditorSheet | null;
  notice: Notice | null;
  /** The screen closes this way once `followQueue` is empty. */
  pendingExit: EditorExit | null;
}

/** The input and the output of every editor action. */
export interface Editor {
  caveMap: CaveMap;
  state: EditorState;
}

export type EditorAction =
  | { type: 'selectTool'; tool: Tool }
  | { type: 'selectEditMode'; editMode: EditMode }
  | { type: 'setStyle'; changes: Partial<DrawingStyle> }
  | { type: 'setVertexKind'; vertexKind: VertexKind }
  | { type: 'setFollowEnabled'; isEnabled: boolean }
  | { type: 'tap'; tap: MapTap }
  | { type: 'chooseTarget'; target: TapTarget }
  | { type: 'drag'; target: DragTarget; point: Point }
  | { type: 'drawPitch'; target: TapTarget; lengthM: number }
  | { type: 'setNodeType'; nodeId: string; nodeType: NodeType }
  | { type: 'saveNode'; nodeId: string; details: NodeDetails }
  | { type: 'convertNodeToBend'; nodeId: string }
  | { type: 'savePassage'; passageId: string; details: PassageDetails; isReversed: boolean }
  | { type: 'restyleSelection'; restyle: Restyle }
  | { type: 'adjustPassage'; passageId: string }
  | { type: 'showNode'; nodeId: string }
  | { type: 'straightenPassage'; passageId: string }
  | { type: 'revertFollow'; straightMap: CaveMap }
  | { type: 'confirmDeletion'; target: RecordTarget }
  | { type: 'completeFollow'; request: FollowRequest; straightMap: CaveMap }
  | { type: 'declineFollow'; request: FollowRequest; message: string }
  | { type: 'cancelFollow' }
  | { type: 'setSheet'; sheet: EditorSheet | null }
  | { type: 'clearSelection' }
  | { type: 'clearNotice' }
  | { type: 'leave'; exit: EditorExit };
