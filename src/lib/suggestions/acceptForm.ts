import type { FloodRisk, PassageType } from '../cave/types';
import type { PassageDetails } from '../editing';
import { SUMP_ANSWER_REQUIRED } from '../editing/passageForm';
import { parseLength, type LengthUnit } from '../units';
import type { Piece } from './types';

/** The accept sheet's unsaved input. */
export interface AcceptForm {
  type: PassageType;
  floodRisk: FloodRisk;
  /** Null until the question is answered. */
  isSump: boolean | null;
  lengthText: string;
  /** Whether the pieces that cross blank paper are accepted with the others. */
  includesGaps: boolean;
}

export interface Acceptance {
  pieceIds: string[];
  details: Partial<PassageDetails>;
}

export interface AcceptFormError {
  fieldName: 'type' | 'sump' | 'length';
  message: string;
}

export const INITIAL_ACCEPT_FORM: AcceptForm = {
  type: 'walk',
  floodRisk: 'none',
  isSump: null,
  lengthText: '',
  includesGaps: false,
};

const SINGLE_PITCH_REQUIRED =
  'Each pitch needs its own length. Select one piece on the map and accept it by itself.';

/** Returns the pieces that cross blank paper, unless they are all that the user is accepting. */
export function getOptionalPieces(pieces: readonly Piece[]): Piece[] {
  const gapPieces = pieces.filter(piece => piece.spansGap);
  return gapPieces.length < pieces.length ? gapPieces : [];
}

export function getIncludedPieces(form: AcceptForm, pieces: readonly Piece[]): Piece[] {
  const excluded = new Set(form.includesGaps ? [] : getOptionalPieces(pieces));
  return pieces.filter(piece => !excluded.has(piece));
}

export function parseAcceptForm(
  form: AcceptForm,
  pieces: readonly Piece[],
  unit: LengthUnit,
): Acceptance | { error: AcceptFormError } {
  const { type, floodRisk, isSump } = form;
  const pieceIds = getIncludedPieces(form, pieces).map(piece => piece.id);
  if (type === 'water') {
    return isSump === null
      ? { error: { fieldName: 'sump', message: SUMP_ANSWER_REQUIRED } }
      : { pieceIds, details: { type, floodRisk, isImpassable: isSump } };
  }
  if (type !== 'pitch') {
    return { pieceIds, details: { type, floodRisk } };
  }
  if (pieceIds.length > 1) {
    return { error: { fieldName: 'type', message: SINGLE_PITCH_REQUIRED } };
  }
  const length = parseLength(form.lengthText, unit);
  return 'error' in length
    ? { error: { fieldName: 'length', message: length.error } }
    : { pieceIds, details: { type, floodRisk, overrideLengthM: length.lengthM } };
}
