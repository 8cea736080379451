import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReadyCaveMap } from '../../hooks/useCaveMap';
import { useFollowRequest } from '../../hooks/useFollowRequest';
import type { NoticeAction } from '../../lib/editing/editor';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { MapCheckBanner } from '../mapCheck/MapCheckBanner';
import { FollowProgress } from './FollowProgress';
import type { EditorProps } from './types';

const ACTION_LABELS: Record<NoticeAction['kind'], string> = {
  straighten: 'Straighten',
  adjust: 'Adjust',
};

interface EditorStatusProps extends EditorProps {
  store: ReadyCaveMap;
  onFocusNodes: (nodeIds: readonly string[]) => void;
}

/**
 * The strip over the bottom of the map: the tracer's progress, else the last action's notice, else the
 * map check. It runs the follow queue, so that a progress report renders nothing else.
 */
export function EditorStatus({
  editor,
  dispatch,
  store,
  onFocusNodes,
}: EditorStatusProps): ReactElement {
  const { followQueue, notice, sheet } = editor.state;
  // Following can split and delete passages, so it waits while a sheet or another screen shows them.
  const canFollow = useIsFocused() && sheet === null;
  const progress = useFollowRequest(canFollow ? followQueue[0] : undefined, store, dispatch);

  function runAction(action: NoticeAction): void {
    if (action.kind === 'straighten') {
      dispatch({ type: 'revertFollow', straightMap: action.straightMap });
    } else {
      dispatch({ type: 'adjustPassage', passageId: action.passageId });
    }
  }

  if (followQueue.length > 0 && notice?.tone !== 'warning') {
    const cancelFollow = (): void => dispatch({ type: 'cancelFollow' });
    return (
      <FollowProgress progress={progress} lineCount={followQueue.length} onCancel={cancelFollow} />
    );
  }
  if (notice) {
    const { tone, message, action } = notice;
    return (
      <Banner
        tone={tone}
        message={message}
        action={action && { label: ACTION_LABELS[action.kind], onPress: () => runAction(action) }}
        style={styles.banner}
      />
    );
  }
  return (
    <MapCheckBanner caveMap={editor.caveMap} onFocusNodes={onFocusNodes} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET.regular, boxShadow: FLOATING_SHADOW },
});
