import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Insets, Size } from '../../lib/map/types';
import { SPACING } from '../../styles/theme';
import { MapButton, MapControlSizeContext } from './MapButton';
import { MapLegend } from './MapLegend';
import type { CaveMapViewProps } from './types';
import { CONTROL_MARGIN_DP, type ControlCorner } from './useControlLayout';

interface MapControlsProps extends Pick<
  CaveMapViewProps,
  'leftControls' | 'rightControls' | 'controlSize'
> {
  insets: Insets;
  hasLegend: boolean;
  /** The north arrow and the scale bar. */
  scale: ReactNode;
  notice: ReactNode;
  onFit: () => void;
  onCornerLayout: (corner: ControlCorner, size: Size) => void;
}

/** Everything that floats over the map. Touches between the controls reach the map. */
export function MapControls({
  leftControls,
  rightControls,
  controlSize = 'regular',
  insets,
  hasLegend,
  scale,
  notice,
  onFit,
  onCornerLayout,
}: MapControlsProps): ReactElement {
  const [isLegendOpen, setIsLegendOpen] = useState(false);

  function createLayoutHandler(corner: ControlCorner): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent }) => onCornerLayout(corner, nativeEvent.layout);
  }

  return (
    <MapControlSizeContext value={controlSize}>
      <View style={[styles.area, insets]}>
        <View style={[styles.column, styles.left]} onLayout={createLayoutHandler('topLeft')}>
          {leftControls}
        </View>
        <View style={styles.bottom} onLayout={createLayoutHandler('bottomLeft')}>
          <View style={styles.keyRow}>
            {hasLegend && (
              <MapButton icon={List} label="Show legend" onPress={() => setIsLegendOpen(true)} />
            )}
            {scale}
          </View>
          {notice}
        </View>
        <View style={[styles.column, styles.right]} onLayout={createLayoutHandler('topRight')}>
          {rightControls}
          <MapButton icon={Maximize} label="Fit map to screen" onPress={onFit} />
        </View>
        {isLegendOpen && hasLegend && (
          <MapLegend controlSize={controlSize} onClose={() => setIsLegendOpen(false)} />
        )}
      </View>
    </MapControlSizeContext>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', margin: CONTROL_MARGIN_DP, pointerEvents: 'box-none' },
  // On a short map a column wraps inwards.
  column: {
    position: 'absolute',
    top: 0,
    maxHeight: '100%',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  left: { left: 0, flexWrap: 'wrap' },
  right: { right: 0, flexWrap: 'wrap-reverse' },
  bottom: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  keyRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
