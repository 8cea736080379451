import { readCaveSummary } from '../../src/storage/caveRepository';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeFile } from '../fakes/FakeImageService';
import { enterText, pressControl, renderApp } from './renderApp';

export const PHOTO: FakeFile = { format: 'jpeg', width: 6000, height: 4000 };

/** Launches an empty app and opens Import Survey. */
export async function openImportScreen(services = createFakeServices()) {
  const app = await renderApp({}, services);
  await pressControl('Import survey');
  return app;
}

/** Launches an empty app and chooses `pick` in Import Survey. */
export async function pickSurvey(
  pick: FakeFile | Error | null,
  source: 'Files' | 'Photo library' = 'Files',
  services = createFakeServices(),
) {
  services.images.nextPick = pick;
  const app = await openImportScreen(services);
  await pressControl(source);
  return app;
}

export async function saveCaveAs(name: string) {
  enterText('Cave name', name);
  await pressControl('Save cave');
}

/** Returns the stored record of the cave that the current screen shows, and its image. */
export async function readOpenCave({
  services,
  navigationRef,
}: Awaited<ReturnType<typeof renderApp>>) {
  const { caveId } = navigationRef.getCurrentRoute()?.params as { caveId: string };
  const { cave } = await readCaveSummary(services.keyValueStore, caveId);
  return { cave, image: services.fileStore.documents.get(cave.imageUri) as FakeFile };
}
