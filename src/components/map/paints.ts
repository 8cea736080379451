import type { FloodRisk, PassageType } from '../../lib/cave/types';
import type { LineKind, PassageAppearance } from '../../lib/map/types';
import type { MapColors } from '../../styles/mapColors';

/** SVG presentation attributes. Lengths are in dp. */
export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: number[];
  strokeLinecap?: 'butt' | 'round';
}

export interface MapStyle {
  colors: MapColors;
  /** Multiplies line widths and dash lengths. */
  lineWeight: number;
}

/**
 * The strokes of one line, bottom first. The map draws all bands, then all casings, then all
 * cores, so that lines merge at junctions.
 */
export interface LinePaints {
  band?: Paint;
  casing?: Paint;
  core?: Paint;
  inlay?: Paint;
}
export const LINE_PAINT_ORDER = ['band', 'casing', 'core', 'inlay'] as const;

const PASSAGE_WIDTH_DP = 3;
const CASING_WIDTH_DP = 6;
const BAND_WIDTH_DP = 13;
const ROUTE_WIDTH_DP = 5.5;
const ROUTE_CASING_WIDTH_DP = 9;

/** Round caps lengthen each dash by the line's width, and turn a dash of this length into a dot. */
const DOT_DP = 0.1;

const PASSAGE_DASHES: Record<PassageType, number[] | undefined> = {
  walk: undefined,
  stoop: [16, 6],
  crawl: [4.5, 6.5],
  squeeze: [DOT_DP, 5.5],
  climb: [7, 5.5, DOT_DP, 5.5, DOT_DP, 5.5],
  pitch: [8, 6, DOT_DP, 6],
  water: undefined,
};

const PATTERN_DASHES: Record<PassageAppearance['pattern'], number[] | undefined> = {
  solid: undefined,
  dashed: [6, 8],
  dotted: [DOT_DP, 7],
};

function createStroke(style: MapStyle, stroke: string, widthDp: number, dashes?: number[]): Paint {
  return {
    stroke,
    strokeWidth: widthDp * style.lineWeight,
    strokeDasharray: dashes?.map(length => length * style.lineWeight),
  };
}

function getFloodBand(floodRisk: FloodRisk, style: MapStyle): Paint | undefined {
  const { lowFloodRisk, highFloodRisk } = style.colors;
  switch (floodRisk) {
    case 'none':
      return undefined;
    case 'low':
      return { ...createStroke(style, lowFloodRisk, BAND_WIDTH_DP, [3, 4]), strokeLinecap: 'butt' };
    case 'high':
      return createStroke(style, highFloodRisk, BAND_WIDTH_DP);
  }
}

export function getPassagePaints(
  type: PassageType,
  floodRisk: FloodRisk,
  style: MapStyle,
): LinePaints {
  const { casing, passage } = style.colors;
  const isDoubleLine = type === 'water';
  const extraWidthDp = isDoubleLine ? 1.5 : 0;
  return {
    band: getFloodBand(floodRisk, style),
    casing: createStroke(style, casing, CASING_WIDTH_DP + extraWidthDp),
    core: createStroke(style, passage[type], PASSAGE_WIDTH_DP + extraWidthDp, PASSAGE_DASHES[type]),
    inlay: isDoubleLine ? createStroke(style, casing, 1.2) : undefined,
  };
}

export function getMutedPaints(style: MapStyle): LinePaints {
  return {
    casing: createStroke(style, style.colors.casing, 4),
    core: createStroke(style, style.colors.mutedPassage, 2),
  };
}

export function getAppearancePaints(appearance: PassageAppearance, style: MapStyle): LinePaints {
  return {
    casing: createStroke(style, style.colors.casing, 7.5),
    core: createStroke(style, appearance.color, 4.5, PATTERN_DASHES[appearance.pattern]),
  };
}

/** A line that has only a band is drawn beneath the passages. */
export function getLinePaints(kind: LineKind, style: MapStyle): LinePaints {
  const { colors } = style;
  switch (kind) {
    case 'selected':
      return { band: createStroke(style, colors.selection, 22) };
    case 'warning':
      return { band: createStroke(style, colors.warning, 22) };
    case 'dropped':
      return {
        casing: createStroke(style, colors.casing, 4),
        core: createStroke(style, colors.mutedPassage, 2, [2, 5]),
      };
    case 'suggested':
      return {
        casing: createStroke(style, colors.suggested, 6.5),
        core: createStroke(style, colors.casing, 2, [4, 6]),
      };
    case 'travelled':
      return {
        casing: createStroke(style, colors.casing, 8),
        core: createStroke(style, colors.travelled, 5),
      };
    case 'route':
    case 'escapeRoute':
      return {
        casing: createStroke(style, colors.ink, ROUTE_CASING_WIDTH_DP),
        core: createStroke(style, colors[kind], ROUTE_WIDTH_DP),
      };
    case 'blocked':
      return {
        casing: createStroke(style, colors.ink, 7),
        core: { ...createStroke(style, colors.landmark, 4.5, [5, 5]), strokeLinecap: 'butt' },
      };
    case 'pending':
      return {
        casing: createStroke(style, colors.ink, 4.5),
        core: createStroke(style, colors.route, 2.5, [6, 5]),
      };
  }
}
