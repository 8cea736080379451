import type { OutputFormat } from '../lib/import/fileFormat';
import type { Rect, RotationDeg } from '../lib/import/sizes';
import type { ByteReader } from '../lib/import/truncation';
import type { Size } from '../lib/map/types';

/** Row-major pixels, four bytes each in RGBA order, composited on white. */
export interface PixelBuffer {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** The app's own temporary copy of what the user chose, never the original. */
export interface PickedFile {
  uri: string;
  /** Null when the source has no meaningful name, as with a photo. */
  name: string | null;
}

/** The size is that of the upright image, after its EXIF orientation. */
export interface ImageFile extends Size {
  uri: string;
}

export interface ImageTransform {
  /** In pixels of the input, before rotation. */
  crop: Rect;
  rotationDeg: RotationDeg;
}

/** Every ImageFile returned is a new temporary file, upright and without EXIF. */
export interface ImageService {
  /** Resolves to null if the user cancels. May reject with an ImportError. */
  pickFromLibrary(): Promise<PickedFile | null>;
  /** Resolves to null if the user cancels. May reject with an ImportError. */
  pickFromFiles(): Promise<PickedFile | null>;
  openByteReader(uri: string): Promise<ByteReader>;
  /** Returns the upright size without decoding the pixels. */
  readImageSize(uri: string): Promise<Size>;
  /** Scales down to at most `maxEdgePx` on each edge. Never enlarges. PNG keeps transparency. */
  resizeImage(image: ImageFile, maxEdgePx: number, format: OutputFormat): Promise<ImageFile>;
  /** Crops, rotates and composites on white. `image` must have no EXIF orientation. */
  transformImage(
    image: ImageFile,
    transform: ImageTransform,
    format: OutputFormat,
  ): Promise<ImageFile>;
  /** Rejects with ImportError `passwordProtected` if the PDF needs a password. */
  readPdfPageCount(uri: string): Promise<number>;
  /** Renders a page on white, as a PNG of at most `maxEdgePx` on each edge. */
  renderPdfPage(uri: string, pageIndex: number, maxEdgePx: number): Promise<ImageFile>;
  /** Deletes every temporary file of this service and of the camera, from any launch. */
  deleteTemporaryFiles(): Promise<void>;
  /** Decodes a stored survey image natively, scaled down to at most `maxEdgePx` on each edge. */
  readPixels(uri: string, maxEdgePx: number): Promise<PixelBuffer>;
}
