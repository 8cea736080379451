import type { ReactElement } from 'react';

import type { FloodRisk, PassageType } from '../../lib/cave/types';
import { paintArrows, paintLine, paintSymbols } from './layers';
import { getPassagePaints } from './paints';
import { LINE_SWATCH_CENTER, LINE_SWATCH_DATA, LINE_SWATCH_SIZE, Swatch } from './Swatch';
import { useMapStyle } from './useMapStyle';

interface PassageSwatchProps {
  type: PassageType;
  floodRisk?: FloodRisk;
  isOneWay?: boolean;
  isImpassable?: boolean;
}

/** A sample of a passage as the map draws it. */
export function PassageSwatch({
  type,
  floodRisk = 'none',
  isOneWay = false,
  isImpassable = false,
}: PassageSwatchProps): ReactElement {
  const style = useMapStyle();
  const paths = [
    ...paintLine('swatch', LINE_SWATCH_DATA, getPassagePaints(type, floodRisk, style)),
    ...paintArrows(isOneWay ? [{ ...LINE_SWATCH_CENTER, angleRad: 0 }] : [], style),
    ...paintSymbols('impassable', isImpassable ? [LINE_SWATCH_CENTER] : [], style),
  ];
  return <Swatch size={LINE_SWATCH_SIZE} paths={paths} />;
}
