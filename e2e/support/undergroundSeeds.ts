import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { Seed } from '../../dev/seed';
import type { CaveMap } from '../../src/lib/cave/types';
import { buildCaveGraph } from '../../src/lib/routing';
import {
  applySessionEvent,
  createEscapeSession,
  createRouteSession,
  planEscapeOptions,
  type MoveSource,
  type Session,
} from '../../src/lib/session';
import { LONG_NODE_LABEL } from './screenshots';

const STEP_DURATION_MS = 7 * 60_000;

interface RouteSeedOptions {
  caveMap?: CaveMap;
  sources?: MoveSource[];
  changes?: Partial<Session>;
}

/** Follows the sample's first route, with one advance for each of `sources`. */
export function buildRouteSeed({
  caveMap = createSampleCaveMap(),
  sources = ['tap', 'shake', 'shake'],
  changes,
}: RouteSeedOptions = {}): Partial<Seed> {
  const startedAtMs = Date.now() - sources.length * STEP_DURATION_MS;
  const getTimestamp = (stepCount: number) =>
    new Date(startedAtMs + stepCount * STEP_DURATION_MS).toISOString();
  const session = sources.reduce(
    (current, source, index) =>
      applySessionEvent(
        { ...current, handsFreeMode: source === 'tap' ? 'off' : source },
        { type: 'advance', source },
        getTimestamp(index + 1),
      ),
    createRouteSession(caveMap, caveMap.routes[0], getTimestamp(0)),
  );
  return { caveMaps: [caveMap], session: { ...session, handsFreeMode: 'off', ...changes } };
}

export function buildEscapeSeed(
  startNodeId: string,
  caveMap = createSampleCaveMap(),
): Partial<Seed> {
  const graph = buildCaveGraph(caveMap.nodes, caveMap.passages);
  const startNode = caveMap.nodes.find(node => node.id === startNodeId);
  const [offer] = planEscapeOptions(graph, startNode, []).offers;
  const startedAt = new Date().toISOString();
  return { caveMaps: [caveMap], session: createEscapeSession(caveMap, offer, { startedAt }) };
}

/** Every way out of the middle of the cave crosses high flood risk. */
export function buildFloodedCaveMap(): CaveMap {
  const caveMap = createSampleCaveMap();
  const passages = caveMap.passages.map(passage =>
    passage.id === 'sand-passage' ? { ...passage, floodRisk: 'high' as const } : passage,
  );
  return { ...caveMap, passages };
}

/** Every name and note is as long as allowed, and every passage has every hazard. */
export function buildWorstCaseCaveMap(): CaveMap {
  const caveMap = createSampleCaveMap();
  const note = 'Keep to the left wall, where a fixed line leads over the deep pool. '.repeat(3);
  return {
    ...caveMap,
    nodes: caveMap.nodes.map(node => ({ ...node, label: LONG_NODE_LABEL })),
    passages: caveMap.passages.map(passage => ({
      ...passage,
      type: 'squeeze',
      floodRisk: 'high',
      lengthM: 288,
      lengthOverridden: true,
      note: note.slice(0, 200),
    })),
  };
}

/** Navigate at its fullest: the longest texts, an estimated position and a notice. */
export function buildCrowdedSeed(): Partial<Seed> {
  return buildRouteSeed({
    caveMap: buildWorstCaseCaveMap(),
    sources: ['tap', 'timed'],
    changes: { handsFreeMode: 'timed' },
  });
}
