import { sumLengthsM } from '../../lib/cave/geometry';
import type { LegendEntry, PassageAppearance } from '../../lib/map/types';
import {
  computePassageEscapes,
  estimateMinutes,
  type CaveGraph,
  type PassageEscape,
} from '../../lib/routing';
import { formatDuration } from '../../lib/units';
import { ESCAPE_VIEW_COLORS } from '../../styles/escapeViewColors';

const { timeBands, flood, noWayOut } = ESCAPE_VIEW_COLORS;

/** Beyond the last, a band is a whole number of hours. */
const BAND_WIDTHS_MINUTES = [1, 2, 5, 10, 15, 20, 30];

const DANGER_ENTRIES = {
  floods: { label: 'Floods', color: flood, pattern: 'dashed' },
  cutOffByFlood: { label: 'Cut off by flood', color: flood, pattern: 'dotted' },
  noWayOut: { label: 'No way out', color: noWayOut, pattern: 'dotted' },
  impassable: { label: 'Impassable', color: noWayOut, pattern: 'dashed' },
} satisfies Record<string, LegendEntry>;

export interface EscapeView {
  passageAppearances: Map<string, PassageAppearance>;
  /** Only the entries that some passage uses. */
  legendEntries: LegendEntry[];
  /** The longest way out that avoids high flood risk; null if no passage has one. */
  longestMinutes: number | null;
  /** The length of the passages from which every way out crosses high flood risk. */
  cutOffLengthM: number;
}

/** Returns the narrowest round band width with which the bands cover `longestMinutes`. */
function chooseBandWidthMinutes(longestMinutes: number): number {
  const minimumWidth = longestMinutes / timeBands.length;
  return (
    BAND_WIDTHS_MINUTES.find(width => width >= minimumWidth) ?? 60 * Math.ceil(minimumWidth / 60)
  );
}

/** Colours each passage by the time from its farthest point to the nearest exit. */
export function buildEscapeView(graph: CaveGraph, paceMPerMin: number): EscapeView {
  const escapes = computePassageEscapes(graph);
  const safeCosts = escapes.flatMap(escape => (escape.status === 'safe' ? escape.cost : []));
  const longestCost = safeCosts.reduce((a, b) => Math.max(a, b), 0);
  const longestMinutes = estimateMinutes(longestCost, paceMPerMin);
  const bandWidthMinutes = chooseBandWidthMinutes(longestMinutes);
  const bandEntries = timeBands.map((color, bandIndex): LegendEntry => ({
    label: `Up to ${formatDuration((bandIndex + 1) * bandWidthMinutes)}`,
    color,
    pattern: 'solid',
  }));

  function getEntry(escape: PassageEscape): LegendEntry {
    if (escape.status !== 'safe') {
      return DANGER_ENTRIES[escape.status];
    }
    const bandNumber = Math.ceil(estimateMinutes(escape.cost, paceMPerMin) / bandWidthMinutes);
    return bandEntries[Math.max(0, bandNumber - 1)];
  }

  const passageAppearances = new Map(
    graph.passages.map((passage, index) => [passage.id, getEntry(escapes[index])]),
  );
  const usedEntries = new Set(passageAppearances.values());
  const allEntries = [...bandEntries, ...Object.values(DANGER_ENTRIES)];

  return {
    passageAppearances,
    legendEntries: allEntries.filter(entry => usedEntries.has(entry)),
    longestMinutes: safeCosts.length > 0 ? longestMinutes : null,
    cutOffLengthM: sumLengthsM(
      graph.passages.filter((_, index) => escapes[index].status === 'cutOffByFlood'),
    ),
  };
}
