import { getNodeName, NODE_TYPE_NAMES } from '../cave/names';
import type { CaveNode } from '../cave/types';

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

export interface NodeSearchEntry {
  node: CaveNode;
  searchText: string;
}

/** Removes case, accents and apostrophes. */
function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  const isAscii = /^[ -~]*$/.test(lowerCase);
  return (isAscii ? lowerCase : lowerCase.normalize('NFKD'))
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[łøđðıßæœþ]/g, letter => LETTER_FOLDS[letter]);
}

/** Returns "Junction", or "Junction · Refuge". */
export function describeNodeType(node: CaveNode): string {
  return NODE_TYPE_NAMES[node.type] + (node.isRefuge ? ' · Refuge' : '');
}

/** Orders the nodes for a list: exits, then labelled nodes by name, then the rest by number. */
export function buildNodeSearchIndex(nodes: readonly CaveNode[]): NodeSearchEntry[] {
  return nodes
    .map(node => {
      const name = foldText(getNodeName(node));
      const groupKey = `${node.type === 'exit' ? 0 : 1}${node.label === '' ? 1 : 0}`;
      const nameKey = node.label === '' ? String(node.serialNumber) : name;
      return {
        node,
        searchText: `${name} ${describeNodeType(node).toLowerCase()}`,
        // Padding orders "Pitch 2" before "Pitch 10".
        sortKey: groupKey + nameKey.replace(/\d+/g, digits => digits.padStart(8, '0')),
      };
    })
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    );
}

/** Returns the nodes whose name or type contains every word of `query`. */
export function searchNodes(index: readonly NodeSearchEntry[], query: string): CaveNode[] {
  const words = foldText(query).split(/\s+/);
  return index
    .filter(({ searchText }) => words.every(word => searchText.includes(word)))
    .map(entry => entry.node);
}
