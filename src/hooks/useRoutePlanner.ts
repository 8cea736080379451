import { useMemo, useState } from 'react';

import type { CaveMap, CaveNode, Route } from '../lib/cave/types';
import { listPlanNotices, type PlanNotice } from '../lib/planning/planNotices';
import { BROKEN_REASON_TEXTS } from '../lib/planning/routeTexts';
import { checkRoute } from '../lib/routing';
import {
  EMPTY_DRAFT,
  getStopNodeId,
  planDraft,
  removeMissingStops,
  type DraftPlan,
  type RouteDraft,
  type StopSlot,
} from '../lib/routing/routeDraft';
import { useCaveGraph } from './useCaveGraph';

export interface RoutePlanner {
  draft: RouteDraft;
  plan: DraftPlan;
  notices: PlanNotice[];
  setDraft(draft: RouteDraft): void;
  getStopNode(slot: StopSlot): CaveNode | undefined;
}

/** Holds the route being planned, starting from `savedRoute` if there is one. */
export function useRoutePlanner(caveMap: CaveMap, savedRoute: Route | undefined): RoutePlanner {
  const graph = useCaveGraph(caveMap);
  const [editedDraft, setDraft] = useState<RouteDraft | null>(null);
  const draft = useMemo(
    () => removeMissingStops(editedDraft ?? savedRoute ?? EMPTY_DRAFT, graph),
    [editedDraft, savedRoute, graph],
  );
  const plan = useMemo(() => planDraft(caveMap, graph, draft), [caveMap, graph, draft]);

  const notices = listPlanNotices(plan, graph.exitIndices.length > 0);
  const savedStatus = savedRoute && !editedDraft ? checkRoute(graph, savedRoute) : null;
  if (savedStatus?.status === 'broken') {
    const detail = BROKEN_REASON_TEXTS[savedStatus.reason];
    notices.push({ tone: 'info', message: 'The saved route is broken', detail });
  }

  function getStopNode(slot: StopSlot): CaveNode | undefined {
    const nodeId = getStopNodeId(draft, slot);
    return caveMap.nodes.find(node => node.id === nodeId);
  }

  return { draft, plan, notices, setDraft, getStopNode };
}
