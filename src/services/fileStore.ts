/** The directory of survey images and thumbnails, relative to the documents directory. */
export const SURVEY_DIRECTORY = 'surveys';

/** Every `relativePath` is relative to the documents directory and inside SURVEY_DIRECTORY. */
export interface FileStore {
  /** Returns a URI that an <Image> and the image service can read. Valid for this launch only. */
  resolveUri(relativePath: string): string;
  /** Rejects with DiskFullError when there is no space. */
  moveToDocuments(temporaryUri: string, relativePath: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Returns the relative path of every file in SURVEY_DIRECTORY. */
  listFiles(): Promise<string[]>;
  getFreeSpaceBytes(): Promise<number>;
}
