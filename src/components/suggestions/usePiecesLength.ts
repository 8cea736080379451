import { useSettings } from '../../context/SettingsContext';
import { computeLengthM } from '../../lib/editing';
import { createPolylineGetter, type Piece, type Reviewer } from '../../lib/suggestions';
import { formatLength } from '../../lib/units';

/** Returns the total plan length of `pieces`, formatted in the user's unit. */
export function usePiecesLength({ caveMap, state }: Reviewer, pieces: readonly Piece[]): string {
  const { lengthUnit } = useSettings().settings;
  const lengthM = pieces
    .map(createPolylineGetter(state.review))
    .reduce((totalM, points) => totalM + computeLengthM(caveMap.cave, points), 0);
  return formatLength(lengthM, lengthUnit);
}
