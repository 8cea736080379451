import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { CaveMapGate } from '../components/cave/CaveMapGate';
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
  const { caveId, focusNodeIds } = route.params;
  const { getCaveMap } = store;
  const { status } = useSaveStatus();
  const [editor, dispatch] = useMapEditor(store);
  const mapRef = useRef<CaveMapViewHandle>(null);
  const isFinished = editor.state.isFinishing && editor.state.followQueue.length === 0;

  const focusNodes = useCallback(
    (nodeIds: readonly string[]): void => {
      const focusedIds = new Set(nodeIds);
      mapRef.current?.zoomToPoints(getCaveMap().nodes.filter(({ id }) => focusedIds.has(id)));
    },
    [getCaveMap],
  );

  useEffect(() => {
    if (focusNodeIds) {
      focusNodes(focusNodeIds);
    }
  }, [focusNodeIds, focusNodes]);

  useEffect(() => {
    if (isFinished) {
      // Replaces this screen if the overview is not already in the stack.
      navigation.popTo('CaveOverview', { caveId });
    }
  }, [isFinished, navigation, caveId]);

  // Another screen can edit the map, and the notice's Straighten would then discard that edit.
  useFocusEffect(useCallback(() => () => dispatch({ type: 'clearNotice' }), [dispatch]));

  return (
    <Screen
      title={TITLE}
      subtitle={SAVE_STATUS_TEXTS[status]}
      actions={<EscapeButton caveId={caveId} />}
    >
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
