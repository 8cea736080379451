import { createRoot } from 'react-dom/client';

/** A narrower window, the phone frame included, shows the app alone. */
const MIN_DESKTOP_WIDTH_PX = 820;

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  await Promise.all(Array.from(document.fonts, font => font.load()));
  if (window.innerWidth >= MIN_DESKTOP_WIDTH_PX) {
    const { renderDesktop } = await import('./panel/Desktop');
    renderDesktop(root);
  } else {
    const { renderApp } = await import('./renderApp');
    await renderApp(root);
  }
}

startPreview();
