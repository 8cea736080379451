import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { CaveMap } from '../../src/lib/cave/types';
import { deleteNode, deletePassages, moveNode, updateNode } from '../../src/lib/editing';
import { tapMap } from '../support/mapGestures';
import { openOverview, planRouteBetween } from '../support/planning';
import {
  LONG_CAVE_NAME,
  LONG_NODE_LABEL,
  LONG_ROUTE_NAME,
  registerScreenshot,
} from '../support/screenshots';

const sample = createSampleCaveMap();

/** The pitch drops into a part with no way out, and The Attic is joined to nothing. */
const faultyMap = deletePassages(sample, ['main-streamway', 'lower-streamway', 'attic-climb']);

function createLongNamesMap(): CaveMap {
  const caveMap = updateNode(createSampleCaveMap({ name: LONG_CAVE_NAME }), 'crystal-pool', {
    label: LONG_NODE_LABEL,
  });
  const routes = Array.from({ length: 8 }, (_, index) => {
    const route = caveMap.routes[index % caveMap.routes.length];
    return { ...route, id: `route-${index}`, name: index === 0 ? LONG_ROUTE_NAME : route.name };
  });
  return { ...caveMap, routes };
}

registerScreenshot('overview', ({ preview }) => openOverview(preview));

registerScreenshot('overview-no-routes', ({ preview }) =>
  openOverview(preview, { ...sample, routes: [] }),
);

registerScreenshot('overview-no-passages', ({ preview }) =>
  openOverview(preview, { ...sample, nodes: sample.nodes.slice(1, 2), passages: [], routes: [] }),
);

registerScreenshot('overview-broken-route', ({ preview }) =>
  openOverview(preview, deleteNode(sample, 'pitch-foot')),
);

registerScreenshot('overview-no-exit', ({ preview }) =>
  openOverview(preview, {
    ...sample,
    nodes: sample.nodes.map(node => ({ ...node, type: 'junction' })),
  }),
);

registerScreenshot('overview-route-shown', async ({ preview }) => {
  await openOverview(preview);
  await preview.tapButton('Show To Crystal Pool on the map');
});

registerScreenshot('overview-all-routes', async ({ preview }) => {
  await openOverview(preview, createLongNamesMap());
  await preview.tapButton('Show all routes');
});

registerScreenshot('overview-route-menu', async ({ preview }) => {
  await openOverview(preview, createLongNamesMap());
  await preview.tapButton(`Options for ${LONG_ROUTE_NAME}`);
});

registerScreenshot('overview-route-delete', async ({ preview }) => {
  await openOverview(preview, createLongNamesMap());
  await preview.tapButton(`Options for ${LONG_ROUTE_NAME}`);
  await preview.tapButton('Delete');
});

registerScreenshot('overview-map-check', async ({ preview }) => {
  await openOverview(preview, faultyMap);
  await preview.tapButton('Show');
});

registerScreenshot('overview-tools', async ({ preview }) => {
  await openOverview(preview);
  await preview.tapButton('Map tools');
});

registerScreenshot('overview-escape-view', async ({ preview }) => {
  await openOverview(preview);
  await preview.tapButton('Map tools');
  await preview.tapButton('Escape view');
});

registerScreenshot('overview-escape-view-faults', async ({ preview }) => {
  await openOverview(preview, faultyMap);
  await preview.tapButton('Map tools');
  await preview.tapButton('Escape view');
});

registerScreenshot('plan-empty', async ({ preview }) => {
  await openOverview(preview);
  await preview.tapButton('Plan Route');
});

registerScreenshot('plan-found', async fixtures => {
  await openOverview(fixtures.preview);
  await planRouteBetween(fixtures, 'Top Entrance', 'Crystal Pool');
});

registerScreenshot('plan-long-names', async fixtures => {
  await openOverview(fixtures.preview, createLongNamesMap());
  await planRouteBetween(fixtures, 'Badger Hole', LONG_NODE_LABEL);
});

registerScreenshot('plan-station-menu', async fixtures => {
  await openOverview(fixtures.preview);
  await planRouteBetween(fixtures, 'Top Entrance', 'Crystal Pool');
  await tapMap(fixtures.page, { x: 900, y: 640 });
});

registerScreenshot('plan-chooser', async ({ page, preview }) => {
  const [topEntrance, neighbour] = sample.nodes;
  await openOverview(preview, moveNode(sample, neighbour.id, topEntrance));
  await preview.tapButton('Plan Route');
  await tapMap(page, topEntrance);
});

registerScreenshot('plan-details', async ({ preview }) => {
  await openOverview(preview);
  await preview.tapButton('Options for Through trip');
  await preview.tapButton('Replan');
  await preview.tapButton('Show route details');
});

registerScreenshot('plan-steps', async fixtures => {
  await openOverview(fixtures.preview);
  await planRouteBetween(fixtures, 'Badger Hole', 'Straw Grotto');
  await fixtures.preview.tapButton('Show route details');
  await fixtures.page.getByText('to Straw Grotto').scrollIntoViewIfNeeded();
});

registerScreenshot('plan-no-route', async fixtures => {
  await openOverview(fixtures.preview, deletePassages(sample, ['dry-bypass']));
  await planRouteBetween(fixtures, 'Top Entrance', 'Crystal Pool');
});

registerScreenshot('plan-no-way-out', async fixtures => {
  await openOverview(fixtures.preview, faultyMap);
  await planRouteBetween(fixtures, 'Badger Hole', 'Straw Grotto');
});

registerScreenshot('plan-no-way-out-details', async fixtures => {
  await openOverview(fixtures.preview, faultyMap);
  await planRouteBetween(fixtures, 'Badger Hole', 'Straw Grotto');
  await fixtures.preview.tapButton('Show route details');
});

registerScreenshot('plan-broken-route', async ({ preview }) => {
  await openOverview(preview, deleteNode(sample, 'crystal-pool'));
  await preview.tapButton('Replan To Crystal Pool');
});

registerScreenshot('plan-name', async fixtures => {
  await openOverview(fixtures.preview);
  await planRouteBetween(fixtures, 'Top Entrance', 'Crystal Pool');
  await fixtures.preview.tapButton('Save route');
});
