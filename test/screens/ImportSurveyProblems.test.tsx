import { screen } from '@testing-library/react-native';
import { ImportError } from '../../src/lib/import/ImportError';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeFile } from '../fakes/FakeImageService';
import { openImportScreen, PHOTO, pickSurvey, saveCaveAs } from '../support/importFlow';
import { pressControl } from '../support/renderApp';

jest.useFakeTimers();

const DISK_FULL_MESSAGE = 'Not enough space to save image';

describe('a file that cannot be imported', () => {
  test.each<[string, FakeFile | Error]>([
    ['That file is empty', { ...PHOTO, sizeBytes: 0 }],
    ['That file is too large', { ...PHOTO, sizeBytes: 200_000_001 }],
    ['That image is too large', { ...PHOTO, width: 20_000, height: 10_001 }],
    ['That file is damaged', { ...PHOTO, isCorrupt: true }],
    ['That file is damaged', { ...PHOTO, width: 0, height: 0 }],
    ['That file is damaged', { ...PHOTO, format: 'pdf', isCorrupt: true }],
    ['That file is damaged', { ...PHOTO, format: 'png', isTruncated: true }],
    ['That file is damaged', { ...PHOTO, isTruncated: true }],
    ['That PDF is password-protected', { ...PHOTO, format: 'pdf', isLocked: true }],
    ['Karstway can’t open that kind of file', { ...PHOTO, format: 'text' }],
    ['That file couldn’t be opened', new Error('The provider is offline')],
  ])('gets "%s" and leaves no temporary file (%#)', async (message, pick) => {
    const { services } = await pickSurvey(pick);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.fileStore.temporaryFiles.size).toBe(0);
  });

  test('does not include one at exactly the limits', async () => {
    await pickSurvey({ ...PHOTO, width: 20_000, height: 10_000, sizeBytes: 200_000_000 });

    expect(screen.getByLabelText('Cave name')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  test.each([
    ['fails the copy', 0],
    ['may have truncated the copy', 4096],
  ])('is named when it %s', async (_, freeSpaceBytes) => {
    const services = createFakeServices();
    services.fileStore.freeSpaceBytes = freeSpaceBytes;
    await pickSurvey(PHOTO, 'Files', services);

    expect(screen.getByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
    expect(services.fileStore.temporaryFiles.size).toBe(0);
  });

  test.each<[string, (services: FakeServices) => void]>([
    ['scaling', ({ fileStore }) => (fileStore.freeSpaceBytes = 0)],
    ['a write that reports no error', ({ fileStore }) => (fileStore.freeSpaceBytes = 4096)],
    ['moving the image', ({ fileStore }) => (fileStore.isDiskFull = true)],
    [
      'moving the thumbnail',
      ({ fileStore }) => {
        const moveToDocuments = fileStore.moveToDocuments.bind(fileStore);
        fileStore.moveToDocuments = async (uri, relativePath) => {
          await moveToDocuments(uri, relativePath);
          fileStore.isDiskFull = true;
        };
      },
    ],
    ['writing the record', ({ keyValueStore }) => (keyValueStore.isDiskFull = true)],
  ])('during %s leaves no partial cave or stray file', async (_, fillDisk) => {
    const { services } = await pickSurvey(PHOTO);
    const urisBeforeSave = [...services.fileStore.temporaryFiles.keys()];
    fillDisk(services);
    await saveCaveAs('Otter Sink');

    expect(screen.getByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
    expect(await services.fileStore.listFiles()).toEqual([]);
    expect([...services.fileStore.temporaryFiles.keys()]).toEqual(urisBeforeSave);
  });

  test('keeps the form, so the save succeeds once there is space', async () => {
    const app = await pickSurvey(PHOTO);
    app.services.keyValueStore.isDiskFull = true;
    await saveCaveAs('Otter Sink');
    app.services.keyValueStore.isDiskFull = false;
    await pressControl('Save cave');

    expect(app.getScreenName()).toBe('Calibrate');
  });

  test('is not blamed for another failed save', async () => {
    const { services } = await pickSurvey(PHOTO);
    services.keyValueStore.failWrites = true;
    await saveCaveAs('Otter Sink');

    expect(screen.getByText('The survey couldn’t be saved')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  test('for the camera is explained, with a button to the system settings', async () => {
    const { services } = await openImportScreen();
    services.camera.permission = 'denied';
    await pressControl('Camera');
    await pressControl('Open settings');

    expect(screen.getByText(/needs the camera to photograph/)).toBeOnTheScreen();
    expect(services.system.openAppSettingsCount).toBe(1);
  });

  test('for the photo library is explained', async () => {
    await pickSurvey(new ImportError('libraryDenied', 'Denied'), 'Photo library');

    expect(screen.getByText(/needs your photo library/)).toBeOnTheScreen();
  });
});

test('a phone without a camera offers the other sources', async () => {
  const { services } = await openImportScreen();
  services.camera.hasCamera = false;
  await pressControl('Camera');

  expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Files')).toBeOnTheScreen();
});
