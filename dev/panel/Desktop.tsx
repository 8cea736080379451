import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Root } from 'react-dom/client';
import { APP_STARTED_EVENT } from '../previewWindow';
import type { Seed } from '../seed';
import type { Simulator } from '../simulator/Simulator';
import './desktop.css';
import { Panel } from './Panel';

const SCREEN_SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

/** The phone frame and the panel. The iframe gives the app a phone's window dimensions. */
function Desktop(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [simulator, setSimulator] = useState<Simulator>();
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES[window.innerHeight < 900 ? 0 : 1]);

  useEffect(() => {
    const connectSimulator = (): void => setSimulator(frameRef.current?.contentWindow?.simulator);
    window.addEventListener(APP_STARTED_EVENT, connectSimulator);
    return () => window.removeEventListener(APP_STARTED_EVENT, connectSimulator);
  }, []);

  function restartApp(seed: Seed | null): void {
    window.takePendingSeed = async () => {
      delete window.takePendingSeed;
      return seed;
    };
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main className="desktop">
      <iframe ref={frameRef} className="phone" title="Karstway" src="./" {...screenSize} />
      <aside className="panel">
        <header>
          <h1>Karstway</h1>
          <select
            aria-label="Screen size"
            value={SCREEN_SIZES.indexOf(screenSize)}
            onChange={event => setScreenSize(SCREEN_SIZES[Number(event.target.value)])}
          >
            {SCREEN_SIZES.map(({ width, height }, index) => (
              <option key={width} value={index}>
                {width} × {height}
              </option>
            ))}
          </select>
        </header>
        {simulator && <Panel simulator={simulator} onRestart={restartApp} />}
      </aside>
    </main>
  );
}

export function renderDesktop(root: Root): void {
  root.render(<Desktop />);
}
