import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { CropHandle } from '../../src/lib/import/framing';
import type { FakeFile } from '../fakes/FakeImageService';
import {
  openImportScreen,
  PHOTO,
  pickSurvey,
  readOpenCave,
  saveCaveAs,
} from '../support/importFlow';
import { enterText, pressControl } from '../support/renderApp';

jest.useFakeTimers();

const PDF: FakeFile = { format: 'pdf', width: 842, height: 595, pageCount: 12 };

/** At this size the editor shows a landscape image 600 dp wide. */
function layOutCropEditor() {
  const layout = { x: 0, y: 0, width: 656, height: 456 };
  fireEvent(screen.getByTestId('crop-editor'), 'layout', { nativeEvent: { layout } });
}

async function dragCropHandle(handle: CropHandle, translationX: number, translationY: number) {
  await act(async () => layOutCropEditor());
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`crop-${handle}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX, translationY },
      { state: State.END, translationX, translationY },
    ]);
  });
}

describe('saving', () => {
  test('leads to Calibrate, from which Back returns to the Cave List', async () => {
    const app = await pickSurvey(PHOTO);
    await saveCaveAs('Otter Sink');
    expect(app.getScreenName()).toBe('Calibrate');

    await app.pressBackButton();
    expect(app.getScreenName()).toBe('CaveList');
  });

  test('leaves the image and its thumbnail, and no temporary file', async () => {
    const app = await pickSurvey(PHOTO);
    await saveCaveAs('Otter Sink');

    const { cave } = await readOpenCave(app);
    expect(await app.services.fileStore.listFiles()).toEqual([cave.imageUri, cave.thumbnailUri]);
    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });

  test('does not enlarge an 800×600 image', async () => {
    const app = await pickSurvey({ format: 'png', width: 800, height: 600 });
    await saveCaveAs('Otter Sink');

    expect((await readOpenCave(app)).image).toMatchObject({ width: 800, height: 600 });
  });

  test('creates one cave for a double press', async () => {
    const { services } = await pickSurvey(PHOTO);
    enterText('Cave name', 'Otter Sink');
    const saveButton = screen.getByLabelText('Save cave');
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(services.fileStore.documents.size).toBe(2);
  });

  test('shows progress and ignores Back until it ends', async () => {
    const app = await pickSurvey(PHOTO);
    app.services.images.transformImage = () => new Promise(() => {});
    await saveCaveAs('Otter Sink');
    await app.pressBackButton();

    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
    expect(screen.queryByText('Discard this survey?')).toBeNull();
  });
});

describe('the cave name', () => {
  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters. This has 61.'],
  ])('"%s" is refused', async (name, message) => {
    const app = await pickSurvey(PHOTO);
    await saveCaveAs(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.getScreenName()).toBe('ImportSurvey');
  });

  test('is suggested from the file name', async () => {
    await pickSurvey({ ...PHOTO, name: 'otter-sink.jpg' });

    expect(screen.getByLabelText('Cave name')).toHaveDisplayValue('Otter Sink');
  });
});

describe('framing', () => {
  test('Rotate turns the stored image by 90°', async () => {
    const app = await pickSurvey(PHOTO);
    await pressControl('Rotate');
    await saveCaveAs('Otter Sink');

    const { cave } = await readOpenCave(app);
    expect(cave).toMatchObject({ imageWidth: 2731, imageHeight: 4096 });
  });

  test('a crop is taken before the reduction, so it keeps the full detail', async () => {
    const app = await pickSurvey({ ...PHOTO, width: 8000, height: 4000 });
    await dragCropHandle('topLeft', 300, 150);
    await saveCaveAs('Otter Sink');

    const { image } = await readOpenCave(app);
    expect(image.transform?.crop).toEqual({ x: 4000, y: 2000, width: 4000, height: 2000 });
  });

  test('Reset crop restores the whole image', async () => {
    const app = await pickSurvey(PHOTO);
    await dragCropHandle('topLeft', 300, 200);
    await pressControl('Reset crop');
    await saveCaveAs('Otter Sink');

    expect((await readOpenCave(app)).image).toMatchObject({ width: 4096, height: 2731 });
  });

  test('a screen reader can move a corner inwards', async () => {
    await pickSurvey(PHOTO);
    layOutCropEditor();
    fireEvent(screen.getByLabelText('Bottom right corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('Reset crop')).toBeEnabled();
  });
});

describe('a PDF', () => {
  test('is stored at the page stepped to', async () => {
    const app = await pickSurvey(PDF);
    await pressControl('Next page');
    await saveCaveAs('Otter Sink');

    expect((await readOpenCave(app)).image).toMatchObject({ pageIndex: 1, width: 4096 });
  });

  test('goes to a typed page', async () => {
    await pickSurvey(PDF);
    await pressControl('Page 1 of 12');
    enterText('Page number', '12');
    await pressControl('Show page');

    expect(screen.getByText('Page 12 of 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next page')).toBeDisabled();
  });

  test('keeps its current page when the next one is damaged', async () => {
    const { services } = await pickSurvey(PDF);
    services.images.renderPdfPage = () => Promise.reject(new Error('Could not load page 1'));
    await pressControl('Next page');

    expect(screen.getByText('That file is damaged')).toBeOnTheScreen();
    expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('takes the survey photo', async () => {
    const app = await openImportScreen();
    await pressControl('Camera');
    await pressControl('Take photo');
    await saveCaveAs('Otter Sink');

    expect((await readOpenCave(app)).image).toMatchObject({ width: 3024, height: 4032 });
  });

  test('stops in the background', async () => {
    const { services } = await openImportScreen();
    await pressControl('Camera');
    act(() => services.system.setForeground(false));

    expect(screen.getByTestId('inactive-camera')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('a cancelled picker returns to the sources without a message', async () => {
    await pickSurvey(null);

    expect(screen.getByLabelText('Files')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Back from an untouched survey deletes its temporary files', async () => {
    const app = await pickSurvey(PHOTO);
    await app.pressBackButton();

    expect(screen.getByLabelText('Files')).toBeOnTheScreen();
    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });

  test('Back asks before it discards a typed name', async () => {
    const app = await pickSurvey(PHOTO);
    enterText('Cave name', 'Otter Sink');
    await app.pressBackButton();
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Cave name')).toHaveDisplayValue('Otter Sink');
  });

  test('a file that arrives after Back is deleted and not shown', async () => {
    const app = await openImportScreen();
    const { images, fileStore } = app.services;
    let finishPick = () => {};
    images.pickFromFiles = () =>
      new Promise(resolve => {
        finishPick = () => resolve({ uri: images.writeTemporaryFile(PHOTO).uri, name: null });
      });
    await pressControl('Files');
    await app.pressBackButton();
    await act(async () => finishPick());

    expect(screen.queryByLabelText('Cave name')).toBeNull();
    expect(fileStore.temporaryFiles.size).toBe(0);
  });
});
