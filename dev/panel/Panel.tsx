import { format } from 'date-fns';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { createSampleCaveMap } from '../sample/sampleCave';
import type { Seed } from '../seed';
import type { DeviceConditions, DeviceOutput, Simulator } from '../simulator/Simulator';

const VISIBLE_OUTPUT_COUNT = 4;

const OUTPUT_NAMES: Record<DeviceOutput, string> = {
  advanceVibration: 'Vibration: advance',
  warningVibration: 'Vibration: warning',
  tone: 'Tone',
  appSettings: 'Opened the system settings',
};

interface PanelProps {
  simulator: Simulator;
  /** A null `seed` keeps the stored data. */
  onRestart(seed: Seed | null): void;
}

export function Panel({ simulator, onRestart }: PanelProps): ReactElement {
  const state = useSyncExternalStore(
    useCallback(listener => simulator.stateListeners.add(listener), [simulator]),
    () => simulator.getState(),
  );

  function renderSwitch(
    label: string,
    condition: Exclude<keyof DeviceConditions, 'headingDeg'>,
  ): ReactElement {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          role="switch"
          checked={state[condition]}
          onChange={event => simulator.setConditions({ [condition]: event.target.checked })}
        />
      </label>
    );
  }

  return (
    <>
      <section>
        <h2>Data</h2>
        <div className="buttons">
          <button onClick={() => onRestart({ caveMaps: [createSampleCaveMap()] })}>
            Reset to sample
          </button>
          <button onClick={() => onRestart({ caveMaps: [] })}>Reset to empty</button>
        </div>
      </section>
      <section>
        <h2>Phone</h2>
        {renderSwitch('Permission denied', 'isPermissionDenied')}
        {renderSwitch('Disk full', 'isDiskFull')}
        {renderSwitch('App in the foreground', 'isInForeground')}
        <div className="buttons">
          <button onClick={() => simulator.pressBack()}>Back</button>
          <button onClick={() => simulator.shake()}>Shake</button>
          <button onClick={() => onRestart(null)}>Restart</button>
        </div>
      </section>
      <section>
        <h2>Compass</h2>
        <label>
          Heading
          <input
            type="range"
            max={359}
            value={state.headingDeg}
            onChange={event => simulator.setConditions({ headingDeg: event.target.valueAsNumber })}
          />
          <span className="figure">{state.headingDeg}°</span>
        </label>
        {renderSwitch('Magnetometer', 'hasMagnetometer')}
        {renderSwitch('Interference', 'hasInterference')}
      </section>
      <section>
        <h2>Output</h2>
        <div className="indicators">
          <span data-active={state.wakeLockCount > 0}>Screen kept awake</span>
          <span data-active={state.sensorSubscriberCount > 0}>Sensors running</span>
        </div>
        <ol role="log" aria-label="Vibrations and tones">
          {state.outputs.length === 0 && <li className="hint">Vibrations and tones show here.</li>}
          {state.outputs
            .map(({ kind, timestampMs }, index) => (
              <li key={index}>
                {OUTPUT_NAMES[kind]} <time>{format(timestampMs, 'HH:mm:ss')}</time>
              </li>
            ))
            .slice(-VISIBLE_OUTPUT_COUNT)}
        </ol>
      </section>
    </>
  );
}
