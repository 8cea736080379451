import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '../../lib/map/types';
import { MAP_COLORS } from '../../styles/mapColors';
import type { PaintedPath } from './layers';
import { PaintedPaths } from './PaintedPaths';

export const LINE_SWATCH_SIZE: Size = { width: 36, height: 20 };
export const LINE_SWATCH_CENTER = { x: 18, y: 10 };

export const LINE_SWATCH_DATA = 'M3 10L33 10';

/** Shows `paths` on a patch of the map's paper, where their colours read in any theme. */
export function Swatch({ size, paths }: { size: Size; paths: PaintedPath[] }): ReactElement {
  return (
    <View aria-hidden style={[styles.paper, size]}>
      <Svg width={size.width} height={size.height}>
        <PaintedPaths paths={paths} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: 6, overflow: 'hidden', backgroundColor: MAP_COLORS.paper },
});
