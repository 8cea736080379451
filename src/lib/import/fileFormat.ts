export type SurveyFormat = 'jpeg' | 'png' | 'webp' | 'heic' | 'pdf';

/** The formats that both platforms can encode. */
export type OutputFormat = 'jpeg' | 'png';

/** From 0 to 100. */
export const JPEG_QUALITY = 92;

/** A PDF's signature may start anywhere in its first 1024 bytes. */
export const FILE_HEAD_BYTE_COUNT = 1024;

/** Enough to find the end of a PNG before the metadata that some phones append. */
export const FILE_TAIL_BYTE_COUNT = 65_536;

/** `head` and `tail` hold one byte per character. */
export interface FileInfo {
  sizeBytes: number;
  head: string;
  tail: string;
}

const RIFF_HEADER_BYTE_COUNT = 8;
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

/**
 * Android decodes an incomplete PNG or WebP without an error and leaves the rest transparent, which
 * would pass for blank paper. A JPEG may be followed by any data, so its end cannot be checked.
 */
export function isTruncated(format: SurveyFormat, { sizeBytes, head, tail }: FileInfo): boolean {
  if (format === 'webp') {
    const lengthBytes = Uint8Array.from([4, 5, 6, 7], index => head.charCodeAt(index));
    const payloadBytes = new DataView(lengthBytes.buffer).getUint32(0, true);
    return sizeBytes < RIFF_HEADER_BYTE_COUNT + payloadBytes;
  }
  return format === 'png' && !tail.includes('\0\0\0\0IEND');
}

/** JPEG would turn transparency black, so only a JPEG may stay one before it is flattened. */
export function getIntermediateFormat(format: SurveyFormat): OutputFormat {
  return format === 'jpeg' ? 'jpeg' : 'png';
}

/** Line drawings stay lossless. The other formats usually hold photos or scans. */
export function getStoredFormat(format: SurveyFormat): OutputFormat {
  return format === 'png' || format === 'pdf' ? 'png' : 'jpeg';
}
