import type { Grid } from '../raster/grid';
import { forEachChunk, type Task } from '../task';
import { type Cells, NO_CELL, SOLID_CELL } from './splitIntoCells';

/** The contact between two cells, in pixel edges. */
export interface Boundary {
  firstCell: number;
  secondCell: number;
  /** The part that runs along a mark. */
  markLength: number;
  /** The part that runs across blank paper. */
  openLength: number;
}

type AddContact = (index: number, neighbour: number) => void;

function findContacts(
  labels: Int32Array,
  width: number,
  indices: Int32Array,
  addContact: AddContact,
): void {
  for (let position = 0, count = indices.length; position < count; position++) {
    const index = indices[position];
    const label = labels[index];
    if (labels[index + 1] !== label) {
      addContact(index, index + 1);
    }
    if (labels[index + width] !== label) {
      addContact(index, index + width);
    }
  }
}

export function* measureBoundaries(grid: Grid, cells: Cells, marks: Uint8Array): Task<Boundary[]> {
  const { labels } = cells;
  const boundaries: Boundary[] = [];
  const boundariesByCell: (Map<number, Boundary> | undefined)[] = new Array(cells.openAreas.length);

  function addContact(index: number, neighbour: number): void {
    const isAscending = labels[index] < labels[neighbour];
    const firstCell = labels[isAscending ? index : neighbour];
    const secondCell = labels[isAscending ? neighbour : index];
    if (firstCell === NO_CELL || firstCell === SOLID_CELL) {
      return;
    }
    const boundariesOfCell = (boundariesByCell[secondCell] ??= new Map());
    let boundary = boundariesOfCell.get(firstCell);
    if (!boundary) {
      boundary = { firstCell, secondCell, markLength: 0, openLength: 0 };
      boundariesOfCell.set(firstCell, boundary);
      boundaries.push(boundary);
    }
    if (marks[index] || marks[neighbour]) {
      boundary.markLength++;
    } else {
      boundary.openLength++;
    }
  }

  for (const pixels of [cells.paperPixels, cells.markPixels]) {
    yield* forEachChunk(pixels, chunk => findContacts(labels, grid.width, chunk, addContact));
  }
  return boundaries;
}
