import fc from 'fast-check';

import { getEndNodeIds } from '../../src/lib/cave/links';
import type { CaveMap, Route } from '../../src/lib/cave/types';
import { findBrokenRoutes } from '../../src/lib/routing';
import { createRouteSession } from '../../src/lib/session';
import { pickRecord, randomEdit, type RandomEdit } from '../support/editArbitraries';
import {
  buildRoutedCave,
  createStorage,
  launchDataStore,
  openCave,
  reloadCaveMap,
} from '../support/storage';

type Action =
  | { type: 'edit'; edit: RandomEdit }
  | { type: 'startRoute'; routeIndex: number }
  | { type: 'undo' | 'redo' | 'breakWrites' | 'fillDisk' | 'repairStore' | 'flush' | 'restart' };

const action: fc.Arbitrary<Action> = fc.oneof(
  { weight: 8, arbitrary: randomEdit.map(edit => ({ type: 'edit' as const, edit })) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('startRoute'), routeIndex: fc.nat(9) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('undo', 'undo', 'redo') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('flush') }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('breakWrites', 'fillDisk', 'repairStore', 'repairStore', 'restart'),
    }),
  },
);

/** An oracle that shares no code with the router. */
function isRouteValid({ nodes, passages }: CaveMap, route: Route): boolean {
  const isStepValid = (passageId: string, index: number): boolean => {
    const passage = passages.find(({ id }) => id === passageId);
    const [fromId, toId] = route.nodeIds.slice(index);
    if (!passage || passage.isImpassable) {
      return false;
    }
    const isForward = passage.fromNodeId === fromId && passage.toNodeId === toId;
    const isBackward = passage.fromNodeId === toId && passage.toNodeId === fromId;
    return (
      (isForward || (isBackward && !passage.oneWay)) &&
      !(route.avoidHighFlood && passage.floodRisk === 'high') &&
      !(route.avoidSqueeze && passage.type === 'squeeze')
    );
  };
  return (
    route.nodeIds.length === route.passageIds.length + 1 &&
    route.nodeIds[0] === route.startNodeId &&
    route.nodeIds[route.passageIds.length] === route.endNodeId &&
    route.nodeIds.every(nodeId => nodes.some(({ id }) => id === nodeId)) &&
    route.passageIds.every(isStepValid)
  );
}

function getNavigableRoutes(caveMap: CaveMap): Route[] {
  const brokenRoutes = findBrokenRoutes(caveMap);
  return caveMap.routes.filter(route => !brokenRoutes.includes(route));
}

function expectConsistentMap(caveMap: CaveMap): void {
  const nodeIds = caveMap.nodes.map(node => node.id);
  const endNodeIds = caveMap.passages.flatMap(getEndNodeIds);
  expect(endNodeIds.filter(id => !nodeIds.includes(id))).toEqual([]);
  expect(getNavigableRoutes(caveMap).filter(route => !isRouteValid(caveMap, route))).toEqual([]);
}

async function runActions(actions: Action[]): Promise<void> {
  const storage = await createStorage({ caveMaps: [buildRoutedCave()] });
  let dataStore = await launchDataStore(storage);
  let caveStore = await openCave(dataStore);
  const getState = () => ({
    caveMap: caveStore.getCaveMap(),
    session: dataStore.sessionStore.session.getValue(),
  });
  const getRouteIds = () => caveStore.getCaveMap().routes.map(route => route.id);

  // A restart may load any map since the last one reported as saved, and no other.
  let recoverableMaps = [caveStore.getCaveMap()];

  async function flushWrites(): Promise<void> {
    await dataStore.writeQueue.flushWrites();
    if (dataStore.writeQueue.status.getValue() === 'saved') {
      recoverableMaps = [caveStore.getCaveMap()];
    }
  }

  async function repairStore(): Promise<void> {
    Object.assign(storage.keyValueStore, { failWrites: false, isDiskFull: false });
    dataStore.writeQueue.retryWrites();
    await flushWrites();
    expect(dataStore.writeQueue.status.getValue()).toBe('saved');
  }

  async function restartApp(): Promise<void> {
    await flushWrites();
    const isSaved = dataStore.writeQueue.status.getValue() === 'saved';
    const previousState = getState();
    dataStore = await launchDataStore(storage);
    caveStore = await openCave(dataStore);
    expect(dataStore.sessionStore.readFailure.getValue()).toBeNull();
    expect(recoverableMaps).toContainEqual(caveStore.getCaveMap());
    if (isSaved) {
      expect(getState()).toEqual(previousState);
    }
    recoverableMaps = [];
  }

  for (const [actionIndex, current] of actions.entries()) {
    switch (current.type) {
      case 'edit':
        caveStore.applyEdit(caveMap => current.edit(caveMap, `id-${actionIndex}`));
        break;
      case 'startRoute': {
        const caveMap = caveStore.getCaveMap();
        const route = pickRecord(getNavigableRoutes(caveMap), current.routeIndex);
        dataStore.sessionStore.updateSession(() =>
          route ? createRouteSession(caveMap, route, caveMap.cave.updatedAt) : null,
        );
        break;
      }
      case 'undo':
      case 'redo': {
        const expectedRouteIds = getRouteIds();
        caveStore[current.type]();
        expect(getRouteIds()).toEqual(expectedRouteIds);
        break;
      }
      case 'breakWrites':
        storage.keyValueStore.failWrites = true;
        break;
      case 'fillDisk':
        storage.keyValueStore.isDiskFull = true;
        break;
      case 'repairStore':
        await repairStore();
        break;
      case 'flush':
        await flushWrites();
        break;
      case 'restart':
        await restartApp();
        break;
    }
    recoverableMaps.push(caveStore.getCaveMap());
    expectConsistentMap(caveStore.getCaveMap());
  }

  await repairStore();
  expect(await reloadCaveMap(storage)).toEqual(caveStore.getCaveMap());
}

test('no edits, undos, failed writes or restarts give a dangling passage, a lost saved edit or a navigable invalid route', async () => {
  await fc.assert(fc.asyncProperty(fc.array(action, { maxLength: 60, size: 'max' }), runActions), {
    numRuns: 200,
  });
});
