export type ParsedNumber = { value: number } | { error: string };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** One separator followed by exactly three digits marks thousands or decimals, by country. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+\.\d+$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;

/** Folds full-width digits, no-break spaces and typographic signs to their ASCII forms. */
export function normalizeNumericText(text: string): string {
  return text.normalize('NFKC').replace(/[−–]/g, '-').replace(/[′’]/g, "'").trim().toLowerCase();
}

function removeDigitGrouping(digits: string): string {
  if (SPACE_GROUPED_PATTERN.test(digits)) {
    return digits.replace(/ /g, '');
  }
  if (COMMA_GROUPED_PATTERN.test(digits)) {
    return digits.replace(/,/g, '');
  }
  return POINT_GROUPED_PATTERN.test(digits) ? digits.replace(/\./g, '') : digits;
}

/** Parses a signed decimal number whose decimal separator is a point or a comma. */
export function parseNumber(text: string): ParsedNumber {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') {
    return { error: 'Enter a number.' };
  }
  const digits = removeDigitGrouping(normalizedText.replace(/^[+-]\s*/, ''));
  const ambiguousMatch = AMBIGUOUS_PATTERN.exec(digits);
  if (ambiguousMatch) {
    const [, leadingDigits, trailingDigits] = ambiguousMatch;
    const asThousands = leadingDigits + trailingDigits;
    const asDecimal = Number(`${leadingDigits}.${trailingDigits}`);
    const roundedDecimal = Number(asDecimal.toFixed(2));
    return {
      error: `“${digits}” could mean ${asThousands} or ${asDecimal}. Type ${asThousands} or ${roundedDecimal}.`,
    };
  }
  if (!DECIMAL_PATTERN.test(digits)) {
    return { error: `“${text.trim()}” is not a number. Use digits, like 12.5.` };
  }
  const magnitude = Number(digits.replace(',', '.'));
  return { value: normalizedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude };
}
