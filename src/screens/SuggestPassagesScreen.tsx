import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { CaveMapGate } from '../components/cave/CaveMapGate';
import { EscapeButton } from '../components/common/EscapeButton';
import { Screen } from '../components/common/Screen';
import { AcceptSheet } from '../components/suggestions/AcceptSheet';
import { LeaveGuard } from '../components/suggestions/LeaveGuard';
import { ReviewMap } from '../components/suggestions/ReviewMap';
import { ReviewPanel } from '../components/suggestions/ReviewPanel';
import type { ReadyCaveMap } from '../hooks/useCaveMap';
import { useCaveMapReducer } from '../hooks/useCaveMapReducer';
import { getAcceptablePieces, INITIAL_REVIEW_STATE, reduceReview } from '../lib/suggestions';
import type { ScreenProps } from '../navigation/types';

const TITLE = 'Suggest passages';

function SuggestPassages({ store }: { store: ReadyCaveMap }): ReactElement {
  const navigation = useNavigation();
  const [reviewer, dispatch] = useCaveMapReducer(store, reduceReview, INITIAL_REVIEW_STATE);
  const { cave, nodes } = reviewer.caveMap;
  const stepKind = reviewer.state.step.kind;

  useEffect(() => {
    if (stepKind === 'finished') {
      navigation.goBack();
    }
  }, [stepKind, navigation]);

  return (
    <Screen
      title={TITLE}
      subtitle={cave.name}
      actions={nodes.length > 0 && <EscapeButton caveId={cave.id} />}
    >
      <ReviewMap reviewer={reviewer} dispatch={dispatch} />
      <ReviewPanel reviewer={reviewer} dispatch={dispatch} />
      {stepKind === 'accepting' && (
        <AcceptSheet
          pieces={getAcceptablePieces(reviewer.state)}
          onAccept={acceptance => dispatch({ type: 'accept', acceptance })}
          onClose={() => dispatch({ type: 'cancel' })}
        />
      )}
      <LeaveGuard reviewer={reviewer} />
    </Screen>
  );
}

export function SuggestPassagesScreen({ route }: ScreenProps<'SuggestPassages'>): ReactElement {
  return (
    <CaveMapGate caveId={route.params.caveId} title={TITLE}>
      {store => <SuggestPassages store={store} />}
    </CaveMapGate>
  );
}
