/** Row-major pixels, four bytes each in RGBA order, composited on white. */
export interface PixelBuffer {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

export interface ImageService {
  /** Decodes a stored survey image natively, scaled down to at most `maxEdgePx` on each edge. */
  readPixels(uri: string, maxEdgePx: number): Promise<PixelBuffer>;
}
