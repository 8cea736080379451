import fc from 'fast-check';
import { sumLengthsM } from '../../../src/lib/cave/geometry';
import type { CaveMap } from '../../../src/lib/cave/types';
import { getKeptPieces, type CrossingAnswer } from '../../../src/lib/suggestions';
import {
  acceptPieces,
  answerCrossing,
  type ReviewedMap,
} from '../../../src/lib/suggestions/acceptPieces';
import { EMPTY_REVIEW, setDropped } from '../../../src/lib/suggestions/review';
import type { SuggestedCrossing } from '../../../src/lib/tracing';
import { assertValidCaveMap } from '../../../src/storage/validateCaveMap';
import { listDegrees } from '../../support/listDegrees';
import {
  acceptAllPieces,
  buildNetwork,
  isConnected,
  startReview,
  addNetwork,
  type Position,
} from './reviewDriver';

const SPACING_PX = 200;
const LINE_INDICES = [1, 2, 3];
const ARM_INDICES = [0, 1, 2, 3];
/** Six lines of four 10 m arms. */
const GRID_LENGTH_M = 240;

/** Three rows that cross three columns. A row meets another line only at a crossing. */
function buildGrid() {
  const positions: Record<string, Position> = {};
  const armPairs: Record<string, SuggestedCrossing['armPairs']> = {};
  function addNode(column: number, row: number): string {
    const id = `${column},${row}`;
    positions[id] = [(column + 0.5) * SPACING_PX, (row + 0.5) * SPACING_PX];
    return id;
  }
  const links = LINE_INDICES.flatMap(line =>
    ARM_INDICES.flatMap((arm): [string, string][] => [
      [addNode(arm, line), addNode(arm + 1, line)],
      [addNode(line, arm), addNode(line, arm + 1)],
    ]),
  );
  for (const column of LINE_INDICES) {
    for (const row of LINE_INDICES) {
      const id = `${column},${row}`;
      armPairs[id] = [
        [`${column - 1},${row}-${id}`, `${id}-${column + 1},${row}`],
        [`${column},${row - 1}-${id}`, `${id}-${column},${row + 1}`],
      ];
    }
  }
  return buildNetwork(positions, links, armPairs);
}

const GRID = buildGrid();

type Command = (state: ReviewedMap) => ReviewedMap;

function pickIds(records: { id: string }[], indices: number[]): string[] {
  return records.length > 0 ? indices.map(index => records[index % records.length].id) : [];
}

function createCommandsArbitrary(answers: CrossingAnswer[]): fc.Arbitrary<Command[]> {
  const indices = fc.array(fc.nat(50), { minLength: 1, maxLength: 8 });
  const drop = fc
    .tuple(indices, fc.boolean())
    .map(([picked, isDropped]): Command => ({ caveMap, review }) => ({
      caveMap,
      review: setDropped(review, pickIds(review.pieces, picked), isDropped),
    }));
  const accept = indices.map(
    (picked): Command =>
      state =>
        acceptPieces(state, pickIds(getKeptPieces(state.review), picked), {}),
  );
  const answer = fc.tuple(indices, fc.constantFrom(...answers)).map(
    ([picked, value]): Command =>
      state =>
        pickIds(state.review.crossings, picked).reduce(
          (current, id) => answerCrossing(current, id, value),
          state,
        ),
  );
  const repeatSuggestion: Command = state => addNetwork(state, GRID);
  const reopenReview: Command = ({ caveMap }) =>
    addNetwork({ caveMap, review: EMPTY_REVIEW }, GRID);
  return fc.array(
    fc.oneof(drop, accept, accept, answer, fc.constantFrom(repeatSuggestion, reopenReview)),
    {
      maxLength: 12,
    },
  );
}

function runCommands(commands: Command[]): ReviewedMap {
  return commands.reduce((state, command) => command(state), startReview(GRID));
}

function acceptWholeReview({ caveMap, review }: ReviewedMap): CaveMap {
  const pieceIds = review.pieces.map(piece => piece.id);
  return acceptAllPieces({ caveMap, review: setDropped(review, pieceIds, false) }).caveMap;
}

const ANY_ANSWER: CrossingAnswer[] = ['meet', 'separate', 'later'];

test('no review leaves a dangling passage or an orphan station', () => {
  fc.assert(
    fc.property(createCommandsArbitrary(ANY_ANSWER), commands => {
      const { caveMap } = runCommands(commands);
      expect(() => assertValidCaveMap(caveMap)).not.toThrow();
      expect(listDegrees(caveMap)).not.toContain(0);
    }),
  );
});

test('a crossing is never joined without the answer "meet"', () => {
  fc.assert(
    fc.property(createCommandsArbitrary(['separate', 'later']), commands => {
      const caveMap = acceptWholeReview(runCommands(commands));
      for (const row of LINE_INDICES) {
        for (const column of LINE_INDICES) {
          const onRow: Position = [SPACING_PX, (row + 0.5) * SPACING_PX];
          const onColumn: Position = [(column + 0.5) * SPACING_PX, SPACING_PX];
          expect(isConnected(caveMap, onRow, onColumn)).toBe(false);
        }
      }
    }),
  );
});

test('accepting in any order stores each passage once', () => {
  fc.assert(
    fc.property(createCommandsArbitrary(ANY_ANSWER), commands => {
      const { passages } = acceptWholeReview(runCommands(commands));
      expect(sumLengthsM(passages)).toBeCloseTo(GRID_LENGTH_M, 0);
    }),
  );
});

test('accepting in any order connects each line from end to end', () => {
  fc.assert(
    fc.property(createCommandsArbitrary(ANY_ANSWER), commands => {
      const caveMap = acceptWholeReview(runCommands(commands));
      for (const offsetPx of LINE_INDICES.map(line => (line + 0.5) * SPACING_PX)) {
        expect(isConnected(caveMap, [SPACING_PX, offsetPx], [4 * SPACING_PX, offsetPx])).toBe(true);
        expect(isConnected(caveMap, [offsetPx, SPACING_PX], [offsetPx, 4 * SPACING_PX])).toBe(true);
      }
    }),
  );
});
