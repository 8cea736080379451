import type { Page } from '@playwright/test';
import type {} from '../../dev/previewWindow';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { Seed } from '../../dev/seed';
import type { DeviceConditions, SimulatorState } from '../../dev/simulator/Simulator';
import type { Cave } from '../../src/lib/cave/types';
import type { Settings } from '../../src/lib/settings';
import { readCaveSummary } from '../../src/storage/caveRepository';
import { findCaveIds } from '../../src/storage/keys';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';

const LAUNCH_TIMEOUT_MS = 60_000;

/** Launches the app in the browser preview and drives its simulated phone. */
export class Preview {
  private pendingSeed: Seed | null = null;

  private constructor(
    private readonly page: Page,
    private readonly defaultSettings: Partial<Settings>,
  ) {}

  static async attach(page: Page, defaultSettings: Partial<Settings>): Promise<Preview> {
    const preview = new Preview(page, defaultSettings);
    await page.exposeFunction('takePendingSeed', () => {
      const seed = preview.pendingSeed;
      preview.pendingSeed = null;
      return seed;
    });
    return preview;
  }

  /** Replaces all stored data with `seed`, and launches the app. The default is a fresh install. */
  async open(seed: Partial<Seed> = {}): Promise<void> {
    const settings = { ...this.defaultSettings, ...seed.settings };
    this.pendingSeed = { caveMaps: [], ...seed, settings };
    await this.restart();
  }

  async openSample(seed: Partial<Seed> = {}): Promise<void> {
    await this.open({ caveMaps: [createSampleCaveMap()], ...seed });
  }

  /** Kills the app and launches it again. */
  async restart(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'simulator' in (window.frames[0] ?? window), null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  async setConditions(conditions: Partial<DeviceConditions>): Promise<void> {
    await this.page.evaluate(changes => window.simulator.setConditions(changes), conditions);
  }

  async shake(): Promise<void> {
    await this.page.evaluate(() => window.simulator.shake());
  }

  async pressBack(): Promise<void> {
    await this.page.evaluate(() => window.simulator.pressBack());
  }

  getSimulatorState(): Promise<SimulatorState> {
    return this.page.evaluate(() => window.simulator.getState());
  }

  /** Returns the caves as they are stored. */
  async readCaves(): Promise<Cave[]> {
    const entries = await this.page.evaluate(async () =>
      window.keyValueStore.getMany(await window.keyValueStore.getAllKeys()),
    );
    const store = new FakeKeyValueStore();
    await store.setMany(entries as Record<string, string>);
    const caveIds = findCaveIds(Object.keys(entries));
    return Promise.all(caveIds.map(async caveId => (await readCaveSummary(store, caveId)).cave));
  }

  /** Taps the visible button whose accessible name is exactly `name`, or matches it. */
  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).tap();
  }
}
