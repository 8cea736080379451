import { parseNote } from '../cave/parseText';
import type { Passage, PassageType } from '../cave/types';
import { formatLengthInput, parseLength, type LengthUnit } from '../units';
import type { PassageDetails } from './passages';
import { isImpassableAsWater } from './restyle';

/** The passage sheet's unsaved input. */
export interface PassageForm extends Pick<
  Passage,
  'type' | 'floodRisk' | 'oneWay' | 'isImpassable' | 'note'
> {
  isReversed: boolean;
  /** Null until the question is answered. */
  isSump: boolean | null;
  /** Null while the length is computed from the map. */
  lengthText: string | null;
}

export type PassageFormErrors = Partial<Record<'sump' | 'length' | 'note', string>>;

export const SUMP_ANSWER_REQUIRED = 'Say whether it is a sump.';

export function createPassageForm(passage: Passage, unit: LengthUnit): PassageForm {
  const { type, floodRisk, oneWay, isImpassable, note } = passage;
  const lengthText = passage.lengthOverridden ? formatLengthInput(passage.lengthM, unit) : null;
  return {
    type,
    floodRisk,
    oneWay,
    isImpassable,
    note,
    isReversed: false,
    isSump: null,
    lengthText,
  };
}

export function isSumpQuestionAsked(form: PassageForm, passage: Passage): boolean {
  return form.type === 'water' && passage.type !== 'water';
}

export function answerSumpQuestion(
  form: PassageForm,
  passage: Passage,
  isSump: boolean,
): PassageForm {
  return { ...form, isSump, isImpassable: isImpassableAsWater(passage, isSump) };
}

/** Choosing a pitch empties a computed length. Leaving water takes back the sump answer. */
export function changeFormType(
  form: PassageForm,
  passage: Passage,
  type: PassageType,
): PassageForm {
  if (type === form.type) {
    return form;
  }
  return {
    ...form,
    type,
    isSump: null,
    isImpassable: form.isSump ? passage.isImpassable : form.isImpassable,
    lengthText: type === 'pitch' ? (form.lengthText ?? '') : form.lengthText || null,
  };
}

function parseOverride(
  { lengthText }: PassageForm,
  passage: Passage,
  unit: LengthUnit,
): { lengthM: number | null } | { error: string } {
  if (lengthText === null) {
    return { lengthM: null };
  }
  // The initial text is rounded, so parsing it would change a length that the user did not touch.
  const isUntouched = lengthText === createPassageForm(passage, unit).lengthText;
  return isUntouched ? { lengthM: passage.lengthM } : parseLength(lengthText, unit);
}

export function parsePassageForm(
  form: PassageForm,
  passage: Passage,
  unit: LengthUnit,
): { details: PassageDetails } | { errors: PassageFormErrors } {
  const length = parseOverride(form, passage, unit);
  const note = parseNote(form.note);
  const isSumpUnanswered = isSumpQuestionAsked(form, passage) && form.isSump === null;
  if ('error' in length || 'error' in note || isSumpUnanswered) {
    return {
      errors: {
        sump: isSumpUnanswered ? SUMP_ANSWER_REQUIRED : undefined,
        length: 'error' in length ? length.error : undefined,
        note: 'error' in note ? note.error : undefined,
      },
    };
  }
  const { type, floodRisk, oneWay, isImpassable } = form;
  return {
    details: {
      type,
      floodRisk,
      oneWay,
      isImpassable,
      note: note.text,
      overrideLengthM: length.lengthM,
    },
  };
}
