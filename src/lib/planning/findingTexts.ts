import { getNodeName } from '../cave/names';
import type { CaveNode } from '../cave/types';
import type { MapFinding } from '../routing';
import { formatCount } from '../units';

interface FindingText {
  message: string;
  detail: string;
}

/** Names a group by one of its nodes, preferably a labelled one. */
function describeNodes(nodes: readonly CaveNode[]): string {
  const name = getNodeName(nodes.find(node => node.label !== '') ?? nodes[0]);
  return nodes.length === 1 ? name : `${name} and ${nodes.length - 1} more`;
}

/** `nodes` are the finding's own nodes. */
export function describeFinding(finding: MapFinding, nodes: readonly CaveNode[]): FindingText {
  const stationCount = formatCount(nodes.length, 'station');
  switch (finding.type) {
    case 'noExit':
      return {
        message: 'No exit marked on this map',
        detail: 'Escape needs at least one.',
      };
    case 'noWayOut':
      return {
        message: `${stationCount} can’t reach an exit`,
        detail: describeNodes(nodes),
      };
    case 'unconnected':
      return {
        message: `${stationCount} not joined to the cave`,
        detail: describeNodes(nodes),
      };
  }
}
