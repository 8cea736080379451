import { parseName } from '../cave/parseText';

/** Names that cameras and scanners generate, such as "IMG_2041" and "20270111_093012". */
const GENERATED_NAME_PATTERN =
  /^(img|image|dsc[nf]?|pxl|photo|scan|screenshot|document)?[\d\s.]*$/i;

/** Derives a cave name from `fileName`, or returns '' if that says nothing about the cave. */
export function suggestCaveName(fileName: string | null): string {
  const words = (fileName ?? '').replace(/\.\w{3,4}$/, '').replace(/[-_\s]+/g, ' ');
  const parsed = parseName(words);
  if ('error' in parsed || GENERATED_NAME_PATTERN.test(parsed.text)) {
    return '';
  }
  return parsed.text.replace(/(^| )\S/g, initial => initial.toUpperCase());
}
