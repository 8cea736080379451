import fc from 'fast-check';

import {
  followPassage,
  getWorkingEdgePx,
  prepareSurvey,
  suggestNetwork,
  TracingCancelledError,
} from '../../../src/lib/tracing';
import { drawSurvey } from './fixtures';

describe('prepareSurvey', () => {
  it('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];

    await prepareSurvey(await drawSurvey(), { onProgress: fraction => fractions.push(fraction) });

    expect(fractions).toEqual([...new Set([...fractions, 1])].sort());
  });

  it('rejects when its signal is aborted', async () => {
    const controller = new AbortController();
    const result = prepareSurvey(await drawSurvey(), { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toThrow(TracingCancelledError);
  });

  it('stops at the next step when it is aborted while running', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = prepareSurvey(await drawSurvey(), { signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow(TracingCancelledError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('rejects a buffer that does not match its size', async () => {
    const pixels = { width: 10, height: 10, data: new Uint8Array(300) };

    await expect(
      prepareSurvey({ pixels, imageWidth: 10, imageHeight: 10, metresPerPixel: 1 }),
    ).rejects.toThrow('pixels.data has 300 bytes; expected 400');
  });

  it('gives a survey on which both tools return finite points, for any image', async () => {
    const edge = fc.integer({ min: 1, max: 40 });
    const channelPattern = fc.array(fc.constantFrom(0, 120, 255, 255), {
      minLength: 1,
      maxLength: 300,
    });

    await fc.assert(
      fc.asyncProperty(edge, edge, channelPattern, async (width, height, pattern) => {
        const data = new Uint8Array(width * height * 4).map(
          (_, index) => pattern[index % pattern.length],
        );
        const image = {
          pixels: { width, height, data },
          imageWidth: width,
          imageHeight: height,
          metresPerPixel: null,
        };
        const survey = await prepareSurvey(image);
        const results = [
          await followPassage(survey, { x: 0, y: 0 }, { x: width, y: height }),
          await suggestNetwork(survey, { x: width / 2, y: height / 2 }),
        ];

        expect(JSON.parse(JSON.stringify(results))).toEqual(results);
      }),
      { numRuns: 60 },
    );
  });
});

describe('getWorkingEdgePx', () => {
  it('keeps the size of a small image', () => {
    expect(getWorkingEdgePx(1200, 900)).toBe(1200);
  });

  it('reduces a large image to 3.2 megapixels', () => {
    expect(getWorkingEdgePx(4096, 4096) ** 2).toBeCloseTo(3_200_000, -4);
  });
});
