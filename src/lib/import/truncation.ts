import type { SurveyFormat } from './fileFormat';

export interface ByteReader {
  sizeBytes: number;
  /** Returns one character per byte. The range must be inside the file, and not empty. */
  readBytes(offset: number, byteCount: number): Promise<string>;
}

export const SEARCH_CHUNK_BYTE_COUNT = 65_536;

const PNG_END_CHUNK = '\0\0\0\0IEND';
const JPEG_START_OF_SCAN = '\xFF\xDA';
const JPEG_END_OF_IMAGE = '\xFF\xD9';
const JPEG_MARKER_BYTE_COUNT = 2;
/** A marker and a 16-bit length, which counts itself and the payload. */
const JPEG_SEGMENT_HEADER_BYTE_COUNT = 4;
const RIFF_HEADER_BYTE_COUNT = 8;

function createDataView(bytes: string): DataView {
  return new DataView(Uint8Array.from(bytes, byte => byte.charCodeAt(0)).buffer);
}

/** Searches backwards, because `marker` ends most files. Some phones append a video after it. */
async function containsMarker(
  file: ByteReader,
  marker: string,
  minOffset: number,
): Promise<boolean> {
  // Chunks overlap, so that a marker on a boundary is found.
  const strideBytes = SEARCH_CHUNK_BYTE_COUNT - marker.length;
  for (let end = file.sizeBytes; end > minOffset; end -= strideBytes) {
    const start = Math.max(minOffset, end - SEARCH_CHUNK_BYTE_COUNT);
    if ((await file.readBytes(start, end - start)).includes(marker)) {
      return true;
    }
  }
  return false;
}

/** Skips the metadata segments, because an EXIF thumbnail has an end marker of its own. */
async function findJpegScanOffset(file: ByteReader): Promise<number> {
  let offset = JPEG_MARKER_BYTE_COUNT;
  while (offset + JPEG_SEGMENT_HEADER_BYTE_COUNT <= file.sizeBytes) {
    const header = await file.readBytes(offset, JPEG_SEGMENT_HEADER_BYTE_COUNT);
    // Decoders tolerate padding between segments. The search then starts at the padding.
    const isPadding = header[0] !== '\xFF' || header[1] === '\xFF';
    if (isPadding || header.startsWith(JPEG_START_OF_SCAN)) {
      break;
    }
    offset += JPEG_MARKER_BYTE_COUNT + createDataView(header).getUint16(JPEG_MARKER_BYTE_COUNT);
  }
  return offset;
}

/**
 * Phones decode an incomplete image without an error and leave the rest blank, which would pass for
 * paper. An incomplete HEIC or PDF is left to its decoder.
 */
export async function isTruncated(format: SurveyFormat, file: ByteReader): Promise<boolean> {
  switch (format) {
    case 'jpeg':
      return !(await containsMarker(file, JPEG_END_OF_IMAGE, await findJpegScanOffset(file)));
    case 'png':
      return !(await containsMarker(file, PNG_END_CHUNK, 0));
    case 'webp': {
      const header = createDataView(await file.readBytes(0, RIFF_HEADER_BYTE_COUNT));
      return file.sizeBytes < RIFF_HEADER_BYTE_COUNT + header.getUint32(4, true);
    }
    case 'heic':
    case 'pdf':
      return false;
  }
}
