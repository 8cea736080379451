import { convertFromMetres, type LengthUnit } from '../units';

export interface ScaleBarSpec {
  widthDp: number;
  label: string;
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits in `maxWidthDp`. */
export function chooseScaleBar(
  metresPerDp: number,
  unit: LengthUnit,
  maxWidthDp: number,
): ScaleBarSpec {
  const unitsPerDp = convertFromMetres(metresPerDp, unit);
  const maxLength = unitsPerDp * maxWidthDp;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const multiple = [5, 2].find(candidate => candidate * magnitude <= maxLength) ?? 1;
  const length = Number((multiple * magnitude).toPrecision(1));
  // formatLength is not used because it rounds, and the label must be exact.
  const label = unit === 'm' && length >= 1000 ? `${length / 1000} km` : `${length} ${unit}`;
  return { widthDp: length / unitsPerDp, label };
}
