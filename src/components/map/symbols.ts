import type { NodeSymbolKind } from '../../lib/map/nodeScene';
import type { MarkerKind } from '../../lib/map/types';
import type { MapColors } from '../../styles/mapColors';
import type { Paint } from './paints';

export type SymbolKind = NodeSymbolKind | MarkerKind | 'impassable' | 'bendHandle';

/** `outline` is SVG path data in dp, in commands relative to the symbol's centre. */
export interface SymbolPart extends Paint {
  outline: string;
}

function createCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

const DIAMOND = 'm0 -9l9 9l-9 9l-9 -9z';
const ROUNDED_SQUARE = 'm-6 -12h12q6 0 6 6v12q0 6 -6 6h-12q-6 0 -6 -6v-12q0 -6 6 -6z';
const DOOR_AND_ARROW = 'm-2 -6h-4v12h4m0.5 -6h8m-3.5 -3.5l3.5 3.5l-3.5 3.5';
const HOUSE = 'm0 -12l11 9v13h-22v-13z';
const UP_ARROW = 'm0 6v-10m-4 4l4 -4l4 4';
const CROSS = 'm-3.5 -3.5l7 7m0 -7l-7 7';
const SMALL_SQUARE = 'm-5.5 -5.5h11v11h-11z';
const CROSSHAIR_TICKS = 'm0 -13v9m0 8v9m-13 -13h9m8 0h9';

/** Returns the parts of a symbol, bottom first. */
export function getSymbolParts(kind: SymbolKind, colors: MapColors): SymbolPart[] {
  const { casing, ink } = colors;
  const inkOutline = { stroke: ink, strokeWidth: 2 };
  const whiteOutline = { stroke: casing, strokeWidth: 1.8 };
  switch (kind) {
    case 'junction':
      return [{ outline: createCircle(5.5), fill: casing, ...inkOutline }];
    case 'landmark':
      return [{ outline: DIAMOND, fill: colors.landmark, ...inkOutline }];
    case 'refuge':
      return [
        { outline: HOUSE, fill: colors.refuge, ...whiteOutline },
        { outline: UP_ARROW, ...whiteOutline },
      ];
    case 'exit':
      return [
        { outline: ROUNDED_SQUARE, fill: colors.exit, ...whiteOutline },
        { outline: DOOR_AND_ARROW, ...whiteOutline },
      ];
    case 'impassable':
      return [
        { outline: createCircle(9), fill: colors.danger, ...whiteOutline },
        { outline: CROSS, stroke: casing, strokeWidth: 2.2 },
      ];
    case 'bendHandle':
      return [{ outline: SMALL_SQUARE, fill: colors.route, ...inkOutline }];
    case 'halo':
      return [{ outline: createCircle(20), fill: colors.selection }];
    case 'warningHalo':
      return [{ outline: createCircle(20), fill: colors.warning }];
    case 'dot':
      return [{ outline: createCircle(4.5), fill: ink, ...whiteOutline }];
    case 'question':
      return [{ outline: createCircle(12), fill: colors.landmark, ...inkOutline }];
    case 'pin':
      return [{ outline: createCircle(14), fill: ink, stroke: colors.route, strokeWidth: 2.5 }];
    case 'escapePin':
      return [{ outline: createCircle(14), fill: colors.danger, stroke: casing, strokeWidth: 2.5 }];
    case 'position':
      return [
        { outline: createCircle(22), fill: colors.selection },
        { outline: createCircle(12), fill: casing, ...inkOutline },
        { outline: createCircle(7), fill: ink },
      ];
    case 'crosshair':
      return [
        { outline: CROSSHAIR_TICKS, stroke: colors.danger, strokeWidth: 1.5 },
        { outline: createCircle(16), stroke: ink, strokeWidth: 6 },
        { outline: createCircle(16), stroke: colors.route, strokeWidth: 3 },
      ];
  }
}
