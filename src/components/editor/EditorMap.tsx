import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadyCaveMap } from '../../hooks/useCaveMap';
import { buildEditorLayers } from '../../lib/editing/editor';
import { SPACING } from '../../styles/theme';
import { PANEL_OVERLAP } from '../common/Panel';
import { CaveMapView } from '../map/CaveMapView';
import { CompassButton } from '../map/CompassButton';
import { MapButton } from '../map/MapButton';
import type { CaveMapViewHandle } from '../map/types';
import { EditorStatus } from './EditorStatus';
import { FloatingActions } from './FloatingActions';
import type { EditorProps } from './types';

interface EditorMapProps extends EditorProps {
  store: ReadyCaveMap;
  mapRef: Ref<CaveMapViewHandle>;
  onFocusNodes: (nodeIds: readonly string[]) => void;
}

/** The map and everything that floats over it. */
export function EditorMap({
  editor,
  dispatch,
  store,
  mapRef,
  onFocusNodes,
}: EditorMapProps): ReactElement {
  const [overlayHeight, setOverlayHeight] = useState(0);
  const layers = useMemo(() => buildEditorLayers(editor), [editor]);

  function stepHistory(direction: 'undo' | 'redo'): void {
    dispatch({ type: 'clearNotice' });
    store[direction]();
  }

  return (
    <View style={styles.container}>
      <CaveMapView
        ref={mapRef}
        caveMap={editor.caveMap}
        {...layers}
        insets={{ bottom: PANEL_OVERLAP + overlayHeight }}
        // In Delete, the second tap of a double tap would delete whatever lay beneath the first.
        isDoubleTapZoomEnabled={editor.state.tool === 'delete'}
        hasMagnifier
        leftControls={
          <View style={styles.controlRow}>
            <MapButton
              icon={Undo}
              label="Undo"
              isDisabled={!store.canUndo}
              onPress={() => stepHistory('undo')}
            />
            <MapButton
              icon={Redo}
              label="Redo"
              isDisabled={!store.canRedo}
              onPress={() => stepHistory('redo')}
            />
            <MapButton
              icon={Ellipsis}
              label="Map tools"
              onPress={() => dispatch({ type: 'setSheet', sheet: { kind: 'menu' } })}
            />
          </View>
        }
        rightControls={<CompassButton />}
        onTap={tap => dispatch({ type: 'tap', tap })}
        onDragEnd={(target, point) => dispatch({ type: 'drag', target, point })}
      />
      <View
        style={styles.overlay}
        onLayout={event => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        <EditorStatus
          editor={editor}
          dispatch={dispatch}
          store={store}
          onFocusNodes={onFocusNodes}
        />
        <FloatingActions editor={editor} dispatch={dispatch} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controlRow: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  overlay: {
    position: 'absolute',
    right: 10,
    bottom: PANEL_OVERLAP,
    left: 10,
    gap: 6,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
