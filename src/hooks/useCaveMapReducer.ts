import { useCallback, useMemo, useRef, useState } from 'react';
import type { CaveMap } from '../lib/cave/types';
import type { ReadyCaveMap } from './useCaveMap';

interface MapWithState<State> {
  caveMap: CaveMap;
  state: State;
}

/** Runs a reducer over the map and a screen's state. A change of the map is one saved undo step. */
export function useCaveMapReducer<State, Action>(
  { caveMap, getCaveMap, applyEdit }: ReadyCaveMap,
  reduce: (current: MapWithState<State>, action: Action) => MapWithState<State>,
  initialState: State | (() => State),
): [MapWithState<State>, (action: Action) => void] {
  const [state, setState] = useState(initialState);
  // Two taps can arrive before a render, and the second must see the result of the first.
  const latestStateRef = useRef(state);

  const dispatch = useCallback(
    (action: Action): void => {
      const next = reduce({ caveMap: getCaveMap(), state: latestStateRef.current }, action);
      applyEdit(() => next.caveMap);
      latestStateRef.current = next.state;
      setState(next.state);
    },
    [reduce, getCaveMap, applyEdit],
  );

  return [useMemo(() => ({ caveMap, state }), [caveMap, state]), dispatch];
}
