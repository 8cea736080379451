import type { PixelFormat } from 'react-native-nitro-image';

/** About 20 ms of work on Hermes. */
const CHUNK_BYTE_COUNT = 4 * 256 * 1024;
const OPAQUE = 255;

function reorderChannels(chunk: Uint8Array, pixelFormat: PixelFormat): void {
  const [redOffset, greenOffset, blueOffset] = ['R', 'G', 'B'].map(channel =>
    pixelFormat.indexOf(channel),
  );
  for (let index = 0; index < chunk.length; index += 4) {
    const red = chunk[index + redOffset];
    const green = chunk[index + greenOffset];
    const blue = chunk[index + blueOffset];
    chunk[index] = red;
    chunk[index + 1] = green;
    chunk[index + 2] = blue;
    chunk[index + 3] = OPAQUE;
  }
}

/** Reorders opaque pixels to RGBA in place, yielding to the UI between chunks. */
export async function convertToRgba(data: Uint8Array, pixelFormat: PixelFormat): Promise<void> {
  if (pixelFormat === 'RGBA') {
    return;
  }
  if (pixelFormat.length !== 4) {
    throw new Error(`pixelFormat ${pixelFormat} does not have four channels`);
  }
  for (let start = 0; start < data.length; start += CHUNK_BYTE_COUNT) {
    reorderChannels(data.subarray(start, start + CHUNK_BYTE_COUNT), pixelFormat);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
}
