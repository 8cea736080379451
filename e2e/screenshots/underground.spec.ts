import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import { registerScreenshot } from '../support/screenshots';
import {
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

registerScreenshot('navigate-timed-after-background', async ({ preview }) => {
  await preview.open(
    buildRouteSeed({ sources: ['tap', 'timed'], changes: { handsFreeMode: 'timed' } }),
  );
  await preview.setConditions({ hasInterference: true });
});

registerScreenshot('navigate-paused', async ({ preview }) => {
  await preview.open(buildRouteSeed({ changes: { state: 'paused' } }));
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

registerScreenshot('navigate-escape', async ({ preview }) => {
  await preview.open(buildEscapeSeed('confluence', buildFloodedCaveMap()));
  await preview.setConditions({ headingDeg: 50 });
});

registerScreenshot('navigate-long-names-disk-full', async ({ preview }) => {
  await preview.open(buildEscapeSeed('oxbow', buildWorstCaseCaveMap()));
  await preview.setConditions({ isDiskFull: true });
  await preview.tapButton('Next');
});

registerScreenshot('navigate-arrival', async ({ preview }) => {
  await preview.open(buildRouteSeed({ sources: ['tap', 'shake', 'timed', 'shake'] }));
  await preview.tapButton('Next');
});

registerScreenshot('navigate-full-map', async ({ preview }) => {
  await preview.open(buildRouteSeed());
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

registerScreenshot('compass', async ({ preview }) => {
  await preview.openSample();
  await preview.setConditions({ headingDeg: 212 });
  await preview.tapButton('Compass');
});

registerScreenshot('compass-interference', async ({ preview }) => {
  await preview.openSample();
  await preview.setConditions({ hasInterference: true });
  await preview.tapButton('Compass');
});

registerScreenshot('compass-unavailable', async ({ preview }) => {
  await preview.openSample();
  await preview.setConditions({ hasMagnetometer: false });
  await preview.tapButton('Compass');
});
