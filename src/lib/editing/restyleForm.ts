import type { Passage } from '../cave/types';
import { parseLength, type LengthUnit } from '../units';
import { SUMP_ANSWER_REQUIRED } from './passageForm';
import type { Restyle } from './restyle';

/** The unsaved input for a change to several passages. */
export interface RestyleForm extends Pick<Restyle, 'type' | 'floodRisk'> {
  /** Null until the question is answered. */
  isSump: boolean | null;
  /** By passage id. */
  lengthTexts: Readonly<Record<string, string>>;
}

export interface RestyleFormErrors {
  sump?: string;
  /** By passage id. */
  lengths: Record<string, string>;
}

export const EMPTY_RESTYLE_FORM: RestyleForm = {
  type: null,
  floodRisk: null,
  isSump: null,
  lengthTexts: {},
};

/** Returns the passages that become pitches, each of which needs a typed length. */
export function getNewPitches(form: RestyleForm, passages: readonly Passage[]): Passage[] {
  return form.type === 'pitch' ? passages.filter(passage => passage.type !== 'pitch') : [];
}

export function parseRestyleForm(
  form: RestyleForm,
  passages: readonly Passage[],
  unit: LengthUnit,
): { restyle: Restyle } | { errors: RestyleFormErrors } {
  const { type, floodRisk, isSump, lengthTexts } = form;
  if (type === 'water' && isSump === null) {
    return { errors: { sump: SUMP_ANSWER_REQUIRED, lengths: {} } };
  }
  const pitchLengthsM: Record<string, number> = {};
  const lengthErrors: Record<string, string> = {};
  for (const { id } of getNewPitches(form, passages)) {
    const length = parseLength(lengthTexts[id] ?? '', unit);
    if ('error' in length) {
      lengthErrors[id] = length.error;
    } else {
      pitchLengthsM[id] = length.lengthM;
    }
  }
  return Object.keys(lengthErrors).length > 0
    ? { errors: { lengths: lengthErrors } }
    : { restyle: { type, floodRisk, isSump: isSump === true, pitchLengthsM } };
}
