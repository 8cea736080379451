import type { CaveMap } from '../src/lib/cave/types';
import { THUMBNAIL_EDGE_PX } from '../src/lib/import/limits';
import { reduceSize } from '../src/lib/import/sizes';
import type { Session } from '../src/lib/session/types';
import type { Settings } from '../src/lib/settings';
import type { KeyValueStore } from '../src/services/keyValueStore';
import { drawReduced, encodeCanvas } from './canvas';
import { drawSurvey } from './sample/drawSurvey';
import { seedStore } from './seedStore';
import { readBlob, type BrowserFileStore } from './services/fileStore';

/** The stored data that the preview starts with. */
export interface Seed {
  caveMaps: CaveMap[];
  settings?: Partial<Settings>;
  session?: Session;
  /** Survey images as data URIs, by cave id. Any other cave gets a drawing of its passages. */
  imageUris?: Record<string, string>;
  /** Written to the key-value store last and unchanged, to simulate damaged records. */
  rawEntries?: Record<string, string>;
}

const SEEDED_KEY = 'hasBeenSeeded';

export function hasBeenSeeded(): boolean {
  return localStorage.getItem(SEEDED_KEY) !== null;
}

async function writeImages(
  files: BrowserFileStore,
  caveMap: CaveMap,
  imageUri: string | undefined,
): Promise<void> {
  const image = await (imageUri ? readBlob(imageUri) : encodeCanvas(drawSurvey(caveMap), 'jpeg'));
  const bitmap = await createImageBitmap(image);
  const { canvas } = drawReduced(bitmap, reduceSize(bitmap, THUMBNAIL_EDGE_PX));
  const thumbnail = await encodeCanvas(canvas, 'jpeg');
  await files.moveToDocuments(files.writeTemporaryFile(image), caveMap.cave.imageUri);
  await files.moveToDocuments(files.writeTemporaryFile(thumbnail), caveMap.cave.thumbnailUri);
}

/** Replaces every stored record and file with those of `seed`. */
export async function applySeed(
  { imageUris = {}, rawEntries = {}, ...records }: Seed,
  store: KeyValueStore,
  files: BrowserFileStore,
): Promise<void> {
  await store.removeMany(await store.getAllKeys());
  await Promise.all((await files.listFiles()).map(relativePath => files.deleteFile(relativePath)));
  for (const caveMap of records.caveMaps) {
    await writeImages(files, caveMap, imageUris[caveMap.cave.id]);
  }
  await seedStore(store, records);
  await store.setMany(rawEntries);
  localStorage.setItem(SEEDED_KEY, 'true');
}
