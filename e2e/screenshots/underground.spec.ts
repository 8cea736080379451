import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import { buildLinearCave } from '../../test/support/sessionBuilders';
import { registerScreenshot } from '../support/screenshots';
import { ANDROID_INSETS, setSafeAreaInsets } from '../support/setSafeAreaInsets';
import {
  buildCrowdedSeed,
  buildEscapeSeed,
  buildFloodedCaveMap,
  buildRouteSeed,
  buildWorstCaseCaveMap,
} from '../support/undergroundSeeds';

async function turnOnHandsFree(page: Page) {
  await page.getByRole('switch', { name: 'Hands-free' }).tap();
}

registerScreenshot('navigate', async ({ page, preview }) => {
  await preview.open(buildRouteSeed());
  await preview.setConditions({ headingDeg: 175 });
  await turnOnHandsFree(page);
});

registerScreenshot('navigate-no-compass', async ({ preview }) => {
  await preview.open(buildRouteSeed({ sources: [] }));
  await preview.setConditions({ hasMagnetometer: false });
  await preview.tapButton('Pause');
  await preview.tapButton('Resume');
});

registerScreenshot('navigate-timed-after-background', async ({ page, preview }) => {
  await preview.open(
    buildRouteSeed({ sources: ['tap', 'timed'], changes: { handsFreeMode: 'timed' } }),
  );
  await preview.setConditions({ hasInterference: true });
  await page.getByText('Interference: north up').waitFor();
});

registerScreenshot('navigate-paused', async ({ page, preview }) => {
  await preview.open(buildRouteSeed({ changes: { state: 'paused' } }));
  await page.getByText('Paused: north up').waitFor();
});

registerScreenshot('navigate-locked', async ({ page, preview }) => {
  await preview.open(buildRouteSeed());
  await turnOnHandsFree(page);
  await preview.tapButton('Lock the screen');
});

registerScreenshot('navigate-rerouted', async ({ preview }) => {
  await preview.open(buildEscapeSeed('echo-hall'));
  await preview.tapButton('Way blocked');
});

registerScreenshot('navigate-no-way-round', async ({ preview }) => {
  await preview.open(buildRouteSeed({ sources: [] }));
  await preview.tapButton('Way blocked');
});

registerScreenshot('navigate-steps', async ({ preview }) => {
  await preview.open(buildRouteSeed());
  await preview.tapButton('Steps');
});

registerScreenshot('navigate-leave', async ({ preview }) => {
  await preview.open(buildRouteSeed());
  await preview.tapButton('End navigation');
});

registerScreenshot('navigate-escape', async ({ page, preview }) => {
  await preview.open(buildEscapeSeed('confluence', buildFloodedCaveMap()));
  await preview.setConditions({ headingDeg: 50 });
  await page.getByText('Tap for the full map').waitFor();
});

registerScreenshot('navigate-long-names-disk-full', async ({ preview }) => {
  await preview.open(buildEscapeSeed('oxbow', buildWorstCaseCaveMap()));
  await preview.setConditions({ isDiskFull: true });
  await preview.tapButton('Next');
});

registerScreenshot('navigate-crowded-with-insets', async ({ page, preview }) => {
  await setSafeAreaInsets(page, ANDROID_INSETS);
  await preview.open(buildCrowdedSeed());
  await page.getByRole('timer').waitFor();
});

registerScreenshot('navigate-with-insets', async ({ page, preview }) => {
  await setSafeAreaInsets(page, ANDROID_INSETS);
  await preview.open(buildRouteSeed());
  await turnOnHandsFree(page);
});

registerScreenshot('navigate-long-route', async ({ page, preview }) => {
  await preview.open(
    buildRouteSeed({ caveMap: buildLinearCave(488), sources: Array(287).fill('tap') }),
  );
  await page.getByText('288 of 488').waitFor();
});

registerScreenshot('navigate-arrival-estimated', async ({ page, preview }) => {
  await preview.open(buildRouteSeed({ sources: ['tap', 'tap', 'tap', 'timed', 'timed'] }));
  await page.getByText('This is an estimate').waitFor();
});

registerScreenshot('navigate-arrival', async ({ preview }) => {
  await preview.open(buildRouteSeed({ sources: ['tap', 'shake', 'timed', 'shake'] }));
  await preview.tapButton('Next');
});

registerScreenshot('navigate-arrival-estimated-locked', async ({ page, preview }) => {
  await page.clock.install();
  await preview.open(
    buildRouteSeed({
      sources: ['tap', 'tap', 'tap', 'tap'],
      changes: { handsFreeMode: 'timed', isTouchLocked: true },
    }),
  );
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward('10:00');
  await page.clock.fastForward('00:10');
  await page.getByText('This is an estimate').waitFor();
});

registerScreenshot('navigate-full-map', async ({ preview }) => {
  await preview.open(buildRouteSeed());
  await preview.tapButton('Open the full map');
});

registerScreenshot('navigate-full-map-long-note', async ({ page, preview }) => {
  await setSafeAreaInsets(page, ANDROID_INSETS);
  await preview.open(buildCrowdedSeed());
  await preview.tapButton('Open the full map');
});

registerScreenshot('escape', async ({ preview }) => {
  await preview.open(buildRouteSeed());
  await preview.tapButton('Escape');
});

registerScreenshot('escape-flooded', async ({ preview }) => {
  await preview.open(
    buildRouteSeed({ caveMap: buildFloodedCaveMap(), sources: ['tap', 'tap', 'timed'] }),
  );
  await preview.tapButton('Escape');
});

registerScreenshot('escape-long-names', async ({ preview }) => {
  await preview.open(buildRouteSeed({ caveMap: buildWorstCaseCaveMap() }));
  await preview.tapButton('Escape');
});

registerScreenshot('escape-crowded-with-insets', async ({ page, preview }) => {
  await setSafeAreaInsets(page, ANDROID_INSETS);
  await preview.open(buildCrowdedSeed());
  await preview.setConditions({ isDiskFull: true });
  await preview.tapButton('Pause');
  await preview.tapButton('Escape');
});

registerScreenshot('escape-unreachable', async ({ preview }) => {
  await preview.open(buildEscapeSeed('attic'));
  await preview.tapButton('Way blocked');
  await preview.tapButton('Escape');
});

registerScreenshot('escape-without-session', async ({ preview }) => {
  await preview.openSample();
  await preview.tapButton(/^Lantern Pot/);
  await preview.tapButton('Escape');
});

registerScreenshot('escape-no-exit', async ({ preview }) => {
  const caveMap = createSampleCaveMap();
  const nodes = caveMap.nodes.map(node => ({
    ...node,
    type: 'junction' as const,
    isRefuge: false,
  }));
  await preview.open(buildRouteSeed({ caveMap: { ...caveMap, nodes } }));
  await preview.tapButton('Escape');
});

registerScreenshot('compass', async ({ page, preview }) => {
  await preview.openSample();
  await preview.setConditions({ headingDeg: 212 });
  await preview.tapButton('Compass');
  await page.getByText('212°').waitFor();
});

registerScreenshot('compass-interference', async ({ page, preview }) => {
  await preview.openSample();
  await preview.setConditions({ hasInterference: true, headingDeg: 68 });
  await preview.tapButton('Compass');
  await page.getByText('Unreliable').waitFor();
});

registerScreenshot('compass-unavailable', async ({ preview }) => {
  await preview.openSample();
  await preview.setConditions({ hasMagnetometer: false });
  await preview.tapButton('Compass');
});
