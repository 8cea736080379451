import { PIXELS_PER_CHUNK, type Task } from '../task';
import { type CellModel, PASSAGE, ROCK } from './cellModel';

const SWEEPS_PER_PHASE = 10;

interface Messages {
  /** Per cell: its prior plus the messages that it has received. */
  beliefs: Float64Array;
  toFirst: Float64Array;
  toSecond: Float64Array;
}

/** A cell passes its belief to a neighbour, limited by the strength of their coupling. */
function computeMessage(belief: number, coupling: number): number {
  const strength = coupling < 0 ? -coupling : coupling;
  const limited = belief > strength ? strength : belief < -strength ? -strength : belief;
  return coupling < 0 ? -limited : limited;
}

function passMessages(model: CellModel, messages: Messages, start: number, end: number): void {
  const { firstCells, secondCells, couplings } = model;
  const { beliefs, toFirst, toSecond } = messages;
  for (let edge = start; edge < end; edge++) {
    const first = firstCells[edge];
    const second = secondCells[edge];
    const firstBelief = beliefs[first] - toFirst[edge];
    const secondBelief = beliefs[second] - toSecond[edge];
    toFirst[edge] = computeMessage(secondBelief, couplings[edge]);
    toSecond[edge] = computeMessage(firstBelief, couplings[edge]);
    beliefs[first] = firstBelief + toFirst[edge];
    beliefs[second] = secondBelief + toSecond[edge];
  }
}

function* runPhase(model: CellModel, messages: Messages): Task {
  const edgeCount = model.couplings.length;
  for (let sweep = 0; sweep < SWEEPS_PER_PHASE; sweep++) {
    for (let start = 0; start < edgeCount; start += PIXELS_PER_CHUNK) {
      passMessages(model, messages, start, Math.min(edgeCount, start + PIXELS_PER_CHUNK));
      yield;
    }
  }
}

/** Returns a first state for each cell, by min-sum belief propagation. */
export function* propagateBeliefs(model: CellModel, initialWidthWeight: number): Task<Int8Array> {
  const messages = {
    beliefs: model.priors.map(
      (prior, cell) => prior + initialWidthWeight * model.widthBiases[cell],
    ),
    toFirst: new Float64Array(model.couplings.length),
    toSecond: new Float64Array(model.couplings.length),
  };
  // Rock spreads from the open paper before the wall biases apply; otherwise regions invert.
  yield* runPhase(model, messages);
  model.wallBiases.forEach((bias, cell) => {
    messages.beliefs[cell] += bias + (1 - initialWidthWeight) * model.widthBiases[cell];
  });
  yield* runPhase(model, messages);
  return new Int8Array(messages.beliefs.map(belief => (belief > 0 ? PASSAGE : ROCK)));
}
