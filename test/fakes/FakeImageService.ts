import type { OutputFormat, SurveyFormat } from '../../src/lib/import/fileFormat';
import { ImportError } from '../../src/lib/import/ImportError';
import { reduceSize, rotateSize, scaleToLongEdge } from '../../src/lib/import/sizes';
import type { ByteReader } from '../../src/lib/import/truncation';
import type { Size } from '../../src/lib/map/types';
import type {
  ImageFile,
  ImageService,
  ImageTransform,
  PickedFile,
  PixelBuffer,
} from '../../src/services/images';
import type { FakeFileStore } from './FakeFileStore';

/** Describes a file instead of holding its bytes. The size of a PDF is that of its pages. */
export interface FakeFile extends Size {
  format: SurveyFormat | 'text';
  name?: string;
  sizeBytes?: number;
  isCorrupt?: boolean;
  /** Applies to a PNG or a JPEG, which still decodes, as on Android. */
  isTruncated?: boolean;
  isLocked?: boolean;
  pageCount?: number;
  /** On a rendered image: the PDF page and the transform that produced it. */
  pageIndex?: number;
  transform?: ImageTransform;
}

const SIGNATURES: Record<FakeFile['format'], string> = {
  jpeg: '\xFF\xD8\xFF\xDA',
  png: '\x89PNG\r\n',
  webp: 'RIFF\0\0\0\0WEBP',
  heic: '\0\0\0\x18ftypheic',
  pdf: '%PDF-1.7',
  text: 'Trip report',
};

/** The ends of a PNG and of a JPEG. */
const END_MARKERS = '\0\0\0\0IEND\xFF\xD9';

export function createByteReader(bytes: string): ByteReader {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

export class FakeImageService implements ImageService {
  /** What the user does in the next picker: chooses a file, cancels (null) or meets an error. */
  nextPick: FakeFile | Error | null = null;
  /** What `readPixels` resolves to. When null, it resolves to a white image. */
  pixels: PixelBuffer | null = null;
  private readonly fileStore: FakeFileStore;
  private writeCount = 0;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  /** Like a native library, fails on a full disk with an error that has no code. */
  writeTemporaryFile(file: FakeFile): ImageFile {
    if (this.fileStore.freeSpaceBytes === 0) {
      throw new Error('Write failed');
    }
    const uri = `file:///caches/${++this.writeCount}`;
    this.fileStore.temporaryFiles.set(uri, file);
    return { uri, width: file.width, height: file.height };
  }

  async pickFromLibrary() {
    const file = await this.pickFromFiles();
    return file && { ...file, name: null };
  }

  async pickFromFiles(): Promise<PickedFile | null> {
    const pick = this.nextPick;
    if (pick instanceof Error) {
      throw pick;
    }
    return pick && { uri: this.writeTemporaryFile(pick).uri, name: pick.name ?? null };
  }

  async openByteReader(uri: string) {
    const { format, isTruncated, ...file } = this.readFile(uri);
    const bytes = SIGNATURES[format] + (isTruncated ? '' : END_MARKERS);
    return { ...createByteReader(bytes), sizeBytes: file.sizeBytes ?? bytes.length };
  }

  async readImageSize(uri: string) {
    const { width, height } = this.readFile(uri);
    return { width, height };
  }

  async resizeImage({ uri }: ImageFile, maxEdgePx: number, format: OutputFormat) {
    const file = this.decodeFile(uri);
    return this.writeTemporaryFile({ ...file, ...reduceSize(file, maxEdgePx), format });
  }

  async transformImage({ uri }: ImageFile, transform: ImageTransform, format: OutputFormat) {
    const size = rotateSize(transform.crop, transform.rotationDeg);
    return this.writeTemporaryFile({ ...this.decodeFile(uri), ...size, format, transform });
  }

  async readPdfPageCount(uri: string) {
    return this.decodeFile(uri).pageCount ?? 1;
  }

  async renderPdfPage(uri: string, pageIndex: number, maxEdgePx: number) {
    const size = scaleToLongEdge(this.decodeFile(uri), maxEdgePx);
    return this.writeTemporaryFile({ ...size, format: 'png', pageIndex });
  }

  async deleteTemporaryFiles() {
    this.fileStore.temporaryFiles.clear();
  }

  async readPixels(uri: string, maxEdgePx: number): Promise<PixelBuffer> {
    const { width, height } = reduceSize(this.decodeFile(uri), maxEdgePx);
    return this.pixels ?? { width, height, data: new Uint8Array(width * height * 4).fill(255) };
  }

  private readFile(uri: string) {
    const { temporaryFiles, documents, documentsUri } = this.fileStore;
    const file = temporaryFiles.get(uri) ?? documents.get(uri.replace(`${documentsUri}/`, ''));
    if (!file) {
      throw new Error(`${uri} does not exist`);
    }
    return file as FakeFile;
  }

  private decodeFile(uri: string) {
    const file = this.readFile(uri);
    if (file.isLocked) {
      throw new ImportError('passwordProtected', `${uri} needs a password`);
    }
    if (file.isCorrupt) {
      throw new Error(`Cannot decode ${uri}`);
    }
    return file;
  }
}
