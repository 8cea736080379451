import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useSession } from '../context/SessionContext';
import type { CaveMap, CaveNode } from '../lib/cave/types';
import {
  createEscapeSession,
  getCurrentWaypoint,
  listPositionChoices,
  planEscapeOptions,
  type EscapeOffer,
  type EscapeOptions,
  type PositionChoice,
  type Trip,
} from '../lib/session';
import { useCaveGraph } from './useCaveGraph';

export interface EscapePlannerState {
  choices: PositionChoice[];
  startNode: CaveNode | undefined;
  options: EscapeOptions;
  reportedBlockageCount: number;
  /** The reported blockages, or none if the caver chose not to avoid them. */
  blockedPassageIds: string[];
  selectNode(nodeId: string): void;
  setAvoidsBlockages(avoidsBlockages: boolean): void;
  /** Replaces the current session, and opens Navigate in place of the calling screen. */
  startEscape(offer: EscapeOffer): void;
}

export function useEscapePlanner(caveMap: CaveMap, trip: Trip | null): EscapePlannerState {
  const navigation = useNavigation();
  const { updateSession } = useSession();
  const graph = useCaveGraph(caveMap);
  const followedSession = trip?.isPositionCurrent ? trip.session : null;
  // The map can be edited after a session ends.
  const choices = (trip ? listPositionChoices(trip) : []).filter(({ waypoint }) =>
    graph.nodeIndexById.has(waypoint.nodeId),
  );
  const [startNodeId, setStartNodeId] = useState(
    followedSession && getCurrentWaypoint(followedSession).nodeId,
  );
  const [avoidsBlockages, setAvoidsBlockages] = useState(true);

  const blockedPassageIds = useMemo(
    () => (trip && avoidsBlockages ? trip.session.blockedPassageIds : []),
    [trip, avoidsBlockages],
  );
  const startNode = useMemo(
    () => caveMap.nodes.find(node => node.id === startNodeId),
    [caveMap.nodes, startNodeId],
  );
  const options = useMemo(
    () => planEscapeOptions(graph, startNode, blockedPassageIds),
    [graph, startNode, blockedPassageIds],
  );

  function startEscape(offer: EscapeOffer): void {
    const startedAt = new Date().toISOString();
    updateSession(() =>
      createEscapeSession(caveMap, offer, {
        startedAt,
        blockedPassageIds,
        handsFreeMode: followedSession?.handsFreeMode,
      }),
    );
    navigation.dispatch(StackActions.popTo('Navigate'));
  }

  return {
    choices,
    startNode,
    options,
    reportedBlockageCount: trip?.session.blockedPassageIds.length ?? 0,
    blockedPassageIds,
    selectNode: setStartNodeId,
    setAvoidsBlockages,
    startEscape,
  };
}
