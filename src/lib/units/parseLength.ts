import { MAX_LENGTH_M } from '../cave/limits';
import { convertFromMetres, convertToMetres, type LengthUnit } from './lengthUnits';
import { normalizeNumericText, parseNumber } from './parseNumber';

export type ParsedLength = { lengthM: number } | { error: string };

/** Splits the text after its last digit, and after a trailing decimal separator if present. */
const NUMBER_AND_UNIT_PATTERN = /^(.*\d[.,]?)\s*(.*)$/;

const UNIT_SPELLINGS: { pattern: RegExp; metresPerUnit: number }[] = [
  { pattern: /^(m|met(re|er)s?)\.?$/, metresPerUnit: 1 },
  { pattern: /^(ft|feet|foot|')\.?$/, metresPerUnit: convertToMetres(1, 'ft') },
  { pattern: /^cm$/, metresPerUnit: 0.01 },
  { pattern: /^km$/, metresPerUnit: 1000 },
];

/** Parses a length in (0, MAX_LENGTH_M]. A unit in `text` takes precedence over `defaultUnit`. */
export function parseLength(text: string, defaultUnit: LengthUnit): ParsedLength {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return { error: 'Enter a length.' };
  }
  const [, numberText = text, unitText = ''] = NUMBER_AND_UNIT_PATTERN.exec(normalizedText) ?? [];
  const parsed = parseNumber(numberText);
  if ('error' in parsed) {
    return parsed;
  }
  const unit = UNIT_SPELLINGS.find(({ pattern }) => pattern.test(unitText || defaultUnit));
  if (!unit) {
    return { error: `“${unitText}” is not a unit Karstway knows. Use m or ft.` };
  }
  const lengthM = parsed.value * unit.metresPerUnit;
  if (lengthM <= 0) {
    return { error: 'The length must be greater than 0.' };
  }
  if (lengthM > MAX_LENGTH_M) {
    const maxLength = Math.floor(convertFromMetres(MAX_LENGTH_M, defaultUnit));
    return { error: `The length must be at most ${maxLength} ${defaultUnit}.` };
  }
  return { lengthM };
}
