import { DiskFullError } from '../../src/services/DiskFullError';
import type { Unsubscribe } from '../../src/services/subscription';
import { Listeners } from './Listeners';

export interface DeviceConditions {
  isPermissionDenied: boolean;
  isDiskFull: boolean;
  hasMagnetometer: boolean;
  hasInterference: boolean;
  /** The magnetic heading of the phone's top edge. */
  headingDeg: number;
  isInForeground: boolean;
}

export type DeviceOutput = 'advanceVibration' | 'warningVibration' | 'tone' | 'appSettings';

export interface SimulatorState extends DeviceConditions {
  wakeLockCount: number;
  sensorSubscriberCount: number;
  /** Everything the app has emitted since launch, oldest first. */
  outputs: { kind: DeviceOutput; timestampMs: number }[];
}

const DEFAULT_CONDITIONS: DeviceConditions = {
  isPermissionDenied: false,
  isDiskFull: false,
  hasMagnetometer: true,
  hasInterference: false,
  headingDeg: 0,
  isInForeground: true,
};

const STORAGE_KEY = 'simulatorConditions';

/** The simulated phone. The stand-ins read it; the panel and the Playwright tests drive it. */
export class Simulator {
  readonly stateListeners = new Listeners<SimulatorState>();
  readonly shakeListeners = new Listeners<void>();
  private backHandlers: (() => boolean)[] = [];
  private state: SimulatorState = {
    ...DEFAULT_CONDITIONS,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
    isInForeground: true,
    wakeLockCount: 0,
    sensorSubscriberCount: 0,
    outputs: [],
  };

  /** `goBack` runs when no handler consumes a press of Back. */
  constructor(private readonly goBack: () => void) {}

  getState(): SimulatorState {
    return this.state;
  }

  /** Conditions survive a reload, except `isInForeground`. */
  setConditions(changes: Partial<DeviceConditions>): void {
    this.updateState(changes);
    sessionStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(this.state, Object.keys(DEFAULT_CONDITIONS)),
    );
  }

  resetConditions(): void {
    this.setConditions(DEFAULT_CONDITIONS);
  }

  shake(): void {
    this.shakeListeners.emit();
  }

  pressBack(): void {
    if (!this.backHandlers.some(handler => handler())) {
      this.goBack();
    }
  }

  addBackHandler(handler: () => boolean): Unsubscribe {
    this.backHandlers = [handler, ...this.backHandlers];
    return () => {
      this.backHandlers = this.backHandlers.filter(other => other !== handler);
    };
  }

  recordOutput(kind: DeviceOutput): void {
    this.updateState({ outputs: [...this.state.outputs, { kind, timestampMs: Date.now() }] });
  }

  /** Increments `counter` until the returned function is called. */
  acquireResource(counter: 'wakeLockCount' | 'sensorSubscriberCount'): Unsubscribe {
    this.updateState({ [counter]: this.state[counter] + 1 });
    return () => this.updateState({ [counter]: this.state[counter] - 1 });
  }

  assertDiskHasSpace(): void {
    if (this.state.isDiskFull) {
      throw new DiskFullError('The simulated disk is full');
    }
  }

  private updateState(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.stateListeners.emit(this.state);
  }
}
