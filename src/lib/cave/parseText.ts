import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

export type ParsedText = { text: string } | { error: string };

function joinLines(input: string): string {
  return input.replace(/\s*[\n\r\t\u2028\u2029]\s*/g, ' ').trim();
}

function checkLength(text: string, maxLength: number): ParsedText {
  // Array.from counts code points, so an emoji counts once.
  const length = Array.from(text.normalize('NFC')).length;
  return length > maxLength
    ? { error: `Use at most ${maxLength} characters. This has ${length}.` }
    : { text };
}

/** Parses the required, single-line name of a cave or a route. */
export function parseName(input: string): ParsedText {
  const text = joinLines(input);
  return text === '' ? { error: 'Enter a name.' } : checkLength(text, MAX_NAME_LENGTH);
}

/** Parses the optional, single-line label of a node. */
export function parseLabel(input: string): ParsedText {
  return checkLength(joinLines(input), MAX_LABEL_LENGTH);
}

/** Parses the optional note of a passage, which may span lines. */
export function parseNote(input: string): ParsedText {
  return checkLength(input.trim(), MAX_NOTE_LENGTH);
}
