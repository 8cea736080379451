export type SurveyFormat = 'jpeg' | 'png' | 'webp' | 'heic' | 'pdf';

/** The formats that both platforms can encode. */
export type OutputFormat = 'jpeg' | 'png';

/** From 0 to 100. */
export const JPEG_QUALITY = 92;

/** A PDF's signature may start anywhere in its first 1024 bytes. */
export const FILE_HEAD_BYTE_COUNT = 1024;

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];

/** Identifies a file by its signature. `head` holds its first bytes, one per character. */
export function detectSurveyFormat(head: string): SurveyFormat | null {
  if (head.startsWith('\xFF\xD8\xFF')) {
    return 'jpeg';
  }
  if (head.startsWith('\x89PNG')) {
    return 'png';
  }
  if (head.startsWith('RIFF') && head.startsWith('WEBP', 8)) {
    return 'webp';
  }
  if (HEIC_BRANDS.some(brand => head.startsWith(`ftyp${brand}`, 4))) {
    return 'heic';
  }
  return head.includes('%PDF-') ? 'pdf' : null;
}

/** JPEG would turn transparency black, so only a JPEG may stay one before it is flattened. */
export function getIntermediateFormat(format: SurveyFormat): OutputFormat {
  return format === 'jpeg' ? 'jpeg' : 'png';
}

/** Line drawings stay lossless. The other formats usually hold photos or scans. */
export function getStoredFormat(format: SurveyFormat): OutputFormat {
  return format === 'png' || format === 'pdf' ? 'png' : 'jpeg';
}
