import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { NodeType } from '../../lib/cave/types';
import { getNodeSymbolKind } from '../../lib/map/nodeScene';
import { paintSymbols } from './layers';
import { PaintedPaths } from './PaintedPaths';
import { useMapStyle } from './useMapStyle';

const SIZE_DP = 28;
const CENTER = { x: SIZE_DP / 2, y: SIZE_DP / 2 };

interface NodeSymbolProps {
  type: NodeType;
  isRefuge?: boolean;
}

/** A node's symbol as the map draws it. */
export function NodeSymbol({ type, isRefuge = false }: NodeSymbolProps): ReactElement {
  const style = useMapStyle();
  return (
    <View aria-hidden>
      <Svg width={SIZE_DP} height={SIZE_DP}>
        <PaintedPaths
          paths={paintSymbols(getNodeSymbolKind({ type, isRefuge }), [CENTER], style)}
        />
      </Svg>
    </View>
  );
}
