import type { Cave } from '../../lib/cave/types';
import { createId } from '../../lib/createId';
import { getIntermediateFormat, getStoredFormat } from '../../lib/import/fileFormat';
import type { Framing } from '../../lib/import/framing';
import { THUMBNAIL_EDGE_PX } from '../../lib/import/limits';
import { computeCropRect, computeWorkingEdgePx } from '../../lib/import/renderPlan';
import { SURVEY_DIRECTORY } from '../fileStore';
import type { ImageFile } from '../images';
import { assertFreeSpace, runImportStep } from './importErrors';
import type { ImportServices, Survey } from './openSurvey';

/** In the order that they run. */
export const SAVE_STEPS = ['scaling', 'cropping', 'storing'] as const;
export type SaveStep = (typeof SAVE_STEPS)[number];

const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };

export interface SaveRequest {
  survey: Survey;
  framing: Framing;
  caveName: string;
  createCave(cave: Cave): Promise<void>;
  onStep(step: SaveStep): void;
}

/** Returns the stored image and its thumbnail. Appends every file it writes to `temporaryUris`. */
async function renderImages(
  { images, fileStore }: ImportServices,
  { survey, framing, onStep }: SaveRequest,
  temporaryUris: string[],
): Promise<{ image: ImageFile; thumbnail: ImageFile }> {
  async function trackFile(pendingFile: Promise<ImageFile>): Promise<ImageFile> {
    const imageFile = await pendingFile;
    temporaryUris.push(imageFile.uri);
    await assertFreeSpace(fileStore);
    return imageFile;
  }

  const { file, format, pageIndex, size } = survey;
  onStep('scaling');
  const edgePx = computeWorkingEdgePx(size, framing);
  const scaled = await trackFile(
    format === 'pdf'
      ? images.renderPdfPage(file.uri, pageIndex, edgePx)
      : images.resizeImage({ uri: file.uri, ...size }, edgePx, getIntermediateFormat(format)),
  );

  onStep('cropping');
  const transform = { crop: computeCropRect(scaled, framing), rotationDeg: framing.rotationDeg };
  const image = await trackFile(images.transformImage(scaled, transform, getStoredFormat(format)));

  onStep('storing');
  const thumbnail = await trackFile(images.resizeImage(image, THUMBNAIL_EDGE_PX, 'jpeg'));
  return { image, thumbnail };
}

/**
 * Stores the survey's image and creates its uncalibrated cave. On failure it rejects with an
 * ImportError and removes what it wrote. It keeps `survey`, so the save can be tried again.
 */
export async function saveSurvey(services: ImportServices, request: SaveRequest): Promise<Cave> {
  const { fileStore } = services;
  const id = createId();
  const extension = FILE_EXTENSIONS[getStoredFormat(request.survey.format)];
  const imageUri = `${SURVEY_DIRECTORY}/${id}.${extension}`;
  const thumbnailUri = `${SURVEY_DIRECTORY}/${id}-thumbnail.jpg`;
  const temporaryUris: string[] = [];

  try {
    return await runImportStep(fileStore, 'saveFailed', async () => {
      const { image, thumbnail } = await renderImages(services, request, temporaryUris);
      await fileStore.moveToDocuments(image.uri, imageUri);
      await fileStore.moveToDocuments(thumbnail.uri, thumbnailUri);
      const now = new Date().toISOString();
      const cave: Cave = {
        id,
        name: request.caveName,
        imageUri,
        thumbnailUri,
        imageWidth: image.width,
        imageHeight: image.height,
        metresPerPixel: null,
        northOffsetDeg: 0,
        declinationDeg: 0,
        createdAt: now,
        updatedAt: now,
      };
      await request.createCave(cave);
      return cave;
    });
  } catch (error) {
    // A failed deletion must not hide `error`. The next launch removes unreferenced files.
    await Promise.allSettled([
      fileStore.deleteFile(imageUri),
      fileStore.deleteFile(thumbnailUri),
      ...temporaryUris.map(uri => fileStore.deleteTemporaryFile(uri)),
    ]);
    throw error;
  }
}
