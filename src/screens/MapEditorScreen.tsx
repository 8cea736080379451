import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { CaveMapGate } from '../components/cave/CaveMapGate';
import { BackButtonListener } from '../components/common/BackButtonListener';
import { EscapeButton } from '../components/common/EscapeButton';
import { Screen } from '../components/common/Screen';
import { EditorMap } from '../components/editor/EditorMap';
import { EditorPanel } from '../components/editor/EditorPanel';
import { EditorSheets } from '../components/editor/sheets/EditorSheets';
import type { CaveMapViewHandle } from '../components/map/types';
import { useSaveStatus } from '../context/SaveStatusContext';
import type { ReadyCaveMap } from '../hooks/useCaveMap';
import { useMapEditor } from '../hooks/useMapEditor';
import type { ScreenProps } from '../navigation/types';

const TITLE = 'Edit map';
const SAVE_STATUS_TEXTS = { saved: 'Saved', saving: 'Saving…', failed: 'Not saved' };

type MapEditorScreenProps = ScreenProps<'MapEditor'>;

function MapEditor({
  store,
  navigation,
  route,
}: MapEditorScreenProps & { store: ReadyCaveMap }): ReactElement {
  const { caveId } = route.params;
  const [editor, dispatch] = useMapEditor(store);
  const saveStatus = useSaveStatus();
  const mapRef = useRef<CaveMapViewHandle>(null);
  const { followQueue, pendingExit, sheet } = editor.state;
  const isFollowing = followQueue.length > 0;
  const exit = isFollowing ? null : pendingExit;
  const requestBack = (): void => dispatch({ type: 'leave', exit: 'back' });

  function focusNodes(nodeIds: readonly string[]): void {
    const focusedIds = new Set(nodeIds);
    mapRef.current?.zoomToPoints(editor.caveMap.nodes.filter(({ id }) => focusedIds.has(id)));
  }

  useEffect(() => {
    if (exit === 'back') {
      navigation.goBack();
    } else if (exit === 'done') {
      // Replaces this screen if the overview is not already in the stack.
      navigation.popTo('CaveOverview', { caveId });
    }
  }, [exit, navigation, caveId]);

  // Another screen can edit the map, and the notice's Straighten would then discard that edit.
  useFocusEffect(useCallback(() => () => dispatch({ type: 'clearNotice' }), [dispatch]));

  return (
    <Screen
      title={TITLE}
      subtitle={SAVE_STATUS_TEXTS[saveStatus]}
      onBack={requestBack}
      actions={<EscapeButton caveId={caveId} />}
    >
      {isFollowing && !sheet && <BackButtonListener onPress={requestBack} />}
      <EditorMap
        editor={editor}
        dispatch={dispatch}
        store={store}
        mapRef={mapRef}
        onFocusNodes={focusNodes}
      />
      <EditorPanel editor={editor} dispatch={dispatch} />
      <EditorSheets editor={editor} dispatch={dispatch} onFocusNodes={focusNodes} />
    </Screen>
  );
}

export function MapEditorScreen(props: MapEditorScreenProps): ReactElement {
  return (
    <CaveMapGate caveId={props.route.params.caveId} title={TITLE}>
      {store => <MapEditor store={store} {...props} />}
    </CaveMapGate>
  );
}
