import { convertFromMetres, type LengthUnit } from './lengthUnits';

const FEET_PER_MILE = 5280;

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Formats a length for reading: "4.5 m", "312 m", "1.2 km", "46 ft", "1.5 mi". */
export function formatLength(lengthM: number, unit: LengthUnit): string {
  const length = convertFromMetres(lengthM, unit);
  const rounded = roundToDecimals(length, length < 10 ? 1 : 0);
  if (unit === 'm' && rounded >= 1000) {
    return `${roundToDecimals(length / 1000, 1)} km`;
  }
  if (unit === 'ft' && rounded >= FEET_PER_MILE) {
    return `${roundToDecimals(length / FEET_PER_MILE, 1)} mi`;
  }
  return `${rounded} ${unit}`;
}

/** Formats a length as the initial text of an input, without its unit. */
export function formatLengthInput(lengthM: number, unit: LengthUnit): string {
  return String(roundToDecimals(convertFromMetres(lengthM, unit), 2));
}

/** Formats whole minutes: "48 min", "2 h", "1 h 36 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a count with its noun: "1 route", "3 routes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
