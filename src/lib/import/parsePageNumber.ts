import { parseNumber } from '../units';

/** Parses a page number, which counts from 1, into its index. */
export function parsePageNumber(
  text: string,
  pageCount: number,
): { pageIndex: number } | { error: string } {
  const parsed = parseNumber(text);
  if (
    'error' in parsed ||
    !Number.isInteger(parsed.value) ||
    parsed.value < 1 ||
    parsed.value > pageCount
  ) {
    return { error: `Enter a page from 1 to ${pageCount}.` };
  }
  return { pageIndex: parsed.value - 1 };
}
