import fc from 'fast-check';

import {
  FLOOD_RISKS,
  PASSAGE_TYPES,
  type CaveNode,
  type Passage,
} from '../../../src/lib/cave/types';
import type { RouteRequest } from '../../../src/lib/routing';
import { buildNode, buildPassage } from '../../support/caveBuilders';

export interface RandomCave {
  nodes: CaveNode[];
  passages: Passage[];
  request: RouteRequest;
  blockedPassageIds: string[];
}

const rarelyTrue = fc.nat(5).map(value => value === 5);

const nodeDetails = fc.record({ isExit: rarelyTrue, isRefuge: rarelyTrue });

const passageDetails = fc.record({
  type: fc.constantFrom(...PASSAGE_TYPES),
  floodRisk: fc.constantFrom('none', ...FLOOD_RISKS),
  oneWay: rarelyTrue,
  isImpassable: fc.nat(11).map(value => value === 11),
  // Few distinct lengths, zero among them, make ties common.
  lengthM: fc.nat(12).map(value => value * 2.5),
  isReversed: fc.boolean(),
  isBlocked: fc.nat(11).map(value => value === 11),
});

/**
 * A forest with a few extra passages, which gives dead ends, corridors, cycles, parallel passages,
 * self-loops and separate pieces. Every node is at the origin: lengths are unrelated to positions.
 */
const randomCave: fc.Arbitrary<RandomCave> = fc
  .integer({ min: 1, max: 12 })
  .chain(nodeCount => {
    const nodeId = fc.nat(nodeCount - 1).map(index => `n${index}`);
    const treeLinks = Array.from({ length: nodeCount - 1 }, (_, index) =>
      fc.option(
        fc.tuple(
          fc.oneof(fc.constant(index), fc.nat(index)).map(parentIndex => `n${parentIndex}`),
          fc.constant(`n${index + 1}`),
          passageDetails,
        ),
        { freq: 12 },
      ),
    );
    return fc.record({
      nodes: fc.array(nodeDetails, { minLength: nodeCount, maxLength: nodeCount }),
      treeLinks: fc.tuple(...treeLinks),
      extraLinks: fc.array(fc.tuple(nodeId, nodeId, passageDetails), { maxLength: 6 }),
      request: fc.record({
        startNodeId: nodeId,
        endNodeId: nodeId,
        viaNodeIds: fc.array(nodeId, { maxLength: 2 }),
        avoidHighFlood: fc.boolean(),
        avoidSqueeze: fc.boolean(),
      }),
    });
  })
  .map(({ nodes, treeLinks, extraLinks, request }) => {
    const links = [...treeLinks, ...extraLinks].filter(link => link !== null);
    return {
      nodes: nodes.map(({ isExit, isRefuge }, index) =>
        buildNode(`n${index}`, { type: isExit ? 'exit' : 'junction', isRefuge }),
      ),
      passages: links.map(([firstId, secondId, details], index) =>
        buildPassage(
          details.isReversed ? secondId : firstId,
          details.isReversed ? firstId : secondId,
          {
            id: `p${index}`,
            type: details.type,
            floodRisk: details.floodRisk,
            oneWay: details.oneWay,
            isImpassable: details.isImpassable,
            lengthM: details.lengthM,
          },
        ),
      ),
      request,
      blockedPassageIds: links.flatMap((link, index) => (link[2].isBlocked ? [`p${index}`] : [])),
    };
  });

/** Asserts `check` on many random caves. */
export function checkRandomCaves(check: (cave: RandomCave) => void): void {
  fc.assert(fc.property(randomCave, check), { numRuns: 500 });
}
