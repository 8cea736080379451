import type { Cave } from '../lib/cave/types';
import { getWorkingEdgePx, prepareSurvey, type PreparedSurvey } from '../lib/tracing';
import type { Services } from '.';

export type SurveySource = Pick<Cave, 'imageUri' | 'imageWidth' | 'imageHeight' | 'metresPerPixel'>;

interface CacheEntry {
  key: string;
  controller: AbortController;
  survey: Promise<PreparedSurvey>;
}

/** Holds one prepared survey, which takes seconds to compute, for the screens that retain it. */
export class SurveyCache {
  private readonly services: Pick<Services, 'fileStore' | 'images'>;
  private readonly progressListeners = new Set<(fraction: number) => void>();
  private entry: CacheEntry | null = null;
  private retainCount = 0;

  constructor(services: Pick<Services, 'fileStore' | 'images'>) {
    this.services = services;
  }

  /** Returns the release function. The last release cancels preparation and frees the survey. */
  retain(): () => void {
    this.retainCount += 1;
    return () => {
      this.retainCount -= 1;
      if (this.retainCount === 0) {
        this.clearEntry();
      }
    };
  }

  /** Concurrent calls share one preparation. A failure is not cached. */
  async getSurvey(
    source: SurveySource,
    onProgress: (fraction: number) => void,
  ): Promise<PreparedSurvey> {
    const key = `${source.imageUri}:${source.metresPerPixel}`;
    if (this.entry?.key !== key) {
      this.clearEntry();
      const controller = new AbortController();
      this.entry = { key, controller, survey: this.loadSurvey(source, controller.signal) };
    }
    const { entry } = this;
    this.progressListeners.add(onProgress);
    try {
      return await entry.survey;
    } catch (error) {
      if (this.entry === entry) {
        this.clearEntry();
      }
      throw error;
    } finally {
      this.progressListeners.delete(onProgress);
    }
  }

  private async loadSurvey(source: SurveySource, signal: AbortSignal): Promise<PreparedSurvey> {
    const { imageUri, imageWidth, imageHeight, metresPerPixel } = source;
    const pixels = await this.services.images.readPixels(
      this.services.fileStore.resolveUri(imageUri),
      getWorkingEdgePx(imageWidth, imageHeight),
    );
    return prepareSurvey(
      { pixels, imageWidth, imageHeight, metresPerPixel },
      {
        signal,
        onProgress: fraction => this.progressListeners.forEach(notify => notify(fraction)),
      },
    );
  }

  private clearEntry(): void {
    this.entry?.controller.abort();
    this.entry = null;
  }
}
